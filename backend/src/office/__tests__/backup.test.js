import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { getSampleTrip } from "../../../../dev/network/sample-trips.js";
import { createApiClient, getSuccessBody } from "../../../../dev/server/api-client.js";
import { startStack } from "../../../../dev/server/stack.js";
import { createTemporaryDirectory, runScript } from "../../../../test/support/run-script.js";
import { startTestBackend } from "../../../../test/support/test-backend.js";
import { createLogger } from "../../core/logger.js";

/** Starts and completes a ride, and returns its id. */
async function takeRide(backend, api) {
  const { validatorCode, toStopId } = getSampleTrip(backend.context, "bus8Km");
  const id = randomUUID();
  getSuccessBody(await api.post("/rides", { id, validatorCode, toStopId }));
  await backend.advanceClockBy(10 * 60_000);
  getSuccessBody(await api.patch(`/rides/${id}`, { state: "completed" }));
  return id;
}

test("a backup that another process takes under load", async (t) => {
  const backend = await startTestBackend(t);
  const { api, token } = await backend.createRider({ card: "debit" });
  const rideIds = [await takeRide(backend, api)];
  const dataDirectory = path.join(createTemporaryDirectory(t), "backup");
  let result;
  const env = { DATA_DIRECTORY: backend.dataDirectory };
  runScript("backend/office.js", ["backup", dataDirectory], { env }).then(
    (value) => (result = value)
  );
  while (!result) rideIds.push(await takeRide(backend, api));
  assert.equal(result.exitCode, 0, result.stderr);

  const restored = await startStack({
    dataDirectory,
    clock: backend.clock,
    logger: createLogger("error")
  });
  t.after(() => restored.close());
  const restoredApi = createApiClient(restored.url, token);
  const { database } = restored.context;
  const restoredRideIds = database
    .all("SELECT id FROM rides ORDER BY startedAt")
    .map(({ id }) => id);

  await t.test("holds every ride up to one instant", () => {
    assert.ok(restoredRideIds.length > 1);
    assert.deepEqual(restoredRideIds, rideIds.slice(0, restoredRideIds.length));
  });

  await t.test("holds the events of exactly those rides", () => {
    const rows = database.all("SELECT DISTINCT rideId FROM ride_events");
    assert.deepEqual(new Set(rows.map(({ rideId }) => rideId)), new Set(restoredRideIds));
  });

  await t.test("passes SQLite's checks", () => {
    assert.deepEqual(database.connection.pragma("integrity_check"), [{ integrity_check: "ok" }]);
    assert.deepEqual(database.connection.pragma("foreign_key_check"), []);
  });

  await t.test("serves the same sticker to the same session", async () => {
    const route = `/validators/${getSampleTrip(backend.context, "rail80Km").validatorCode}`;
    assert.deepEqual(getSuccessBody(await restoredApi.get(route)), (await api.get(route)).body);
  });

  await t.test("is readable by its owner only", () => {
    assert.equal(fs.statSync(dataDirectory).mode & 0o777, 0o700);
  });
});

test("refuses a directory that has files", async (t) => {
  const backend = await startTestBackend(t);
  await assert.rejects(backend.runOffice("backup", backend.dataDirectory), /is not empty/);
});
