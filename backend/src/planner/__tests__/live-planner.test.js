import assert from "node:assert/strict";
import { test } from "node:test";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { SAMPLE_LINES } from "../../../../dev/network/sample-lines.js";
import { createZip, importZipBuffer } from "../../../../dev/network/sample-network.js";
import { startTestBackend } from "../../../../test/support/test-backend.js";
import { createLogger } from "../../core/logger.js";
import { PREDICTION_TTL_MS } from "../prediction-cache.js";
import { fetchJourneys, listRideLegs } from "./plan-requests.js";

// At 10:00, the 10:00 trip of line 18 has left its first stop, and is due at stop 103 at 10:04.
const QUERY = { from: "103", to: "114", mode: "now" };
const RUNNING_TRIP = { lineId: "100181", originDepartureAt: Date.parse("2027-01-10T08:00:00Z") };

async function startPlanner(testContext) {
  const backend = await startTestBackend(testContext, { logger: createLogger("silent") });
  const rider = await backend.createRider({ card: null });
  async function fetchDepartures() {
    const journeys = await fetchJourneys(rider, QUERY);
    return journeys.map((journey) => {
      const [{ departure, realtime }] = listRideLegs(journey);
      return { departure, realtime };
    });
  }
  return { backend, rider, feed: backend.fakes.realtime, fetchDepartures };
}

test("a running trip is real-time with its delay, and a later trip is not", async (testContext) => {
  const { feed, fetchDepartures } = await startPlanner(testContext);
  feed.delayTrips(RUNNING_TRIP, 300);
  assert.deepEqual((await fetchDepartures()).slice(0, 2), [
    { departure: "2027-01-10T08:09:00.000Z", realtime: true },
    { departure: "2027-01-10T08:24:00.000Z", realtime: false }
  ]);
});

test("a cancelled trip is not offered", async (testContext) => {
  const { feed, fetchDepartures } = await startPlanner(testContext);
  feed.cancelTrips(RUNNING_TRIP);
  assert.equal((await fetchDepartures())[0].departure, "2027-01-10T08:24:00.000Z");
});

test("a cancelled line is replaced by a detour through other stops", async (testContext) => {
  const { backend, rider, feed } = await startPlanner(testContext);
  const [line18] = SAMPLE_LINES;
  const files = createSampleFeed([
    line18,
    { ...line18, catalogueNumber: 10001, number: "1", stopIds: [103, 124] },
    { ...line18, catalogueNumber: 10002, number: "2", stopIds: [124, 114] }
  ]);
  await importZipBuffer(backend.context, await createZip(files));
  feed.cancelTrips({ lineId: RUNNING_TRIP.lineId });
  const [journey] = await fetchJourneys(rider, QUERY);
  assert.deepEqual(
    journey.legs.map((leg) => leg.lineName),
    ["1", "2"]
  );
});

test("concurrent plans share one feed request for all their stops", async (testContext) => {
  const { feed, fetchDepartures } = await startPlanner(testContext);
  await Promise.all([fetchDepartures(), fetchDepartures()]);
  assert.deepEqual(feed.requests, [{ stopCodes: ["21103", "21114"] }]);
});

test("predictions are fetched again once they expire", async (testContext) => {
  const { backend, feed, fetchDepartures } = await startPlanner(testContext);
  await fetchDepartures();
  feed.delayTrips(RUNNING_TRIP, 600);
  await backend.advanceClockBy(PREDICTION_TTL_MS + 1);
  assert.equal((await fetchDepartures())[0].departure, "2027-01-10T08:14:00.000Z");
});

for (const failure of ["hang", "error", "unavailable"]) {
  test(`a feed failure of kind "${failure}" leaves timetable times`, async (testContext) => {
    const { feed, fetchDepartures } = await startPlanner(testContext);
    feed.setFailure(failure);
    assert.deepEqual((await fetchDepartures())[0], {
      departure: "2027-01-10T08:04:00.000Z",
      realtime: false
    });
  });
}
