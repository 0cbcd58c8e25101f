import assert from "node:assert/strict";
import { test } from "node:test";

import { createTrip, findDestinationStop, listDestinationStops } from "../destinations.js";

function buildBoarding({ stopIds, stopIndex, id = "line", mode = "bus" }) {
  const stops = [...stopIds].map((stopId, index) => ({
    stopId,
    visit: [...stopIds.slice(0, index + 1)].filter((other) => other === stopId).length,
    lat: index,
    lon: 35,
    offsetSeconds: id === null ? null : index * 300,
    canAlight: true
  }));
  return { line: { id, mode, stops }, stopIndex };
}

const listStopIds = (boarding) => listDestinationStops(boarding).map(({ stopId }) => stopId);

test("boarding a loop line at the second visit offers only the stops after it", () => {
  assert.deepEqual(listStopIds(buildBoarding({ stopIds: "ABCBD", stopIndex: 3 })), ["D"]);
});

test("the boarding stop is not a destination on its next visit", () => {
  assert.deepEqual(listStopIds(buildBoarding({ stopIds: "ABCBD", stopIndex: 1 })), ["C", "D"]);
});

test("a stop that forbids alighting is not a destination", () => {
  const boarding = buildBoarding({ stopIds: "ABC", stopIndex: 0 });
  boarding.line.stops[1].canAlight = false;
  assert.deepEqual(listStopIds(boarding), ["C"]);
});

test("a station offers every other station of its network", () => {
  assert.deepEqual(listStopIds(buildBoarding({ stopIds: "ABC", stopIndex: 1, id: null })), [
    "A",
    "C"
  ]);
});

test("a destination without a visit number is the last visit", () => {
  const boarding = buildBoarding({ stopIds: "ABCBD", stopIndex: 0 });
  assert.equal(findDestinationStop(boarding, { toStopId: "B" }).visit, 2);
});

test("a trip on a line takes the scheduled running time", () => {
  const boarding = buildBoarding({ stopIds: "ABCD", stopIndex: 1 });
  assert.equal(createTrip(boarding, boarding.line.stops[3]).durationSeconds, 600);
});

for (const [mode, expectedSeconds] of [
  ["rail", 11752],
  ["lightrail", 28338]
]) {
  test(`a ${mode} trip of 110.574 km is estimated at ${expectedSeconds} seconds`, () => {
    const boarding = buildBoarding({ stopIds: "AB", stopIndex: 0, id: null, mode });
    assert.equal(createTrip(boarding, boarding.line.stops[1]).durationSeconds, expectedSeconds);
  });
}
