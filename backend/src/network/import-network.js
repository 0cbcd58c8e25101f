import fs from "node:fs/promises";

import Sqlite from "better-sqlite3";

import { OfficeError } from "../core/errors.js";
import { syncToDisk } from "../core/sync-to-disk.js";
import { readFeed } from "./gtfs/read-feed.js";
import { summarizeImport } from "./import/import-summary.js";
import { loadValidatorRegistry } from "./import/validator-registry.js";
import { writeNetwork } from "./import/write-network.js";
import { createNetworkFile, getNetworkFilePath, openNetworkFile } from "./network-file.js";

/** Takes a SQLite file lock, which the operating system releases if the process dies. */
function acquireImportLock(lockPath) {
  const connection = new Sqlite(lockPath, { timeout: 0 });
  try {
    return connection.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    connection.close();
    throw error.code === "SQLITE_BUSY" ? new OfficeError("Another import is running") : error;
  }
}

function buildNetworkFile(filePath, { feed, registry, dataDirectory }) {
  const previousFile = openNetworkFile(dataDirectory);
  const file = createNetworkFile(filePath);
  try {
    file.transaction(() => writeNetwork(file, { feed, previousFile, registry }));
    return summarizeImport(file, previousFile);
  } finally {
    file.close();
    previousFile.close();
  }
}

/**
 * Replaces the live network with the GTFS feed at `zipPath`, and returns a summary. On any failure
 * the live network is unchanged. `onProgress` receives lines of text.
 */
export async function importNetwork({ config, database }, zipPath, { onProgress = () => {} } = {}) {
  const { dataDirectory } = config;
  const livePath = getNetworkFilePath(dataDirectory);
  const temporaryPath = `${livePath}.new`;
  const lock = acquireImportLock(`${livePath}.lock`);
  try {
    // A killed import leaves its temporary file behind.
    await fs.rm(temporaryPath, { force: true });
    const feed = await readFeed(zipPath, onProgress);
    onProgress("Building the timetable, validators and catalogue");
    const registry = loadValidatorRegistry(database);
    const summary = buildNetworkFile(temporaryPath, { feed, registry, dataDirectory });
    await syncToDisk(temporaryPath);
    // Codes are durable before they are visible, so a crash cannot give one a second meaning.
    await registry.saveNewSerials();
    await fs.rename(temporaryPath, livePath);
    await syncToDisk(dataDirectory);
    return { ...summary, ...registry.countCodes(), skippedRouteCount: feed.skippedRouteCount };
  } finally {
    await fs.rm(temporaryPath, { force: true }).finally(() => lock.close());
  }
}
