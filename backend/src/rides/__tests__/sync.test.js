import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

import { signIn } from "../../../../dev/server/api-client.js";
import { createRideRequests, createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";

const backend = await createTestBackend();
after(() => backend.close());

/** Returns a rider who signed in two days ago, so that past events are possible. */
async function createOfflineRider(options) {
  const rider = await createRidingRider(backend, options);
  await backend.advanceClockBy(2 * DAY_MS);
  return rider;
}

const listOutcomes = (results) => results.map(({ status, error }) => error?.code ?? status);

function signCancelledRide(rider, ageMs) {
  const start = rider.signEvent("start", { ageMs });
  return [start, rider.signEvent("cancel", { rideId: start.rideId, ageMs: ageMs - 1000 })];
}

test("a ride older than 24 hours is billed", async () => {
  const rider = await createOfflineRider();
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: 30 * HOUR_MS }));
  assert.deepEqual([ride.state, ride.fareAgorot], ["completed", 800]);
});

test("a repeated event makes one ride", async () => {
  const rider = await createOfflineRider();
  const event = rider.signEvent("start");
  assert.deepEqual(listOutcomes(await rider.syncEvents(event, event)), ["accepted", "accepted"]);
  assert.equal((await rider.listRides()).length, 1);
});

test("an end that arrives before its start applies", async () => {
  const rider = await createOfflineRider();
  const start = rider.signEvent("start", { ageMs: 10 * MINUTE_MS });
  const end = rider.signEvent("end", { rideId: start.rideId });
  await rider.syncEvents(end);
  const [{ ride }] = await rider.syncEvents(start);
  assert.equal(ride.endedAt, end.occurredAt);
});

test("a late ride reprices the transfer after it", async () => {
  const rider = await createOfflineRider();
  const laterRide = await rider.startRide("bus30Km");
  await rider.syncEvents(rider.signEvent("start", { ageMs: 30 * MINUTE_MS }));
  assert.equal((await rider.getRide(laterRide.id)).fareAgorot, 650);
});

/** Returns a rider whose last 50 rides are one transfer chain, started within the last minute. */
async function createRiderWithLongChain() {
  const rider = await createOfflineRider();
  const ages = Array.from({ length: 50 }, (_, index) => (50 - index) * 1000);
  await rider.syncEvents(...ages.map((ageMs) => rider.signEvent("start", { ageMs })));
  return rider;
}

test("an event that would reprice 50 later rides is refused", async () => {
  const rider = await createRiderWithLongChain();
  const event = rider.signEvent("start", { tripName: "bus30Km", ageMs: HOUR_MS });
  assert.deepEqual(listOutcomes(await rider.syncEvents(event)), ["too_many_changes"]);
});

test("a late ride is billed although 50 rides of another chain follow it", async () => {
  const rider = await createRiderWithLongChain();
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: 2 * HOUR_MS }));
  assert.equal(ride.fareAgorot, 800);
});

test("a cancelled ride ends an earlier ride that syncs after it", async () => {
  const rider = await createOfflineRider();
  await rider.syncEvents(...signCancelledRide(rider, MINUTE_MS));
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: 5 * MINUTE_MS }));
  assert.equal(ride.state, "completed");
});

test("of two overlapping rides the later ends the earlier", async () => {
  const rider = await createOfflineRider();
  const laterRide = await rider.startRide();
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: 5 * MINUTE_MS }));
  assert.deepEqual([ride.state, ride.endedAt], ["completed", laterRide.startedAt]);
});

test("each event of a batch gets its own result", async () => {
  const rider = await createOfflineRider();
  const results = await rider.syncEvents(
    { ...rider.signEvent("start"), toVisit: 2 },
    rider.signEvent("start", { toStopId: "no-such-stop" }),
    rider.signEvent("start", { tripName: "lightRail" }),
    "not an event",
    rider.signEvent("start")
  );
  assert.deepEqual(listOutcomes(results), [
    "invalid_signature",
    "unknown_stop",
    "not_available",
    "invalid_request",
    "accepted"
  ]);
});

test("a rider who never had a card is refused", async () => {
  const rider = await createOfflineRider({ card: null });
  assert.deepEqual(listOutcomes(await rider.syncEvents(rider.signEvent("start"))), [
    "card_required"
  ]);
});

test("a ride on a card that was declined since is billed", async () => {
  const rider = await createRidingRider(backend, { card: "declining" });
  await rider.startRide();
  await backend.advanceClockBy(5 * DAY_MS);
  assert.equal((await rider.postRide()).body.error.code, "card_declined");
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: 4 * DAY_MS }));
  assert.equal(ride.fareAgorot, 800);
});

test("an event signed by another rider's device is refused", async () => {
  const event = (await createRidingRider(backend)).signEvent("start");
  const otherRider = await createRidingRider(backend);
  assert.deepEqual(listOutcomes(await otherRider.syncEvents(event)), ["invalid_signature"]);
});

test("an event queued before sign-out is accepted after the next sign-in", async () => {
  const rider = await createRidingRider(backend);
  const event = rider.signEvent("start");
  await rider.api.post("/auth/sign-out", {});
  const returningRider = createRideRequests(backend, await signIn(backend, rider.phone));
  assert.deepEqual(listOutcomes(await returningRider.syncEvents(event)), ["accepted"]);
});

test("a time in the future is clamped and flagged", async () => {
  const rider = await createRidingRider(backend);
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: -DAY_MS }));
  const sql = "SELECT timestamp, claimedAt, isTimeClamped FROM ride_events WHERE rideId = ?";
  const now = backend.clock.now();
  assert.deepEqual(backend.context.database.get(sql, ride.id), {
    timestamp: now,
    claimedAt: now + DAY_MS,
    isTimeClamped: 1
  });
});

test("rides dated in the future keep their order", async () => {
  const rider = await createRidingRider(backend);
  // The ids descend, so that ordering by id would reverse the rides.
  const rideIds = [randomUUID(), randomUUID()].sort().reverse();
  await rider.syncEvents(
    rider.signEvent("start", { rideId: rideIds[0], ageMs: -HOUR_MS }),
    rider.signEvent("start", { rideId: rideIds[1], ageMs: -2 * HOUR_MS })
  );
  assert.equal((await rider.getRide(rideIds[1])).state, "active");
});

test("changes dated in the future keep their order", async () => {
  const rider = await createRidingRider(backend);
  const { id: rideId, toStopId } = await rider.startRide();
  const eventIds = [randomUUID(), randomUUID()].sort().reverse();
  const distantStopId = rider.getTripFields("bus280Km").toStopId;
  await rider.syncEvents(
    rider.signEvent("change", {
      rideId,
      eventId: eventIds[0],
      ageMs: -HOUR_MS,
      toStopId: distantStopId
    }),
    rider.signEvent("change", { rideId, eventId: eventIds[1], ageMs: -2 * HOUR_MS, toStopId })
  );
  assert.equal((await rider.getRide(rideId)).fareAgorot, 800);
});

async function startRideAtChangeLimit() {
  const rider = await createRidingRider(backend);
  const { id: rideId } = await rider.startRide();
  await rider.syncEvents(
    ...Array.from({ length: 100 }, () => rider.signEvent("change", { rideId }))
  );
  return { rider, rideId };
}

test("a ride's 101st change is refused", async () => {
  const { rider, rideId } = await startRideAtChangeLimit();
  const results = await rider.syncEvents(rider.signEvent("change", { rideId }));
  assert.deepEqual(listOutcomes(results), ["too_many_changes"]);
});

test("a ride at the limit of changes can still be ended", async () => {
  const { rider, rideId } = await startRideAtChangeLimit();
  assert.equal((await rider.patchRide(rideId, { state: "completed" })).status, 200);
});

test("a time before the device signed in is clamped to the sign-in", async () => {
  const rider = await createOfflineRider();
  const [{ ride }] = await rider.syncEvents(rider.signEvent("start", { ageMs: 400 * DAY_MS }));
  assert.equal(Date.parse(ride.startedAt), backend.clock.now() - 2 * DAY_MS);
});

test("the fourth late cancellation of a period opens a dispute", async () => {
  await backend.advanceClockTo("2027-06-10T15:00:00Z");
  const rider = await createOfflineRider();
  await rider.syncEvents(
    ...[8, 6, 4, 2].flatMap((hours) => signCancelledRide(rider, hours * HOUR_MS))
  );
  const states = (await rider.listRides()).map(({ state }) => state);
  assert.deepEqual(states, ["cancelled", "cancelled", "cancelled", "disputed"]);
  assert.equal((await rider.api.get("/feedback")).body.feedback.length, 1);
});

test("cancellations that arrive within 10 minutes have no quota", async () => {
  const rider = await createOfflineRider();
  await rider.syncEvents(
    ...[8, 6, 4, 2].flatMap((minutes) => signCancelledRide(rider, minutes * MINUTE_MS))
  );
  const states = (await rider.listRides()).map(({ state }) => state);
  assert.deepEqual(states, ["cancelled", "cancelled", "cancelled", "cancelled"]);
});
