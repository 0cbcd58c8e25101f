import assert from "node:assert/strict";
import test from "node:test";

import { calculateBestPrice } from "../best-price.js";
import { INITIAL_PRICING, INITIAL_TARIFF } from "../initial-pricing.js";
import { buildPricing, buildRides, getJanuaryTimestamp } from "./best-price-fixtures.js";

const BUS_SCOPE = { maxKm: 15, railMaxKm: 0 };

function buildBoarding(dayOfMonth, time, overrides) {
  return { timestamp: getJanuaryTimestamp(dayOfMonth, time), ...overrides };
}

/** Returns three separate 8 km bus rides on each day from `firstDay` to `lastDay`. */
function buildBusyDays(firstDay, lastDay = firstDay) {
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
  return days.flatMap((day) => ["07:00", "12:00", "17:00"].map((time) => buildBoarding(day, time)));
}

function buildGrants(profile, dayOfMonth) {
  return [{ profile, validFrom: getJanuaryTimestamp(dayOfMonth, "00:00"), validUntil: null }];
}

function priceBoardings(boardings, { pricing = INITIAL_PRICING, discountGrants } = {}) {
  return calculateBestPrice(buildRides(boardings, { pricing, discountGrants }), pricing);
}

function listPasses({ bestPass }) {
  return bestPass.passes.map(({ id, startsOn, agorot }) => `${id} ${startsOn} ${agorot}`);
}

test("a period without rides costs nothing and has no pass", () => {
  assert.deepEqual(priceBoardings([]), { payPerRideAgorot: 0, optimalAgorot: 0, bestPass: null });
});

test("a single ride is paid per ride, and the pass alternative is one that covers it", () => {
  const price = priceBoardings([buildBoarding(4, "08:00", { distanceKm: 60 })]);
  assert.equal(price.optimalAgorot, 1900);
  assert.deepEqual(listPasses(price), ["day-75 2027-01-04 3750"]);
});

test("a busy day keeps its day pass in a quiet month", () => {
  const pass = { id: "day-15", scope: BUS_SCOPE, days: 1, discountPercent: 0, agorot: 1750 };
  assert.deepEqual(priceBoardings([...buildBusyDays(4), buildBoarding(20, "08:00")]), {
    payPerRideAgorot: 3200,
    optimalAgorot: 2550,
    bestPass: { agorot: 2550, passes: [{ ...pass, startsOn: "2027-01-04" }], uncoveredAgorot: 800 }
  });
});

test("a daily rider pays for the monthly pass", () => {
  const price = priceBoardings(buildBusyDays(1, 25));
  assert.equal(price.optimalAgorot, 31500);
  assert.deepEqual(listPasses(price), ["month-225 2026-12-26 31500"]);
});

test("a day pass with rail is combined with a monthly bus pass", () => {
  const train = { mode: "rail", distanceKm: 100 };
  const trains = ["08:00", "18:00"].map((time) => buildBoarding(25, time, train));
  assert.deepEqual(listPasses(priceBoardings([...buildBusyDays(1, 24), ...trains])), [
    "month-225 2026-12-26 31500",
    "day-120-rail 2027-01-25 4700"
  ]);
});

test("a senior approved on the 25th still pays for the month's earlier rides", () => {
  const price = priceBoardings(buildBusyDays(1, 25), { discountGrants: buildGrants("senior", 25) });
  assert.equal(price.optimalAgorot, 31500);
});

test("a bus ride under a bus pass makes no train free", () => {
  const longBus = buildBoarding(25, "08:00", { distanceKm: 200 });
  const transferToTrain = buildBoarding(25, "09:00", { mode: "rail", distanceKm: 100 });
  const price = priceBoardings([...buildBusyDays(1, 24), longBus, transferToTrain]);
  assert.equal(price.optimalAgorot, 31500 + 3050);
});

test("a discounted pass covers only the days after the approval", () => {
  const price = priceBoardings(buildBusyDays(4, 5), { discountGrants: buildGrants("student", 5) });
  assert.deepEqual(listPasses(price), ["day-15 2027-01-04 1750", "day-15 2027-01-05 1172"]);
});

test("a transfer after midnight belongs to the day pass of its first boarding", () => {
  const chain = [buildBoarding(4, "23:30"), buildBoarding(5, "00:20")];
  assert.equal(priceBoardings([...buildBusyDays(4), ...chain]).optimalAgorot, 1750);
});

test("a transfer keeps the credit that its chain paid in the previous period", () => {
  const chain = [buildBoarding(25, "23:30"), buildBoarding(26, "00:20", { distanceKm: 30 })];
  const newPeriodRides = buildRides([...chain, ...buildBusyDays(28)]).slice(1);
  assert.equal(calculateBestPrice(newPeriodRides, INITIAL_PRICING).optimalAgorot, 650 + 1750);
});

test("cancelled rides cost nothing", () => {
  const cancelledBoardings = buildBusyDays(4).map((ride) => ({ ...ride, isCancelled: true }));
  assert.equal(priceBoardings(cancelledBoardings).optimalAgorot, 0);
});

test("a weekly pass starts on the day that saves the most", () => {
  const passes = [{ id: "week", scope: BUS_SCOPE, days: 7, agorot: 6000 }];
  const boardings = [buildBoarding(1, "08:00"), ...buildBusyDays(3, 9)];
  const price = priceBoardings(boardings, { pricing: buildPricing({ passes }) });
  assert.deepEqual(listPasses(price), ["week 2027-01-03 6000"]);
});

const repricedPasses = INITIAL_TARIFF.passes.map((pass) => ({
  ...pass,
  agorot: pass.agorot + 100
}));
const changedPricing = buildPricing({}, { startsOn: "2027-01-05", passes: repricedPasses });

test("a day pass has the price of the tariff in force on its day", () => {
  const price = priceBoardings(buildBusyDays(4, 5), { pricing: changedPricing });
  assert.deepEqual(listPasses(price), ["day-15 2027-01-04 1750", "day-15 2027-01-05 1850"]);
});

test("a monthly pass has the price of the tariff in force when the period opened", () => {
  assert.equal(
    priceBoardings(buildBusyDays(6, 25), { pricing: changedPricing }).optimalAgorot,
    31500
  );
});
