import fs from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { wrapConnection } from "../core/database.js";

const NETWORK_FILE_NAME = "network.sqlite";

/** Bits of `patterns.restrictions`. */
export const NO_PICKUP = 1;
export const NO_DROP_OFF = 2;

export const getNetworkFilePath = (dataDirectory) => path.join(dataDirectory, NETWORK_FILE_NAME);

/** Returns a string that changes with every import, or null before the first import. */
export function getNetworkFileVersion(dataDirectory) {
  const stats = fs.statSync(getNetworkFilePath(dataDirectory), { throwIfNoEntry: false });
  return stats ? `${stats.ino}:${stats.mtimeMs}` : null;
}

/** Creates a database with the network's tables at `filePath`. */
export function createNetworkFile(filePath) {
  const connection = new Sqlite(filePath);
  // The importer discards an incomplete file, and syncs a complete one before the swap.
  connection.pragma("journal_mode = MEMORY");
  connection.pragma("synchronous = OFF");
  connection.exec(fs.readFileSync(new URL("network-schema.sql", import.meta.url), "utf8"));
  return wrapConnection(connection);
}

/**
 * Opens the live network for reading. The connection keeps reading the same import after a swap.
 * Before the first import, every table is empty.
 */
export function openNetworkFile(dataDirectory) {
  const filePath = getNetworkFilePath(dataDirectory);
  if (!fs.existsSync(filePath)) return createNetworkFile(":memory:");
  const connection = new Sqlite(filePath, { readonly: true });
  // Keeps the read lock, which other readers share, instead of taking it for every statement.
  connection.pragma("locking_mode = EXCLUSIVE");
  return wrapConnection(connection);
}

/** Encodes an array of 32-bit integers as a BLOB. */
export function packIntegers(integers) {
  return Buffer.from(new Int32Array(integers).buffer);
}

/** Decodes a BLOB into an Int32Array. The bytes are copied, because `blob` may be unaligned. */
export function unpackIntegers(blob) {
  return new Int32Array(new Uint8Array(blob).buffer);
}
