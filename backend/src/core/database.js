import fs from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { createGroupCommit } from "./group-commit.js";
import { applyMigrations } from "./migrations.js";

export const DATABASE_FILE_NAME = "kavli.sqlite";

// Enough for the interior pages of every index at 4 million rides.
const CACHE_SIZE_KIB = 48 * 1024;

/** Wraps a better-sqlite3 `connection` so that each SQL string is prepared once. */
export function wrapConnection(connection) {
  const statementsBySql = new Map();
  const runInTransaction = connection.transaction((operation) => operation());

  function getStatement(sql) {
    if (!statementsBySql.has(sql)) statementsBySql.set(sql, connection.prepare(sql));
    return statementsBySql.get(sql);
  }

  return {
    connection,
    get: (sql, ...parameters) => getStatement(sql).get(...parameters),
    all: (sql, ...parameters) => getStatement(sql).all(...parameters),
    run: (sql, ...parameters) => getStatement(sql).run(...parameters),
    /** Runs the synchronous `operation` in a write transaction, or a savepoint if one is open. */
    transaction: (operation) => runInTransaction.immediate(operation),
    close: () => connection.close()
  };
}

/** Opens and migrates the database of riders, validators and money in `dataDirectory`. */
export function openDatabase(dataDirectory) {
  fs.mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME));
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma(`cache_size = -${CACHE_SIZE_KIB}`);
  // Overwrites deleted content, so that a deleted account leaves nothing in free pages.
  connection.pragma("secure_delete = ON");
  // Savepoint journals would otherwise spill riders' data into temporary files.
  connection.pragma("temp_store = MEMORY");
  applyMigrations(connection);
  const database = wrapConnection(connection);
  return { ...database, enqueueTransaction: createGroupCommit(database) };
}
