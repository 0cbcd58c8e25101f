import { execFileSync } from "node:child_process";

/** Returns the raw bytes of the backend's database file and of its write-ahead log. */
export function readDatabaseBytes(backend) {
  const databasePath = backend.context.database.connection.name;
  // Another process reads them, because closing the file here would release SQLite's POSIX locks.
  return execFileSync("cat", [databasePath, `${databasePath}-wal`], { maxBuffer: Infinity });
}
