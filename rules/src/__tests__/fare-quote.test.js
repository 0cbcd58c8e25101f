import assert from "node:assert/strict";
import { test } from "node:test";

import { calculateBillIncrease, quoteDestinationChange, quoteNewRide } from "../fare-quote.js";
import {
  buildHistory,
  buildRide,
  buildTrip,
  FARE_CONTEXT,
  getTimeAtMinute
} from "./ride-fixtures.js";

function buildQuoteInput(rideMinutes, minute, distanceKm) {
  const rides = buildHistory(rideMinutes.map((rideMinute) => buildRide(rideMinute)));
  return {
    rides,
    fareContext: FARE_CONTEXT,
    trip: buildTrip({ distanceKm }),
    now: getTimeAtMinute(minute)
  };
}

test("a quote includes the transfer credit", () => {
  const { fareAgorot, transferCreditAgorot } = quoteNewRide(buildQuoteInput([0], 60, 30));
  assert.deepEqual([fareAgorot, transferCreditAgorot], [650, 800]);
});

test("a change of destination takes no credit from the ride itself", () => {
  const input = buildQuoteInput([0], 5, 30);
  assert.equal(quoteDestinationChange({ ...input, ride: input.rides[0] }).fareAgorot, 1450);
});

for (const [rideMinutes, expectedAgorot] of [
  [[0], 800],
  [[0, 120], 150],
  [[0, 120, 240], 0]
]) {
  test(`short ride number ${rideMinutes.length + 1} of a day adds ${expectedAgorot} agorot`, () => {
    const input = buildQuoteInput(rideMinutes, 400, 8);
    const increase = calculateBillIncrease(input.rides, quoteNewRide(input), FARE_CONTEXT.pricing);
    assert.equal(increase.addedAgorot, expectedAgorot);
  });
}
