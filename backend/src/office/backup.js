import fs from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { DATABASE_FILE_NAME } from "../core/database.js";
import { OfficeError } from "../core/errors.js";
import { syncToDisk } from "../core/sync-to-disk.js";
import { getNetworkFilePath, getNetworkFileVersion } from "../network/network-file.js";

const ALL_PAGES = 2 ** 31 - 1;

/** Copies both databases, and starts over if an import replaced the network meanwhile. */
async function copyDatabases({ config, database }, outputDirectory) {
  let networkVersion;
  do {
    networkVersion = getNetworkFileVersion(config.dataDirectory);
    if (networkVersion) {
      fs.copyFileSync(
        getNetworkFilePath(config.dataDirectory),
        getNetworkFilePath(outputDirectory)
      );
    }
    // A single step reads one snapshot. With several, every write by the server restarts the copy.
    await database.connection.backup(path.join(outputDirectory, DATABASE_FILE_NAME), {
      progress: () => ALL_PAGES
    });
  } while (networkVersion !== getNetworkFileVersion(config.dataDirectory));
}

function verifyDatabaseFile(filePath) {
  const connection = new Sqlite(filePath);
  const result = connection.pragma("quick_check", { simple: true });
  connection.close();
  if (result !== "ok") throw new OfficeError(`${path.basename(filePath)} is corrupt: ${result}`);
}

/**
 * Writes a consistent, verified copy of the data to `outputDirectory`, which must be absent or
 * empty. The copy appears whole or not at all. Returns the files' total size in bytes.
 */
export async function createBackup(context, outputDirectory) {
  if (fs.existsSync(outputDirectory) && fs.readdirSync(outputDirectory).length > 0) {
    throw new OfficeError(`${outputDirectory} is not empty. Name a new directory for each backup.`);
  }
  fs.mkdirSync(path.dirname(outputDirectory), { recursive: true });
  const stagingDirectory = fs.mkdtempSync(`${outputDirectory}.partial-`);
  try {
    await copyDatabases(context, stagingDirectory);
    let byteCount = 0;
    for (const fileName of fs.readdirSync(stagingDirectory)) {
      const filePath = path.join(stagingDirectory, fileName);
      verifyDatabaseFile(filePath);
      await syncToDisk(filePath);
      byteCount += fs.statSync(filePath).size;
    }
    fs.renameSync(stagingDirectory, outputDirectory);
    return byteCount;
  } finally {
    fs.rmSync(stagingDirectory, { recursive: true, force: true });
  }
}
