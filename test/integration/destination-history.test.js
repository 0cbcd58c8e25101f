import assert from "node:assert/strict";
import { after, test } from "node:test";

import { DAY_MS, MINUTE_MS } from "@kavli/rules/time";

import { createRidingRider } from "../support/ride-requests.js";
import { createTestBackend } from "../support/test-backend.js";
import { createTestPhone, TRANSPORTS } from "../support/test-phone.js";

const backend = await createTestBackend();
after(() => backend.close());

/** Starts and closes a ride, and resolves to its `toStopId`. */
async function recordRide(rider, tripName, state = "completed") {
  const ride = await rider.startRide(tripName);
  await backend.advanceClockBy(MINUTE_MS);
  await rider.patchRide(ride.id, { state });
  return ride.toStopId;
}

async function listHistoryInLaterPeriod(rider) {
  await backend.advanceClockBy(40 * DAY_MS);
  const phone = await createTestPhone(backend, rider);
  return phone.getState().standing.earlierDestinationIds;
}

test("the destinations of earlier periods reach the phone in time order", async () => {
  const rider = await createRidingRider(backend);
  const expected = [await recordRide(rider, "bus8Km"), await recordRide(rider, "bus30Km")];
  assert.deepEqual(await listHistoryInLaterPeriod(rider), expected);
});

test("a cancelled ride is not in the history", async () => {
  const rider = await createRidingRider(backend);
  await recordRide(rider, "bus8Km", "cancelled");
  assert.deepEqual(await listHistoryInLaterPeriod(rider), []);
});

test("the history holds only the latest 40 rides", async () => {
  const rider = await createRidingRider(backend);
  await recordRide(rider, "bus30Km");
  const expected = [];
  while (expected.length < 40) expected.push(await recordRide(rider, "bus8Km"));
  assert.deepEqual(await listHistoryInLaterPeriod(rider), expected);
});

test("a standing stored by version 1.0.0 opens offline, with an empty history", async () => {
  const rider = await createRidingRider(backend);
  await recordRide(rider, "bus8Km");
  const phone = await createTestPhone(backend, rider);
  const expected = phone.getState().standing;
  const storageKey = `kavli.standing.${rider.user.id}`;
  const record = JSON.parse(await phone.storage.getItem(storageKey));
  const releasedRecord = { ...record, version: 1, earlierDestinationIds: undefined };
  await phone.storage.setItem(storageKey, JSON.stringify(releasedRecord));

  phone.transport = TRANSPORTS.offline;
  await phone.restartApp();
  assert.deepEqual(phone.getState().standing, { ...expected, earlierDestinationIds: [] });
});
