import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";

import { openDatabase } from "../database.js";

function openTemporaryDatabase(testContext) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-database-"));
  const database = openDatabase(dataDirectory);
  testContext.after(() => {
    database.close();
    fs.rmSync(dataDirectory, { recursive: true });
  });
  return { database, dataDirectory };
}

function insertUser(database, id) {
  database.run("INSERT INTO users (id, language, createdAt) VALUES (?, 'en', 0)", id);
}

const listUserIds = (database) =>
  database.all("SELECT id FROM users ORDER BY id").map(({ id }) => id);

test("reopening a database keeps its rows", (testContext) => {
  const { database, dataDirectory } = openTemporaryDatabase(testContext);
  insertUser(database, "a");
  const reopenedDatabase = openDatabase(dataDirectory);
  assert.deepEqual(listUserIds(reopenedDatabase), ["a"]);
  reopenedDatabase.close();
});

test("a database from a newer release is refused", (testContext) => {
  const { database, dataDirectory } = openTemporaryDatabase(testContext);
  database.run("INSERT INTO migrations (fileName) VALUES ('999-future.sql')");
  assert.throws(() => openDatabase(dataDirectory), /999-future.sql, which is from a newer release/);
});

test("a failing operation in a group commit is rolled back alone", async (testContext) => {
  const { database } = openTemporaryDatabase(testContext);
  const results = await Promise.allSettled([
    database.enqueueTransaction(() => insertUser(database, "a")),
    database.enqueueTransaction(() => {
      insertUser(database, "b");
      throw new Error("operation failed");
    }),
    database.enqueueTransaction(() => insertUser(database, "c"))
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ["fulfilled", "rejected", "fulfilled"]
  );
  assert.deepEqual(listUserIds(database), ["a", "c"]);
});

test("a group commit that is rolled back rejects every operation", async (testContext) => {
  const { database } = openTemporaryDatabase(testContext);
  const results = await Promise.allSettled([
    database.enqueueTransaction(() => insertUser(database, "a")),
    database.enqueueTransaction(() =>
      database.run("INSERT OR ROLLBACK INTO users (id) VALUES ('a')")
    )
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ["rejected", "rejected"]
  );
  assert.deepEqual(listUserIds(database), []);
});
