import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { createSampleFeed } from "../../../../dev/network/sample-feed.js";
import { SAMPLE_LINES } from "../../../../dev/network/sample-lines.js";
import { createZip, importZipBuffer } from "../../../../dev/network/sample-network.js";
import { getSampleTrip } from "../../../../dev/network/sample-trips.js";
import { createTestBackend, startTestBackend } from "../../../../test/support/test-backend.js";
import { openDiscountGrant } from "../../account/discount-store.js";
import { fetchJourneys, getPlanPath, listRideLegs } from "./plan-requests.js";

// Beyond the range of the real-time feed, so these plans have timetable times.
const EVENING = { mode: "depart", time: "2027-01-10T18:15:00+02:00" };
const BUS_QUERY = { from: "101", to: "116", ...EVENING };
const BUS_THEN_TRAIN_QUERY = { from: "116", to: "507", ...EVENING };

const backend = await createTestBackend();
const rider = await backend.createRider({ card: null });
after(() => backend.close());

const listFares = (journey) => listRideLegs(journey).map((leg) => [leg.mode, leg.fareAgorot]);

test("a rider with no card gets five journeys", async () => {
  assert.equal((await fetchJourneys(rider, BUS_QUERY)).length, 5);
});

test("a journey has its times, transfers, fare and legs", async () => {
  const [{ legs, ...journey }] = await fetchJourneys(rider, { ...BUS_QUERY, to: "102" });
  const times = { departure: "2027-01-10T16:20:00.000Z", arrival: "2027-01-10T16:23:00.000Z" };
  assert.deepEqual(journey, { ...times, durationMin: 3, transfers: 0, fareAgorot: 800 });
  assert.deepEqual(legs, [
    {
      ...times,
      mode: "bus",
      lineId: "100181",
      lineName: "18",
      lineNumber: "18",
      operatorName: "Dan",
      headsign: "HaKomemiyut",
      fromStopId: "101",
      fromStopCode: "21101",
      fromName: "Arlozorov Terminal",
      toStopId: "102",
      toName: "Shaul HaMelech Boulevard",
      realtime: false,
      distanceKm: 0.762,
      isPayable: true,
      fareAgorot: 800,
      transferCreditAgorot: null,
      path: [
        { lat: 32.0832, lon: 34.7961 },
        { lat: 32.0778, lon: 34.7911 }
      ]
    }
  ]);
});

test("names are in the language of the request", async () => {
  const [journey] = await fetchJourneys(rider, BUS_QUERY, { "Accept-Language": "he" });
  assert.equal(journey.legs[0].fromName, "מסוף ארלוזורוב");
});

test("a position as the origin adds a walk to the first stop", async () => {
  const [journey] = await fetchJourneys(rider, { ...BUS_QUERY, from: "32.0345, 34.7530" });
  assert.deepEqual(
    journey.legs.map((leg) => leg.mode),
    ["walk", "bus"]
  );
});

test("arrive-by journeys all arrive by the requested time", async () => {
  const journeys = await fetchJourneys(rider, { ...BUS_QUERY, mode: "arrive" });
  const isOnTime = (journey) => Date.parse(journey.arrival) <= Date.parse(EVENING.time);
  assert.equal(journeys.filter(isOnTime).length, 5);
});

test("a time with an unescaped plus and no seconds gives the same plan", async () => {
  const { body } = await rider.api.get(
    "/plan?from=101&to=116&mode=depart&time=2027-01-10T18:15+02:00"
  );
  assert.deepEqual(body.journeys, await fetchJourneys(rider, BUS_QUERY));
});

test("a transfer leg costs the difference up to its own price", async () => {
  const [journey] = await fetchJourneys(rider, BUS_THEN_TRAIN_QUERY);
  assert.deepEqual(listFares(journey), [
    ["bus", 800],
    ["rail", 1300]
  ]);
  assert.equal(journey.fareAgorot, 2100);
});

test("an approved discount applies to the fare", async () => {
  const youthRider = await backend.createRider({ card: null });
  openDiscountGrant(backend.context, youthRider.user.id, "youth");
  assert.equal((await fetchJourneys(youthRider, BUS_QUERY))[0].fareAgorot, 400);
});

test("a ride that the rider has just paid for gives transfer credit", async () => {
  const payingRider = await backend.createRider();
  const { validatorCode, toStopId } = getSampleTrip(backend.context, "bus8Km");
  await payingRider.api.post("/rides", { id: randomUUID(), validatorCode, toStopId });
  const [journey] = await fetchJourneys(payingRider, { from: "509", to: "507" });
  assert.deepEqual(listFares(journey), [["rail", 1300]]);
});

test("a leg of a mode that is not enabled is not payable and has no fare", async () => {
  const [{ legs }] = await fetchJourneys(rider, { from: "251", to: "257" });
  const { mode, isPayable, fareAgorot } = legs[0];
  assert.deepEqual(
    { mode, isPayable, fareAgorot },
    { mode: "lightrail", isPayable: false, fareAgorot: null }
  );
});

test("a new import is used without a restart", async (testContext) => {
  const ownBackend = await startTestBackend(testContext);
  const ownRider = await ownBackend.createRider({ card: null });
  await fetchJourneys(ownRider, BUS_QUERY);
  const feed = createSampleFeed([{ ...SAMPLE_LINES[0], number: "118" }]);
  await importZipBuffer(ownBackend.context, await createZip(feed));
  assert.equal((await fetchJourneys(ownRider, BUS_QUERY))[0].legs[0].lineName, "118");
});

test("a request without a token is refused", async () => {
  assert.equal((await backend.api.get(getPlanPath(BUS_QUERY))).status, 401);
});

test("an unknown stop is a 404", async () => {
  const { status, body } = await rider.api.get(getPlanPath({ ...BUS_QUERY, to: "999999" }));
  assert.deepEqual([status, body.error.code], [404, "unknown_stop"]);
});

for (const [field, value] of [
  ["from", ""],
  ["from", "91,34.8"],
  ["to", "32.1,east"],
  ["mode", "soon"],
  ["time", ""],
  ["time", "2027-02-30T10:00:00Z"],
  ["time", "9999-01-01T10:00:00Z"]
]) {
  test(`${field}=${value} is a 400 that names the field`, async () => {
    const { status, body } = await rider.api.get(getPlanPath({ ...BUS_QUERY, [field]: value }));
    assert.deepEqual([status, body.error.field], [400, field]);
  });
}
