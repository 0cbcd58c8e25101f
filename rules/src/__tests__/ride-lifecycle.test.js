import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { applyAutoClose, deriveRide, isRideActive } from "../ride-lifecycle.js";
import { buildEvent, FARE_CONTEXT, getTimeAtMinute } from "./ride-fixtures.js";

const deriveAfterStart = (...events) =>
  deriveRide([buildEvent("start", 0), ...events], FARE_CONTEXT);

test("a ticket is valid until 60 minutes after the expected arrival", () => {
  const ride = deriveAfterStart();
  assert.equal(isRideActive(ride, getTimeAtMinute(80) - 1), true);
  assert.equal(isRideActive(ride, getTimeAtMinute(80)), false);
});

test("an auto-closed ride ends at the end of its validity", () => {
  const { state, endedAt } = applyAutoClose(deriveAfterStart(), getTimeAtMinute(500));
  assert.deepEqual([state, endedAt], ["completed", getTimeAtMinute(80)]);
});

for (const [name, events, expectedState] of [
  ["cancelling at exactly 2 minutes is free", [buildEvent("cancel", 2)], "cancelled"],
  ["cancelling after 2 minutes only ends the ride", [buildEvent("cancel", 2.01)], "completed"],
  [
    "a cancel dated before an inspection only ends the ride",
    [buildEvent("cancel", 1), buildEvent("inspect", 5)],
    "completed"
  ],
  [
    "a dispute does not reopen a cancelled ride",
    [buildEvent("cancel", 1), buildEvent("dispute", 99)],
    "cancelled"
  ],
  [
    "a rejected dispute leaves the ride completed",
    [buildEvent("dispute", 99), buildEvent("reject", 100)],
    "completed"
  ],
  [
    "the back office can void an inspected ride",
    [buildEvent("inspect", 5), buildEvent("void", 99)],
    "cancelled"
  ]
]) {
  test(name, () => assert.equal(deriveAfterStart(...events).state, expectedState));
}

const LONG_TRIP = { toStopId: "C", distanceKm: 30 };

for (const [name, events, expectedAgorot] of [
  ["a change of destination sets the price", [buildEvent("change", 5, LONG_TRIP)], 1450],
  [
    "a change after the end is ignored",
    [buildEvent("end", 4), buildEvent("change", 5, LONG_TRIP)],
    800
  ],
  ["a change after auto-close is ignored", [buildEvent("change", 81, LONG_TRIP)], 800],
  [
    "a change cannot move the boarding",
    [buildEvent("change", 5, { ...LONG_TRIP, boardingCode: "999999" })],
    800
  ],
  [
    "a shorter trip after an inspection pays the inspected trip",
    [buildEvent("inspect", 5, LONG_TRIP), buildEvent("change", 6)],
    1450
  ],
  [
    "a correction lowers the price of an inspected ride",
    [buildEvent("inspect", 5, LONG_TRIP), buildEvent("correct", 99)],
    800
  ],
  ["a correction never raises the price", [buildEvent("correct", 99, LONG_TRIP)], 800]
]) {
  test(name, () => assert.equal(deriveAfterStart(...events).priceAgorot, expectedAgorot));
}

test("events without a start give no ride", () => {
  assert.equal(deriveRide([buildEvent("end", 5)], FARE_CONTEXT), null);
});

test("the order in which events arrive changes nothing", () => {
  const types = fc.constantFrom("change", "end", "cancel", "inspect");
  const values = fc.uniqueArray(fc.tuple(types, fc.nat(4), fc.nat(300)), {
    selector: ([type, minute]) => `${type}-${minute}`
  });
  const property = fc.property(values, (tuples) => {
    const events = tuples.map(([type, minute, distanceKm]) =>
      buildEvent(type, minute, { distanceKm })
    );
    const reversedEvents = [...events.toReversed(), buildEvent("start", 0)];
    assert.deepEqual(deriveRide(reversedEvents, FARE_CONTEXT), deriveAfterStart(...events));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
