import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { HOUR_MS } from "@kavli/rules/time";

import { completeRide } from "../../../../test/support/feedback-requests.js";
import { createRidingRider } from "../../../../test/support/ride-requests.js";
import { createTestBackend, startTestBackend } from "../../../../test/support/test-backend.js";

const listIds = (items) => items.map(({ id }) => id);
const listStarts = (periods) => periods.map(({ start }) => start);

describe("a rider with rides in four periods", () => {
  let backend;
  let rider;
  let januaryRides;
  let unendedRide;

  before(async () => {
    backend = await createTestBackend();
    rider = await createRidingRider(backend);
    januaryRides = [];
    for (let index = 0; index < 3; index += 1) {
      januaryRides.push(await completeRide(rider, "bus8Km"));
      await backend.advanceClockBy(2 * HOUR_MS);
    }
    for (const month of ["02", "03", "04"]) {
      await backend.advanceClockTo(`2027-${month}-10T08:00:00Z`);
      unendedRide = await rider.startRide("bus8Km");
    }
    await backend.advanceClockBy(5 * HOUR_MS);
  });
  after(() => backend.close());

  test("the first page has the two newest periods", async () => {
    const { body } = await rider.api.get("/trips");
    assert.deepEqual(listStarts(body.periods), ["2027-03-26", "2027-02-26"]);
  });

  test("nextBefore leads to the last page", async () => {
    const { nextBefore } = (await rider.api.get("/trips")).body;
    const { body } = await rider.api.get(`/trips?before=${nextBefore}`);
    assert.deepEqual(listStarts(body.periods), ["2027-01-26", "2026-12-26"]);
    assert.equal(body.nextBefore, null);
  });

  test("the period parameter selects one period, with its rides newest first", async () => {
    const { body } = await rider.api.get(`/trips?period=${januaryRides[0].periodId}`);
    assert.equal(body.periods.length, 1);
    assert.deepEqual(listIds(body.periods[0].rides), listIds(januaryRides).reverse());
  });

  test("an empty period parameter lists the first page", async () => {
    const { body } = await rider.api.get("/trips?period=");
    assert.equal(body.periods.length, 2);
  });

  test("a ride that was never ended is listed as completed after its validity", async () => {
    const [ride] = (await rider.api.get("/trips")).body.periods[0].rides;
    assert.deepEqual([ride.state, ride.endedAt], ["completed", unendedRide.validUntil]);
  });

  test("a period's detail has its rides, best pass, charges and balance", async () => {
    const { body } = await rider.api.get(`/periods/${januaryRides[0].periodId}`);
    const { payPerRideAgorot, optimalAgorot, chargedAgorot, state } = body.period;
    assert.deepEqual(
      { payPerRideAgorot, optimalAgorot, chargedAgorot, state },
      { payPerRideAgorot: 2400, optimalAgorot: 1750, chargedAgorot: 1750, state: "settled" }
    );
    assert.equal(body.rides.length, 3);
    assert.deepEqual(listIds(body.bestPass.passes), ["day-15"]);
    assert.equal(body.charges[0].kind, "settlement");
    assert.equal(body.balanceAgorot, 0);
  });

  test("another rider finds none of them", async () => {
    const { api } = await backend.createRider({ card: null });
    const { periodId } = januaryRides[0];
    assert.deepEqual((await api.get("/trips")).body, { periods: [], nextBefore: null });
    assert.equal((await api.get(`/trips?period=${periodId}`)).status, 404);
    assert.equal((await api.get(`/periods/${periodId}`)).status, 404);
  });

  test("a malformed before is refused by name", async () => {
    const { status, body } = await rider.api.get("/trips?before=yesterday");
    assert.deepEqual([status, body.error.field], [400, "before"]);
  });
});

test("a ride at 00:20 on the 26th in Israel is in the new period", async (testContext) => {
  const backend = await startTestBackend(testContext, { now: "2027-01-25T22:20:00Z" });
  const rider = await createRidingRider(backend);
  const ride = await completeRide(rider, "bus8Km");
  const [period] = (await rider.api.get("/trips")).body.periods;
  assert.deepEqual([period.start, listIds(period.rides)], ["2027-01-26", [ride.id]]);
});
