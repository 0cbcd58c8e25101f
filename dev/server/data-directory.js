import fs from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { readDevState, writeDevState } from "./dev-state.js";
import { StartupError } from "./errors.js";

const DATA_FILE_PATTERN = /^((kavli|network)\.sqlite(-wal|-shm)?|fake-gateway\.jsonl|secret-key)$/;

function listDataFileNames(dataDirectory) {
  return fs.readdirSync(dataDirectory).filter((fileName) => DATA_FILE_PATTERN.test(fileName));
}

/** Locks `dataDirectory` for this process, and returns { close }. Refuses a real server's data. */
export function lockDataDirectory(dataDirectory) {
  if (fs.statSync(dataDirectory, { throwIfNoEntry: false })?.isFile()) {
    throw new StartupError(`--data must be a directory, and ${dataDirectory} is a file.`);
  }
  fs.mkdirSync(dataDirectory, { recursive: true });
  const [foreignFileName] = readDevState(dataDirectory) ? [] : listDataFileNames(dataDirectory);
  if (foreignFileName) {
    throw new StartupError(
      `${dataDirectory} has a ${foreignFileName} that npm run dev did not create. Choose another --data.`
    );
  }
  // SQLite's lock is a file lock, so the system releases it even if the process is killed.
  const lock = new Sqlite(path.join(dataDirectory, "kavli-dev.lock"), { timeout: 0 });
  try {
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if (error.code !== "SQLITE_BUSY") throw error;
    throw new StartupError(
      `Another npm run dev uses ${dataDirectory}. Stop it, or choose another --data.`
    );
  }
  return lock;
}

/** Deletes the files that the dev server created in the locked `dataDirectory`, and no others. */
export function resetDataDirectory(dataDirectory) {
  writeDevState(dataDirectory, {});
  for (const fileName of listDataFileNames(dataDirectory)) {
    fs.rmSync(path.join(dataDirectory, fileName));
  }
}
