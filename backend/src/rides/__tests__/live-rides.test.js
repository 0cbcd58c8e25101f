import assert from "node:assert/strict";
import { after, test } from "node:test";

import { MINUTE_MS } from "@kavli/rules/time";

import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";

const backend = await createTestBackend();
after(() => backend.close());

const getRefusal = ({ status, body }) => [status, body.error.code];

for (const [tripName, expectedAgorot] of [
  ["bus8Km", 800],
  ["bus280Km", 8732],
  ["rail80Km", 3050],
  ["funicular", 800]
]) {
  test(`the trip ${tripName} costs ${expectedAgorot} agorot`, async () => {
    const rider = await createRidingRider(backend);
    assert.equal((await rider.startRide(tripName)).fareAgorot, expectedAgorot);
  });
}

test("a rider without a card is refused", async () => {
  const rider = await createRidingRider(backend, { card: null });
  assert.deepEqual(getRefusal(await rider.postRide()), [402, "card_required"]);
  assert.deepEqual(await rider.listRides(), []);
});

test("a mode that is not enabled is refused", async () => {
  const rider = await createRidingRider(backend);
  const { body } = await rider.postRide("lightRail");
  assert.equal(body.error.message, "Not yet available on this line");
});

test("a second ride is refused while one is active", async () => {
  const rider = await createRidingRider(backend);
  await rider.startRide();
  assert.equal((await rider.postRide("brt")).body.error.message, "End current ride first");
});

test("a destination on another line is refused", async () => {
  const rider = await createRidingRider(backend);
  const { toStopId } = rider.getTripFields("funicular");
  assert.deepEqual(getRefusal(await rider.postRide("bus8Km", { toStopId })), [422, "unknown_stop"]);
});

test("the same ride id again gives the same ride", async () => {
  const rider = await createRidingRider(backend);
  const ride = await rider.startRide();
  assert.deepEqual((await rider.postRide("bus8Km", { id: ride.id })).body.ride, ride);
});

test("of concurrent starts exactly one succeeds", async () => {
  const rider = await createRidingRider(backend);
  const responses = await Promise.all(Array.from({ length: 5 }, () => rider.postRide()));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409, 409]);
});

test("a start with another rider's ride id is a 404", async () => {
  const ride = await (await createRidingRider(backend)).startRide();
  const otherRider = await createRidingRider(backend);
  assert.equal((await otherRider.postRide("bus8Km", { id: ride.id })).status, 404);
});

test("a corrected boarding stop is the ride's origin", async () => {
  const rider = await createRidingRider(backend);
  const { validatorCode } = rider.getTripFields("bus8Km");
  const { line, stopIndex } = backend.context.network.resolveValidator(validatorCode);
  const nextStop = line.stops[stopIndex + 1];
  const overrides = { boardingCode: nextStop.code, toStopId: line.stops.at(-1).stopId };
  assert.equal((await rider.postRide("bus8Km", overrides)).body.ride.fromStopId, nextStop.stopId);
});

test("a transfer to a higher band costs the difference", async () => {
  const rider = await createRidingRider(backend);
  await rider.patchRide((await rider.startRide()).id, { state: "completed" });
  await backend.advanceClockBy(60 * MINUTE_MS);
  assert.equal((await rider.startRide("bus30Km")).fareAgorot, 650);
});

test("a transfer holds across cancelled rides", async () => {
  const rider = await createRidingRider(backend);
  for (const state of ["completed", "cancelled", "cancelled"]) {
    await rider.patchRide((await rider.startRide()).id, { state });
    await backend.advanceClockBy(30 * MINUTE_MS);
  }
  assert.equal((await rider.startRide("bus30Km")).fareAgorot, 650);
});

test("a change of destination reprices the ride", async () => {
  const rider = await createRidingRider(backend);
  const ride = await rider.startRide("rail10Km");
  const { destinations } = (await rider.api.get(`/validators/${ride.validatorCode}`)).body;
  const { stopId } = destinations.find(({ distanceKm }) => distanceKm > 40 && distanceKm <= 75);
  assert.equal((await rider.patchRide(ride.id, { toStopId: stopId })).body.ride.fareAgorot, 2700);
});

test("cancelling within 2 minutes costs nothing", async () => {
  const rider = await createRidingRider(backend);
  const { id } = await rider.startRide();
  await backend.advanceClockBy(2 * MINUTE_MS);
  const { ride } = (await rider.patchRide(id, { state: "cancelled" })).body;
  assert.deepEqual([ride.state, ride.fareAgorot], ["cancelled", 0]);
});

test("cancelling after 2 minutes is refused", async () => {
  const rider = await createRidingRider(backend);
  const { id } = await rider.startRide();
  await backend.advanceClockBy(2 * MINUTE_MS + 1);
  const response = await rider.patchRide(id, { state: "cancelled" });
  assert.deepEqual(getRefusal(response), [409, "cancellation_expired"]);
});

test("ending a ride twice gives the same ride", async () => {
  const rider = await createRidingRider(backend);
  const { id } = await rider.startRide();
  const firstResponse = await rider.patchRide(id, { state: "completed" });
  assert.deepEqual((await rider.patchRide(id, { state: "completed" })).body, firstResponse.body);
});

test("an ended ride cannot change its destination", async () => {
  const rider = await createRidingRider(backend);
  const { id, toStopId } = await rider.startRide();
  await rider.patchRide(id, { state: "completed" });
  assert.deepEqual(getRefusal(await rider.patchRide(id, { toStopId })), [409, "ride_ended"]);
});

test("a ride closes by itself at the end of its validity", async () => {
  const rider = await createRidingRider(backend);
  const { id, validUntil } = await rider.startRide();
  await backend.advanceClockTo(validUntil);
  const ride = await rider.getRide(id);
  assert.deepEqual([ride.state, ride.endedAt], ["completed", validUntil]);
});

test("an auto-closed ride does not block the next", async () => {
  const rider = await createRidingRider(backend);
  await backend.advanceClockTo((await rider.startRide("bus280Km")).validUntil);
  assert.equal((await rider.postRide()).status, 200);
});

test("a signed start takes its signed time", async () => {
  const rider = await createRidingRider(backend);
  const event = rider.signEvent("start", { ageMs: 5000 });
  const { body } = await rider.api.post("/rides", { ...event, id: event.rideId });
  assert.equal(body.ride.startedAt, event.occurredAt);
});

test("a time without a signature is ignored", async () => {
  const rider = await createRidingRider(backend);
  const { body } = await rider.postRide("bus8Km", { occurredAt: "2027-01-01T00:00:00Z" });
  assert.equal(Date.parse(body.ride.startedAt), backend.clock.now());
});
