import assert from "node:assert/strict";
import { test } from "node:test";

import { createLine, DAILY_CALENDAR, describeLegs, planOnNetwork } from "./test-network.js";

const planFirstJourney = (network, query) => describeLegs(planOnNetwork(network, query)[0]);
const getFirstDeparture = (journeys) => new Date(journeys[0].legs[0].departureAt);

const SUNDAY_TO_FRIDAY = { ...DAILY_CALENDAR, weekdayMask: 0b0111111 };
const FREQUENT_LINE = createLine(
  "1",
  "A B",
  ["09:50", "10:00", "10:10", "10:20", "10:30", "10:40", "10:50"].map(
    (time) => `${time} ${time.replace(/0$/, "9")}`
  )
);

test("depart-at lists the next five departures", () => {
  const journeys = planOnNetwork({ lines: [FREQUENT_LINE] }, { from: "A", to: "B" });
  assert.deepEqual(journeys.flatMap(describeLegs), [
    "1 A 10:00 B 10:09",
    "1 A 10:10 B 10:19",
    "1 A 10:20 B 10:29",
    "1 A 10:30 B 10:39",
    "1 A 10:40 B 10:49"
  ]);
});

test("arrive-by lists the latest departure first", () => {
  const query = { from: "A", to: "B", time: "2027-01-10T10:19+02:00", isArriveBy: true };
  const journeys = planOnNetwork({ lines: [FREQUENT_LINE] }, query);
  assert.deepEqual(journeys.slice(0, 2).flatMap(describeLegs), [
    "1 A 10:10 B 10:19",
    "1 A 10:00 B 10:09"
  ]);
});

test("a transfer walks to a nearby stop and skips a departure that the walk would miss", () => {
  const lines = [
    createLine("1", "A B", ["10:00 10:20"]),
    createLine("2", "B2 C", ["10:24 10:44", "10:25 10:45"])
  ];
  assert.deepEqual(planFirstJourney({ lines }, { from: "A", to: "C" }), [
    "1 A 10:00 B 10:20",
    "walk B 10:20 B2 10:23",
    "2 B2 10:25 C 10:45"
  ]);
});

test("a transfer has no walk when the same trip calls at the rider's stop", () => {
  const lines = [
    createLine("1", "A B", ["10:00 10:20"]),
    createLine("2", "B2 B C", ["10:30 10:31 10:50"])
  ];
  assert.deepEqual(planFirstJourney({ lines }, { from: "A", to: "C" }), [
    "1 A 10:00 B 10:20",
    "2 B 10:31 C 10:50"
  ]);
});

test("of two connections with the same final arrival, the earlier is taken", () => {
  const lines = [
    createLine("1", "A B", ["10:00 10:10"]),
    createLine("2", "B C", ["10:15 10:25", "10:45 10:55"]),
    createLine("3", "C D", ["11:00 11:10"])
  ];
  assert.equal(planFirstJourney({ lines }, { from: "A", to: "D" })[1], "2 B 10:15 C 10:25");
});

test("a slower direct journey is offered next to a faster one with a transfer", () => {
  const lines = [
    createLine("1", "A B C", ["10:00 10:10 11:00"]),
    createLine("2", "B C", ["10:15 10:30"])
  ];
  const journeys = planOnNetwork({ lines }, { from: "A", to: "C" });
  assert.deepEqual(journeys.slice(0, 2).map(describeLegs), [
    ["1 A 10:00 B 10:10", "2 B 10:15 C 10:30"],
    ["1 A 10:00 C 11:00"]
  ]);
});

test("a journey between positions starts and ends with a walk", () => {
  const query = { from: { lat: 31.992, lon: 35 }, to: { lat: 32.098, lon: 35 } };
  assert.deepEqual(planFirstJourney({ lines: [FREQUENT_LINE] }, query), [
    "walk position 10:05 A 10:20",
    "1 A 10:20 B 10:29",
    "walk B 10:29 position 10:32"
  ]);
});

test("a position more than 3 km from every stop has no journey", () => {
  const query = { from: { lat: 31.97, lon: 35 }, to: "B" };
  assert.deepEqual(planOnNetwork({ lines: [FREQUENT_LINE] }, query), []);
});

test("a nearby destination is reached on foot instead of by a slower ride", () => {
  const lines = [createLine("1", "B C B2", ["10:00 10:20 10:40"])];
  const journeys = planOnNetwork({ lines }, { from: "B", to: "B2" });
  assert.deepEqual(journeys.map(describeLegs), [["walk B 10:00 B2 10:03"]]);
});

test("the same origin and destination have no journey", () => {
  assert.deepEqual(planOnNetwork({ lines: [FREQUENT_LINE] }, { from: "A", to: "A" }), []);
});

test("a Saturday with no service offers Sunday's first trip", () => {
  const network = { lines: [FREQUENT_LINE], calendars: [SUNDAY_TO_FRIDAY] };
  const journeys = planOnNetwork(network, { from: "A", to: "B", time: "2027-01-09T08:00+02:00" });
  assert.deepEqual(getFirstDeparture(journeys), new Date("2027-01-10T09:50+02:00"));
});

test("a calendar exception removes that date's service", () => {
  const calendarDates = [{ serviceId: "daily", date: "2027-01-10", isAdded: 0 }];
  const journeys = planOnNetwork({ lines: [FREQUENT_LINE], calendarDates }, { from: "A", to: "B" });
  assert.deepEqual(getFirstDeparture(journeys), new Date("2027-01-11T09:50+02:00"));
});

test("Friday's trip at 25:00 runs at 01:00 on Saturday", () => {
  const network = {
    lines: [createLine("1", "A B", ["25:00 25:20"])],
    calendars: [SUNDAY_TO_FRIDAY]
  };
  const journeys = planOnNetwork(network, { from: "A", to: "B", time: "2027-01-09T00:30+02:00" });
  assert.deepEqual(getFirstDeparture(journeys), new Date("2027-01-09T01:00+02:00"));
});

for (const [dayLength, time, expectedDeparture] of [
  ["23-hour", "2027-03-26T00:00+02:00", "2027-03-26T09:50+03:00"],
  ["25-hour", "2026-10-25T00:00+03:00", "2026-10-25T09:50+02:00"]
]) {
  test(`a 09:50 trip leaves at 09:50 local time on the ${dayLength} day`, () => {
    const journeys = planOnNetwork({ lines: [FREQUENT_LINE] }, { from: "A", to: "B", time });
    assert.deepEqual(getFirstDeparture(journeys), new Date(expectedDeparture));
  });
}
