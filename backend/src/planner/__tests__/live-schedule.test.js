import assert from "node:assert/strict";
import { test } from "node:test";

import { createLine, describeLegs, planOnNetwork } from "./test-network.js";

const LINES = [
  createLine("1", "A B C", ["09:45 10:05 10:25", "10:15 10:35 10:55"]),
  createLine("2", "C D", ["10:30 10:50", "10:45 11:05"])
];

const parseSundayTime = (time) => Date.parse(`2027-01-10T${time}+02:00`);

/** Returns a prediction for the 09:45 trip of line 1 at stop B. */
function createPrediction(expectedTime, overrides) {
  return {
    stopCode: "B",
    order: 2,
    lineId: "1",
    serviceDate: "2027-01-10",
    originDepartureAt: parseSundayTime("09:45"),
    expectedAt: parseSundayTime(expectedTime),
    isCancelled: false,
    ...overrides
  };
}

function planFirstJourney(predictions, query, lines = LINES) {
  return planOnNetwork({ lines }, { from: "B", to: "C", predictions, ...query })[0];
}

test("a delay moves the departure and the later stops", () => {
  assert.deepEqual(describeLegs(planFirstJourney([createPrediction("10:08")])), [
    "1 B 10:08 C 10:28"
  ]);
});

test("only the leg with a prediction at its boarding stop is real-time", () => {
  const { legs } = planFirstJourney([createPrediction("10:05")], { to: "D" });
  assert.deepEqual(
    legs.map((leg) => leg.isRealtime),
    [true, false]
  );
});

test("a connection that the delay would miss is replaced by the next one", () => {
  const journey = planFirstJourney([createPrediction("10:12")], { to: "D" });
  assert.deepEqual(describeLegs(journey), ["1 B 10:12 C 10:32", "2 C 10:45 D 11:05"]);
});

test("a late vehicle can be boarded after its timetable departure", () => {
  const journey = planFirstJourney([createPrediction("10:12")], { time: "2027-01-10T10:10+02:00" });
  assert.deepEqual(describeLegs(journey), ["1 B 10:12 C 10:32"]);
});

test("a delay further along the line does not delay a stop that the vehicle has passed", () => {
  const prediction = createPrediction("10:40", { stopCode: "C", order: 3 });
  const journey = planFirstJourney([prediction], { time: "2027-01-10T10:10+02:00" });
  assert.deepEqual(describeLegs(journey), ["1 B 10:35 C 10:55"]);
});

test("a trip that is delayed behind the next trip is overtaken by it", () => {
  assert.deepEqual(describeLegs(planFirstJourney([createPrediction("10:40")])), [
    "1 B 10:35 C 10:55"
  ]);
});

test("a cancelled trip is not offered", () => {
  const prediction = createPrediction("10:05", { expectedAt: null, isCancelled: true });
  assert.deepEqual(describeLegs(planFirstJourney([prediction])), ["1 B 10:35 C 10:55"]);
});

test("contradictory predictions never give an arrival before the departure", () => {
  const predictions = [
    createPrediction("10:30"),
    createPrediction("10:20", { stopCode: "C", order: 3 })
  ];
  assert.deepEqual(describeLegs(planFirstJourney(predictions)), ["1 B 10:30 C 10:30"]);
});

test("the order of a prediction selects the visit on a loop line", () => {
  const loopLine = createLine("1", "A B C B D", ["09:45 10:05 10:25 10:45 11:05"]);
  const journey = planFirstJourney([createPrediction("10:50", { order: 4 })], { to: "D" }, [
    loopLine
  ]);
  assert.deepEqual(describeLegs(journey), ["1 B 10:50 D 11:10"]);
});

for (const [description, overrides] of [
  ["an unknown line", { lineId: "99" }],
  ["another service date", { serviceDate: "2027-01-09" }],
  ["an unscheduled origin departure", { originDepartureAt: parseSundayTime("09:46") }],
  ["a stop that is not on the line", { stopCode: "D" }],
  ["a delay of more than three hours", { expectedAt: parseSundayTime("13:06") }]
]) {
  test(`a prediction with ${description} is ignored`, () => {
    const journey = planFirstJourney([createPrediction("10:08", overrides)]);
    assert.deepEqual(describeLegs(journey), ["1 B 10:05 C 10:25"]);
  });
}
