import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import {
  deriveInspectionSeed,
  formatInspectionCode,
  getInspectionSlot
} from "@kavli/rules/inspection-code";
import { deserializeRide } from "@kavli/rules/ride-json";
import { HOUR_MS, SECOND_MS } from "@kavli/rules/time";

import { SAMPLE_LINES } from "../../../../dev/network/sample-lines.js";
import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import {
  createLine,
  importLines,
  listLineCodes
} from "../../network/__tests__/network-fixtures.js";

const backend = await createTestBackend();
after(() => backend.close());

const issueKey = async () => (await backend.runOffice("inspectors", "issue", "Test device")).trim();
const inspectorKey = await issueKey();

function postCode(code, key = inspectorKey) {
  return backend.api.post("/inspections", { code }, { Authorization: `Bearer ${key}` });
}

async function inspectRide(ride, slotOffset = 0) {
  const slot = getInspectionSlot(backend.clock.now()) + slotOffset;
  return (await postCode(formatInspectionCode(ride, slot))).body;
}

async function startSyncedRide() {
  const rider = await createRidingRider(backend);
  return { rider, ride: deserializeRide(await rider.startRide()) };
}

async function startUnsyncedRide() {
  const rider = await createRidingRider(backend);
  const id = randomUUID();
  const ride = {
    id,
    deviceId: rider.device.id,
    inspectionSeed: deriveInspectionSeed(rider.device.key, id),
    startedAt: backend.clock.now(),
    ...rider.getTripFields("bus8Km")
  };
  return { rider, ride };
}

for (const [slotOffset, expectedReason] of [
  [-2, "stale"],
  [-1, "valid"],
  [0, "valid"],
  [1, "valid"],
  [2, "stale"]
]) {
  test(`a code ${slotOffset} slots from the server's is ${expectedReason}`, async () => {
    const { ride } = await startSyncedRide();
    const { valid, reason } = await inspectRide(ride, slotOffset);
    assert.deepEqual([valid, reason], [expectedReason === "valid", expectedReason]);
  });
}

for (const [state, expectedReason] of [
  ["completed", "ended"],
  ["cancelled", "cancelled"]
]) {
  test(`the code of a ${state} ride is reported as ${expectedReason}`, async () => {
    const { rider, ride } = await startSyncedRide();
    await rider.patchRide(ride.id, { state });
    assert.equal((await inspectRide(ride)).reason, expectedReason);
  });
}

test("an unsynced ride whose validity has passed is ended", async () => {
  const { ride } = await startUnsyncedRide();
  await backend.advanceClockBy(5 * HOUR_MS);
  assert.equal((await inspectRide(ride)).reason, "ended");
});

test("a code made with another seed is forged", async () => {
  const { ride } = await startSyncedRide();
  const result = await inspectRide({ ...ride, inspectionSeed: "00".repeat(32) });
  assert.deepEqual(result, { valid: false, reason: "forged", ride: null });
});

test("a code that claims another line for a paid ride is forged", async () => {
  const { rider, ride } = await startSyncedRide();
  assert.equal(
    (await inspectRide({ ...ride, ...rider.getTripFields("rail80Km") })).reason,
    "forged"
  );
});

test("a ride started after its device signed out is forged", async () => {
  const { rider, ride } = await startUnsyncedRide();
  await rider.api.post("/auth/sign-out", {});
  await backend.advanceClockBy(HOUR_MS);
  assert.equal((await inspectRide({ ...ride, startedAt: backend.clock.now() })).reason, "forged");
});

test("a QR that is not a ticket is forged", async () => {
  assert.equal((await postCode("https://example.org")).body.reason, "forged");
});

test("a valid code records a ride that has not synced", async () => {
  const { rider, ride } = await startUnsyncedRide();
  assert.equal((await inspectRide(ride)).valid, true);
  assert.equal((await rider.getRide(ride.id)).fareAgorot, 800);
});

test("a stale code records no ride", async () => {
  const { rider, ride } = await startUnsyncedRide();
  await inspectRide(ride, -3);
  assert.deepEqual(await rider.listRides(), []);
});

test("an inspected ride is billed once although its phone syncs a cancellation", async () => {
  const { rider, ride } = await startUnsyncedRide();
  const start = rider.signEvent("start", { rideId: ride.id });
  await inspectRide(ride);
  await backend.advanceClockBy(30 * SECOND_MS);
  await rider.syncEvents(start, rider.signEvent("cancel", { rideId: ride.id }));
  const rides = await rider.listRides();
  assert.deepEqual(
    rides.map(({ state, fareAgorot }) => [state, fareAgorot]),
    [["completed", 800]]
  );
});

test("a ticket passes a second inspection", async () => {
  const { ride } = await startSyncedRide();
  await inspectRide(ride);
  assert.equal((await inspectRide(ride)).valid, true);
});

test("an import that shortens the running time does not shorten a live ticket", async () => {
  const importLine = (speedKmh) =>
    importLines(backend.context, [...SAMPLE_LINES, createLine([101, 201], { speedKmh })]);
  await importLine(20);
  const rider = await createRidingRider(backend);
  const [validatorCode] = listLineCodes(backend.context);
  const { body } = await rider.postRide("bus8Km", { validatorCode, toStopId: "201" });
  await importLine(80);
  await backend.advanceClockBy(3 * HOUR_MS);
  const { reason, ride } = await inspectRide(deserializeRide(body.ride));
  assert.deepEqual([reason, ride.validUntil], ["valid", body.ride.validUntil]);
});

test("the answer identifies neither the rider nor the device", async () => {
  const { rider, ride } = await startSyncedRide();
  const answer = JSON.stringify(await inspectRide(ride));
  const { id, phone, nationalId, email } = rider.user;
  const privateValues = [id, phone, nationalId, email, ride.deviceId, ride.inspectionSeed];
  assert.deepEqual(
    privateValues.filter((value) => answer.includes(value)),
    []
  );
});

test("a rider's token is not an inspector's key", async () => {
  const { rider } = await startSyncedRide();
  assert.equal((await postCode("code", rider.token)).status, 401);
});

test("a revoked key is refused", async () => {
  const secondKey = await issueKey();
  await backend.runOffice("inspectors", "revoke", "2");
  assert.equal((await postCode("code", secondKey)).status, 401);
});
