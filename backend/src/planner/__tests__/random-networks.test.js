import assert from "node:assert/strict";
import { test } from "node:test";

import { addDaysToDate, DAY_MS, SECOND_MS } from "@kavli/rules/time";
import fc from "fast-check";

import { MAX_JOURNEY_COUNT } from "../search/journey-search.js";
import { TRANSFER_MARGIN_SECONDS } from "../search/raptor.js";
import { listRideLegs } from "./plan-requests.js";
import { expandTrips, findEarliestArrival, findLatestDeparture } from "./reference-search.js";
import { createTestPlanner, DAILY_CALENDAR } from "./test-network.js";

const STOP_COUNT = 24;
// The end of daylight saving time, its start, and an ordinary Saturday.
const DATES = ["2026-10-25", "2027-03-26", "2027-01-09"];

const integerBetween = (min, max) => fc.noBias(fc.integer({ min, max }));
const arrayOf = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength });

function createTrip({ serviceId, startMinute, hops }, stopCount) {
  const trip = { serviceId, arrivals: [], departures: [] };
  let minute = startMinute;
  for (const { dwellMinutes, runningMinutes } of hops.slice(0, stopCount)) {
    trip.arrivals.push(minute * 60);
    trip.departures.push((minute + dwellMinutes) * 60);
    minute += dwellMinutes + runningMinutes;
  }
  return trip;
}

// Running times differ between trips, so trips overtake. Start times pass 24:00.
const tripArbitrary = fc.record({
  serviceId: fc.constantFrom("daily", "irregular"),
  startMinute: fc.oneof(integerBetween(0, 28 * 60), integerBetween(23 * 60, 25 * 60)),
  hops: arrayOf(
    fc.record({ dwellMinutes: integerBetween(0, 2), runningMinutes: integerBetween(0, 25) }),
    6,
    6
  )
});

// A line may visit a stop twice.
const lineArbitrary = fc.record({
  stopIndexes: arrayOf(integerBetween(0, STOP_COUNT - 1), 2, 6),
  noPickup: arrayOf(integerBetween(0, 5), 0, 1),
  noDropOff: arrayOf(integerBetween(0, 5), 0, 1),
  trips: arrayOf(tripArbitrary, 1, 6)
});

const pointArbitrary = fc.record({
  lat: integerBetween(0, 500).map((step) => 32 + step / 10_000),
  lon: integerBetween(0, 100).map((step) => 35 + step / 10_000)
});

function createScenario({ points, lines, date, weekdayMask, isAdded, secondOfDay }) {
  // The first two stops are the origin and the destination, too far apart to walk.
  const stops = [{ lat: 32, lon: 35.005 }, { lat: 32.05, lon: 35.005 }, ...points].map(
    (point, index) => ({ ...point, id: `stop-${index}`, isStop: true })
  );
  const network = {
    stops,
    lines: lines.map((line, index) => ({
      ...line,
      id: `line-${index}`,
      trips: line.trips.map((trip) => createTrip(trip, line.stopIndexes.length))
    })),
    calendars: [
      DAILY_CALENDAR,
      {
        serviceId: "irregular",
        weekdayMask,
        startDate: addDaysToDate(date, -2),
        endDate: addDaysToDate(date, 1)
      }
    ],
    calendarDates: [{ serviceId: "irregular", date, isAdded }]
  };
  const timestamp = Date.parse(date) - DAY_MS / 2 + secondOfDay * SECOND_MS;
  const query = { from: stops[0], to: stops[1], timestamp, predictions: [] };
  const planJourneys = createTestPlanner(network);
  return {
    ...query,
    stops,
    runs: expandTrips(network, timestamp),
    departAtJourneys: planJourneys({ ...query, isArriveBy: false }),
    arriveByJourneys: planJourneys({ ...query, isArriveBy: true })
  };
}

const scenarioArbitrary = fc.record({
  points: arrayOf(pointArbitrary, STOP_COUNT - 2, STOP_COUNT - 2),
  lines: arrayOf(lineArbitrary, 12, 18),
  date: fc.constantFrom(...DATES),
  weekdayMask: integerBetween(0, 0b1111111),
  isAdded: integerBetween(0, 1),
  secondOfDay: integerBetween(0, 36 * 3600)
});

const scenarios = fc
  .sample(scenarioArbitrary, { seed: 20270110, numRuns: 200 })
  .map(createScenario);
const plans = scenarios.flatMap(({ runs, departAtJourneys, arriveByJourneys }) => [
  { runs, journeys: departAtJourneys },
  { runs, journeys: arriveByJourneys }
]);

test("the random networks include unreachable destinations and journeys of three rides", () => {
  const journeys = plans.flatMap((plan) => plan.journeys);
  assert.ok(plans.filter((plan) => plan.journeys.length === 0).length > 10);
  assert.ok(journeys.filter((journey) => listRideLegs(journey).length >= 3).length > 100);
});

test("the earliest arrival equals that of the reference search", () => {
  assert.deepEqual(
    scenarios.map((scenario) => scenario.departAtJourneys[0]?.legs.at(-1).arrivalAt),
    scenarios.map((scenario) => findEarliestArrival(scenario, scenario.timestamp))
  );
});

test("the latest departure equals that of the reference search", () => {
  assert.deepEqual(
    scenarios.map((scenario) => scenario.arriveByJourneys[0]?.legs[0].departureAt),
    scenarios.map((scenario) => findLatestDeparture(scenario, scenario.timestamp))
  );
});

test("every ride boards and alights at permitted calls of one scheduled trip", () => {
  function isLegOfRun({ line, from, to, departureAt, arrivalAt }, calls) {
    const boardingIndex = calls.findIndex(
      (call) => call.stop.id === from.id && call.departureAt === departureAt && call.canBoard
    );
    const alightingIndex = calls.findLastIndex(
      (call) => call.stop.id === to.id && call.arrivalAt === arrivalAt && call.canAlight
    );
    return calls[0].lineId === line.id && boardingIndex >= 0 && alightingIndex > boardingIndex;
  }
  for (const { runs, journeys } of plans) {
    for (const leg of journeys.flatMap(listRideLegs)) {
      assert.ok(
        runs.some((calls) => isLegOfRun(leg, calls)),
        JSON.stringify(leg)
      );
    }
  }
});

test("each leg starts where the previous one ends, and a transfer keeps its margin", () => {
  for (const journey of plans.flatMap((plan) => plan.journeys)) {
    const transferLegs = listRideLegs(journey).slice(1);
    journey.legs.slice(1).forEach((leg, index) => {
      const previousLeg = journey.legs[index];
      const marginMs = transferLegs.includes(leg) ? TRANSFER_MARGIN_SECONDS * SECOND_MS : 0;
      assert.deepEqual(leg.path[0], previousLeg.path.at(-1));
      assert.ok(leg.departureAt >= previousLeg.arrivalAt + marginMs);
    });
  }
});

test("a plan has at most five journeys", () => {
  assert.equal(Math.max(...plans.map((plan) => plan.journeys.length)), MAX_JOURNEY_COUNT);
});

test("no journey is matched or beaten by another on departure, arrival and transfers", () => {
  const isAtLeastAsGood = (left, right) =>
    left.legs[0].departureAt >= right.legs[0].departureAt &&
    left.legs.at(-1).arrivalAt <= right.legs.at(-1).arrivalAt &&
    listRideLegs(left).length <= listRideLegs(right).length;
  for (const { journeys } of plans) {
    for (const journey of journeys) {
      assert.deepEqual(
        journeys.filter((other) => isAtLeastAsGood(other, journey)),
        [journey]
      );
    }
  }
});
