import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { createZip } from "../../../../dev/network/sample-network.js";
import { startTestBackend } from "../../../../test/support/test-backend.js";
import { createLine, importLines, LINE_ID, listLineCodes } from "./network-fixtures.js";

const LINES = [
  createLine([101, 102, 103], { number: "18" }),
  createLine([301, 302], { catalogueNumber: 10002, number: "18" }),
  createLine([301, 303], { catalogueNumber: 10003, number: "180" }),
  createLine([124, 125], { catalogueNumber: 10004, number: "<b>" }),
  createLine([251, 252], { catalogueNumber: 73001, routeType: 0, operatorId: 21 })
];

async function startBackend(t) {
  const backend = await startTestBackend(t, {
    importNetwork: (context) => importLines(context, LINES)
  });
  return {
    backend,
    network: backend.context.network,
    busCodes: listLineCodes(backend.context),
    lightRailCode: listLineCodes(backend.context, "lightrail:21")[0]
  };
}

async function printStickers(backend, lineId, ...options) {
  const filePath = path.join(backend.dataDirectory, "stickers.html");
  await backend.runOffice("network", "stickers", lineId, filePath, ...options);
  return fs.readFileSync(filePath, "utf8");
}

test("network import prints a summary and records the change", async (t) => {
  const { backend } = await startBackend(t);
  const zipPath = path.join(backend.dataDirectory, "feed.zip");
  fs.writeFileSync(
    zipPath,
    await createZip(createSampleFeed(LINES.slice(0, 1)), { compress: true })
  );
  const text = await backend.runOffice("network", "import", zipPath);
  assert.match(text, /Imported 2 lines, 3 stops and 4 trips/);
  assert.equal(
    backend.context.database.get("SELECT action FROM audit_log").action,
    "network import"
  );
});

test("enabling light rail lets a rider pay at a station", async (t) => {
  const { backend, lightRailCode } = await startBackend(t);
  const { api } = await backend.createRider();
  const startRide = () =>
    api.post("/rides", { id: randomUUID(), validatorCode: lightRailCode, toStopId: "252" });
  assert.equal((await startRide()).body.error.code, "not_available");
  await backend.runOffice("modes", "enable", "lightrail");
  assert.equal((await startRide()).body.ride.mode, "lightrail");
});

test("disabling a validator affects no other, and lasts through an import", async (t) => {
  const { backend, network, busCodes } = await startBackend(t);
  await backend.runOffice("validators", "disable", busCodes[1]);
  await importLines(backend.context, LINES);
  const states = busCodes.map((code) => network.resolveValidator(code).validator.enabled);
  assert.deepEqual(states, [true, false, true]);
});

test("a validator is listed as disabled until it is enabled again", async (t) => {
  const { backend, busCodes } = await startBackend(t);
  await backend.runOffice("validators", "disable", busCodes[0]);
  assert.match(await backend.runOffice("validators", "list-disabled"), /Arlozorov Terminal/);
  await backend.runOffice("validators", "enable", busCodes[0]);
  assert.match(await backend.runOffice("validators", "list-disabled"), /No validator is disabled/);
});

test("enabling a validator of a disabled mode says what is missing", async (t) => {
  const { backend, lightRailCode } = await startBackend(t);
  const text = await backend.runOffice("validators", "enable", lightRailCode);
  assert.match(text, /will work once mode lightrail is enabled/);
});

test("a validator that is disabled now still counts as once enabled", async (t) => {
  const { backend, network, busCodes } = await startBackend(t);
  await backend.runOffice("modes", "disable", "bus");
  await backend.runOffice("validators", "disable", busCodes[0]);
  assert.deepEqual(busCodes.map(network.wasValidatorEverEnabled), [true, true, true]);
});

test("a validator disabled before its mode opened was never enabled", async (t) => {
  const { backend, network, lightRailCode } = await startBackend(t);
  await backend.runOffice("validators", "disable", lightRailCode);
  await backend.runOffice("modes", "enable", "lightrail");
  assert.equal(network.wasValidatorEverEnabled(lightRailCode), false);
});

test("an unknown code is refused", async (t) => {
  const { backend } = await startBackend(t);
  await assert.rejects(backend.runOffice("validators", "disable", "000000"), /No validator has/);
});

test("network lines matches a whole line number and a town", async (t) => {
  const { backend } = await startBackend(t);
  const text = await backend.runOffice("network", "lines", "18", "haifa");
  assert.deepEqual(text.match(/^\d+/gm), ["100021", "100022"]);
});

for (const [commandArguments, expectedCount] of [
  [[LINE_ID], 1],
  [[LINE_ID, "--all-stops"], 3],
  [["lightrail:21"], 2]
]) {
  test(`network stickers ${commandArguments.join(" ")} has ${expectedCount} QR`, async (t) => {
    const { backend } = await startBackend(t);
    const html = await printStickers(backend, ...commandArguments);
    assert.equal(html.match(/<svg/g).length, expectedCount);
  });
}

test("text from the feed is escaped on a sticker", async (t) => {
  const { backend } = await startBackend(t);
  assert.match(await printStickers(backend, "100041"), /&lt;b&gt;/);
});

test("network stickers does not overwrite a file", async (t) => {
  const { backend } = await startBackend(t);
  await printStickers(backend, LINE_ID);
  await assert.rejects(printStickers(backend, LINE_ID), { code: "EEXIST" });
});
