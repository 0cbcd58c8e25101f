import assert from "node:assert/strict";
import { test } from "node:test";

import { getDistanceKm } from "../distance.js";
import { calculateFare, getFareTerms, priceTrip } from "../fares.js";
import { INITIAL_PRICING, INITIAL_TARIFF, INITIAL_UTC_OFFSETS } from "../initial-pricing.js";
import { formatAgorot } from "../money.js";
import { getTariffAt, tariffSchema } from "../tariff.js";
import { getIsraelTimestamp } from "../time.js";
import { FARE_CONTEXT, START_TIME } from "./ride-fixtures.js";

function getPriceAgorot(trip, discountGrants = []) {
  return priceTrip(trip, getFareTerms({ ...FARE_CONTEXT, discountGrants }, START_TIME)).priceAgorot;
}

for (const [mode, distanceKm, expectedAgorot] of [
  ["bus", 8, 800],
  ["bus", 15, 800],
  ["bus", 15.001, 1450],
  ["brt", 20, 1450],
  ["bus", 120, 1900],
  ["bus", 225.001, 8732],
  ["lightrail", 10, 800],
  ["rail", 10, 1150],
  ["rail", 80, 3050],
  ["rail", 230, 8732]
]) {
  test(`${distanceKm} km by ${mode} costs ${expectedAgorot} agorot`, () => {
    assert.equal(getPriceAgorot({ mode, distanceKm }), expectedAgorot);
  });
}

for (const [name, grant, expectedAgorot] of [
  ["a discount is rounded down to the agora", { validFrom: 0, validUntil: null }, 971],
  [
    "a discount approved after boarding does not apply",
    { validFrom: START_TIME + 1, validUntil: null },
    1450
  ],
  [
    "a discount withdrawn before boarding does not apply",
    { validFrom: 0, validUntil: START_TIME },
    1450
  ]
]) {
  test(name, () => {
    const grants = [{ profile: "student", ...grant }];
    assert.equal(getPriceAgorot({ mode: "bus", distanceKm: 30 }, grants), expectedAgorot);
  });
}

test("boardings at 01:30 and 03:30 on the night that clocks go forward are a transfer", () => {
  const getTimestamp = (time) => getIsraelTimestamp("2027-03-26", time, INITIAL_UTC_OFFSETS);
  const firstRide = {
    startedAt: getTimestamp("01:30"),
    fareAgorot: 800,
    transferCreditAgorot: null
  };
  const fare = calculateFare({ startedAt: getTimestamp("03:30"), priceAgorot: 800 }, firstRide);
  assert.deepEqual(fare, { fareAgorot: 0, transferCreditAgorot: 800 });
});

test("a tariff takes effect at the Israeli midnight of its start date", () => {
  const nextTariff = { ...INITIAL_TARIFF, startsOn: "2027-02-01" };
  const pricing = { ...INITIAL_PRICING, tariffs: [INITIAL_TARIFF, nextTariff] };
  const midnight = Date.parse("2027-01-31T22:00Z");
  assert.equal(getTariffAt(pricing, midnight - 1), INITIAL_TARIFF);
  assert.equal(getTariffAt(pricing, midnight), nextTariff);
});

test("the initial tariff passes the tariff schema", () => {
  assert.deepEqual(tariffSchema.parse(INITIAL_TARIFF), INITIAL_TARIFF);
});

test("a tariff that leaves long distances unpriced is invalid", () => {
  const result = tariffSchema.safeParse({ ...INITIAL_TARIFF, bands: [{ maxKm: 15, agorot: 800 }] });
  assert.match(result.error.message, /last band must be null/);
});

test("distance is measured on the WGS84 ellipsoid", () => {
  // One degree of latitude at the equator. A sphere gives 111.195 km.
  assert.equal(getDistanceKm({ lat: 0, lon: 35 }, { lat: 1, lon: 35 }), 110.574);
});

test("agorot are formatted with two decimals", () => {
  assert.deepEqual([800, 5, 0, -1450].map(formatAgorot), ["₪8.00", "₪0.05", "₪0.00", "−₪14.50"]);
});
