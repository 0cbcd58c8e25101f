import assert from "node:assert/strict";
import test from "node:test";

import fc from "fast-check";

import { calculateBestPrice } from "../best-price.js";
import { calculateCostWithPasses, findLowestPassCost } from "./best-price-brute-force.js";
import { buildPricing, buildRides, getJanuaryTimestamp } from "./best-price-fixtures.js";

const SEED = 20270125;

const passesArbitrary = fc
  .array(
    fc.record({
      days: fc.constantFrom(1, 1, 2, 3, 3, 7, 30, 31),
      agorot: fc.integer({ min: 300, max: 3500 }),
      scope: fc.record({
        maxKm: fc.constantFrom(0, 15, 40, null),
        railMaxKm: fc.constantFrom(0, 15, 40, null)
      })
    }),
    { minLength: 1, maxLength: 5 }
  )
  .map((passes) => passes.map((pass, index) => ({ id: `pass-${index}`, ...pass })));

/** Generates { rides, pricing }, with a tariff change and a discount approval among the rides. */
function createPeriodArbitrary({ dayCount, maxRideCount }) {
  const timestampArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: dayCount }),
      fc.constantFrom("00:20", "08:00", "09:30", "10:15", "17:00", "23:30")
    )
    .map(([dayOfMonth, time]) => getJanuaryTimestamp(dayOfMonth, time));
  const boardingArbitrary = fc.record({
    timestamp: timestampArbitrary,
    mode: fc.constantFrom("bus", "rail"),
    distanceKm: fc.constantFrom(8, 15, 30, 100),
    isCancelled: fc.nat(9).map((value) => value === 9)
  });
  return fc
    .record({
      boardings: fc.array(boardingArbitrary, {
        minLength: 2,
        maxLength: maxRideCount,
        size: "max"
      }),
      passes: passesArbitrary,
      laterPasses: fc.option(passesArbitrary, { freq: 2 }),
      profile: fc.constantFrom("regular", "student", "senior"),
      validFrom: timestampArbitrary
    })
    .map(({ boardings, passes, laterPasses, profile, validFrom }) => {
      const laterTariff = { startsOn: "2027-01-03", passes: laterPasses ?? passes };
      const pricing = buildPricing({ passes }, laterTariff);
      const discountGrants = [{ profile, validFrom, validUntil: null }];
      return { pricing, rides: buildRides(boardings, { pricing, discountGrants }) };
    });
}

test("the best price equals that of an exhaustive search", () => {
  const periodArbitrary = createPeriodArbitrary({ dayCount: 6, maxRideCount: 6 });
  const property = fc.property(periodArbitrary, ({ rides, pricing }) => {
    const { optimalAgorot, bestPass } = calculateBestPrice(rides, pricing);
    const expectedPassAgorot = findLowestPassCost(rides, pricing.tariffs);
    assert.equal(bestPass?.agorot ?? Infinity, expectedPassAgorot);
    assert.equal(optimalAgorot, Math.min(expectedPassAgorot, calculateCostWithPasses(rides, [])));
  });
  fc.assert(property, { seed: SEED, numRuns: 400 });
});

test("the listed passes cost what the best price reports, over a full period", () => {
  const periodArbitrary = createPeriodArbitrary({ dayCount: 25, maxRideCount: 60 });
  const property = fc.property(periodArbitrary, ({ rides, pricing }) => {
    const { bestPass } = calculateBestPrice(rides, pricing);
    fc.pre(bestPass !== null);
    assert.equal(bestPass.agorot, calculateCostWithPasses(rides, bestPass.passes));
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
