/** A worker thread that copies the write-ahead log into the database file until it gets a message. */
import { parentPort, workerData } from "node:worker_threads";

import Sqlite from "better-sqlite3";

const CHECKPOINT_INTERVAL_MS = 25;

const connection = new Sqlite(workerData.databasePath);
connection.pragma("synchronous = FULL");

const timer = setTimeout(() => {
  connection.pragma("wal_checkpoint(PASSIVE)");
  timer.refresh();
}, CHECKPOINT_INTERVAL_MS);

parentPort.once("message", () => {
  clearTimeout(timer);
  connection.close();
});
