import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

import { MAX_SERIAL } from "@kavli/rules/catalogue-codes";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { importSampleNetwork } from "../../../../dev/network/sample-network.js";
import { openContext } from "../../context.js";
import { importNetwork } from "../import-network.js";
import { getNetworkFilePath } from "../network-file.js";
import {
  createLine,
  getLine,
  importFiles,
  importLines,
  LINE_ID,
  listLineCodes,
  listStopIds,
  openTestContext
} from "./network-fixtures.js";

const OTHER_LINE = createLine([124, 125], { catalogueNumber: 10002 });

/** Imports the line 101-102-103 and returns the context and the line's three codes. */
async function importFirstVersion(t) {
  const context = openTestContext(t);
  await importLines(context, [createLine([101, 102, 103])]);
  return { context, codes: listLineCodes(context) };
}

test("importing the same feed again changes no catalogue part", async (t) => {
  const context = openTestContext(t);
  await importSampleNetwork(context);
  const expectedManifest = context.network.getManifest();
  await importSampleNetwork(context);
  assert.deepEqual(context.network.getManifest(), expectedManifest);
});

test("codes keep their stops when the line gains a stop", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  await importLines(context, [OTHER_LINE, createLine([101, 110, 102, 103])]);
  assert.deepEqual(listLineCodes(context).toSpliced(1, 1), codes);
});

test("the code of a removed stop is disabled and resolves to the last line that had it", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  await importLines(context, [createLine([101, 102, 103, 104])]);
  await importLines(context, [createLine([101, 103])]);
  await importLines(context, [createLine([101, 103, 105])]);
  const { validator, line } = context.network.resolveValidator(codes[1]);
  assert.deepEqual([validator.stopId, validator.enabled], ["102", false]);
  assert.deepEqual(listStopIds(line), [101, 102, 103, 104]);
});

test("a vehicle sticker works on today's line after the line loses its first stop", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  await importLines(context, [createLine([110, 101, 102, 103])]);
  await importLines(context, [createLine([102, 104])]);
  const { validator, line } = context.network.resolveValidator(codes[0]);
  assert.deepEqual([validator.lineId, validator.stopId, validator.enabled], [LINE_ID, "101", true]);
  assert.deepEqual(listStopIds(line), [101, 102, 104]);
  assert.deepEqual(listStopIds(getLine(context)), [102, 104]);
});

test("an outdated vehicle sticker is disabled when its line retires", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  await importLines(context, [createLine([102, 103])]);
  await importLines(context, [OTHER_LINE]);
  assert.equal(context.network.resolveValidator(codes[0]).validator.enabled, false);
});

test("a retired line stays available to offline rides", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  const summary = await importLines(context, [OTHER_LINE]);
  assert.equal(summary.retiredLineCount, 2);
  assert.equal(context.network.wasValidatorEverEnabled(codes[0]), true);
  assert.equal(context.network.getStop("101").name.en, "Arlozorov Terminal");
});

test("search does not offer a retired stop", async (t) => {
  const { context } = await importFirstVersion(t);
  assert.equal(context.network.searchStops("Arlozorov").length, 1);
  await importLines(context, [OTHER_LINE]);
  assert.deepEqual(context.network.searchStops("Arlozorov"), []);
});

test("a line that returns to the feed gets its codes back, enabled", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  await importLines(context, [OTHER_LINE]);
  await importLines(context, [createLine([101, 102, 103])]);
  assert.deepEqual(listLineCodes(context), codes);
  assert.equal(context.network.resolveValidator(codes[0]).validator.enabled, true);
});

test("codes survive the loss of the network file", async (t) => {
  const { context, codes } = await importFirstVersion(t);
  fs.rmSync(getNetworkFilePath(context.config.dataDirectory));
  await importLines(context, [OTHER_LINE, createLine([101, 102, 103])]);
  assert.deepEqual(listLineCodes(context), codes);
});

test("the summary lists the lines whose vehicle sticker changed", async (t) => {
  const { context } = await importFirstVersion(t);
  const summary = await importLines(context, [createLine([102, 103])]);
  assert.deepEqual(summary.lineIdsWithNewFirstStop, [LINE_ID]);
});

test("two platforms are one station, whose code survives a change in their order", async (t) => {
  const context = openTestContext(t);
  async function importWithPlatform(stopIds) {
    const files = createSampleFeed([createLine(stopIds, { routeType: 0, operatorId: 21 })]);
    files["stops.txt"] = files["stops.txt"].replace("קרית משה", "התחנה המרכזית");
    await importFiles(context, files);
    return getLine(context, "lightrail:21");
  }
  const firstLine = await importWithPlatform([251, 253, 254]);
  assert.deepEqual(listStopIds(firstLine), [251, 253]);
  assert.deepEqual(await importWithPlatform([251, 254, 253]), firstLine);
});

test("an open context sees an import made through another connection", async (t) => {
  const { context } = await importFirstVersion(t);
  assert.deepEqual(listStopIds(getLine(context)), [101, 102, 103]);
  const officeContext = openContext({ config: context.config });
  await importLines(officeContext, [createLine([101, 104])]);
  officeContext.close();
  assert.deepEqual(listStopIds(getLine(context)), [101, 104]);
});

test("a second import is refused while one is running", async (t) => {
  const context = openTestContext(t);
  await Promise.all([
    assert.rejects(importNetwork(context, "first.zip"), /Cannot read first\.zip/),
    assert.rejects(importNetwork(context, "second.zip"), /Another import is running/)
  ]);
});

test("the temporary file of a killed import does not block the next one", async (t) => {
  const context = openTestContext(t);
  fs.writeFileSync(`${getNetworkFilePath(context.config.dataDirectory)}.new`, "incomplete");
  assert.equal((await importLines(context, [OTHER_LINE])).lineCount, 2);
});

test("an import that needs more codes than are free is refused", async (t) => {
  const { context } = await importFirstVersion(t);
  const insertBlockSql = "INSERT INTO validator_blocks VALUES (?, 'route:old', ?)";
  context.database.run(insertBlockSql, MAX_SERIAL - 1, JSON.stringify([["101", 1]]));
  await assert.rejects(importLines(context, [OTHER_LINE]), /No validator code is left/);
});

test("the write lock is released after the codes of every 100 lines", async (t) => {
  const context = openTestContext(t);
  const transaction = t.mock.method(context.database, "transaction");
  const lines = Array.from({ length: 125 }, (_, index) =>
    createLine([101, 102], { catalogueNumber: index + 1 })
  );
  const { lineCount } = await importLines(context, lines);
  assert.deepEqual([lineCount, transaction.mock.callCount()], [250, 3]);
});
