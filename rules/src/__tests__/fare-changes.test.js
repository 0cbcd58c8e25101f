import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { getConstantFareInterval } from "../fare-changes.js";
import { quoteNewRide } from "../fare-quote.js";
import { INITIAL_PRICING } from "../initial-pricing.js";
import { buildHistory, buildRide, buildTrip, getTimeAtMinute } from "./ride-fixtures.js";

test("the fare is constant within an interval, across transfers, discounts and tariffs", () => {
  const [tariff] = INITIAL_PRICING.tariffs;
  const nextTariff = { ...tariff, startsOn: "2027-01-11", bands: [{ maxKm: null, agorot: 5000 }] };
  const pricing = { ...INITIAL_PRICING, tariffs: [tariff, nextTariff] };
  const discountGrants = [
    { profile: "youth", validFrom: getTimeAtMinute(75), validUntil: getTimeAtMinute(400) }
  ];
  const rides = buildHistory([7, 200, 800].map((minute) => buildRide(minute)));
  const trip = buildTrip({ distanceKm: 30 });
  const getFareAt = (now) =>
    quoteNewRide({ rides, fareContext: { pricing, discountGrants }, trip, now }).fareAgorot;

  const timestamps = fc.integer({ min: getTimeAtMinute(0), max: getTimeAtMinute(1000) });
  const property = fc.property(timestamps, (now) => {
    const { start, end } = getConstantFareInterval({ rides, discountGrants }, now);
    assert.ok(start <= now && now < end);
    assert.equal(getFareAt(start), getFareAt(now));
    assert.equal(getFareAt(end - 1), getFareAt(now));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
