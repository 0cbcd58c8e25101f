import assert from "node:assert/strict";
import { test } from "node:test";

import { calculateBestPrice } from "../best-price.js";
import { INITIAL_PRICING } from "../initial-pricing.js";
import { findCoveringPass, summarizeSpending } from "../spending.js";
import { buildHistory, buildRide, getTimeAtMinute } from "./ride-fixtures.js";

const MINUTES_PER_DAY = 24 * 60;
const rides = buildHistory([-MINUTES_PER_DAY, 0, 120, 240].map((minute) => buildRide(minute)));

function findPass(periodRides, ride) {
  return findCoveringPass(calculateBestPrice(periodRides, INITIAL_PRICING), ride, INITIAL_PRICING);
}

function summarizeWithWaiver(waiver) {
  return summarizeSpending(rides, getTimeAtMinute(300), INITIAL_PRICING, [waiver]);
}

test("today's total stops at the day pass", () => {
  assert.deepEqual(summarizeSpending(rides, getTimeAtMinute(300), INITIAL_PRICING), {
    todayAgorot: 1750,
    todayRideCount: 3,
    periodAgorot: 2550,
    savingAgorot: 650,
    closesOn: "2027-01-25"
  });
});

test("totals restart at midnight after the 25th in Israel", () => {
  const spending = summarizeSpending(rides, Date.parse("2027-01-25T22:00:00Z"), INITIAL_PRICING);
  assert.equal(spending.periodAgorot, 0);
  assert.equal(spending.closesOn, "2027-02-25");
});

test("a waiver is taken off the period's total", () => {
  assert.equal(summarizeWithWaiver({ start: "2026-12-26", waivedAgorot: 300 }).periodAgorot, 2250);
});

test("a waiver of another period is ignored", () => {
  assert.equal(summarizeWithWaiver({ start: "2026-11-26", waivedAgorot: 300 }).periodAgorot, 2550);
});

test("a waiver above the bill leaves both totals at zero", () => {
  const spending = summarizeWithWaiver({ start: "2026-12-26", waivedAgorot: 9000 });
  assert.deepEqual([spending.todayAgorot, spending.periodAgorot], [0, 0]);
});

test("a day pass covers only the rides of its day", () => {
  assert.equal(findPass(rides, rides.at(-1)).days, 1);
  assert.equal(findPass(rides, rides[0]), undefined);
});

test("a pass dearer than paying per ride covers nothing", () => {
  assert.equal(findPass([rides[0]], rides[0]), undefined);
});
