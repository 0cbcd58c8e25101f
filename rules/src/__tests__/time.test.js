import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { INITIAL_UTC_OFFSETS } from "../initial-pricing.js";
import { getPeriodAt, getPeriodCloseTimestamp, getPeriodDates } from "../periods.js";
import {
  addDaysToDate,
  getIsraelDate,
  getIsraelTime,
  getIsraelTimestamp,
  HOUR_MS
} from "../time.js";

test("local date and time agree with the time zone database", () => {
  const options = { timeZone: "Asia/Jerusalem", dateStyle: "short", timeStyle: "medium" };
  const formatter = new Intl.DateTimeFormat("sv-SE", options);
  const timestamps = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2037, 0) });
  const property = fc.property(timestamps, (timestamp) => {
    const date = getIsraelDate(timestamp, INITIAL_UTC_OFFSETS);
    const time = getIsraelTime(timestamp, INITIAL_UTC_OFFSETS);
    assert.equal(`${date} ${time}`, formatter.format(timestamp));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

for (const [date, expectedHours] of [
  ["2026-10-25", 25],
  ["2027-03-26", 23],
  ["2027-01-25", 24]
]) {
  test(`${date} lasts ${expectedHours} hours`, () => {
    const start = getIsraelTimestamp(date, "00:00", INITIAL_UTC_OFFSETS);
    const end = getIsraelTimestamp(addDaysToDate(date, 1), "00:00", INITIAL_UTC_OFFSETS);
    assert.equal((end - start) / HOUR_MS, expectedHours);
  });
}

for (const [date, start, end] of [
  ["2027-01-25", "2026-12-26", "2027-01-25"],
  ["2027-01-26", "2027-01-26", "2027-02-25"],
  ["2027-01-31", "2027-01-26", "2027-02-25"],
  ["2028-02-29", "2028-02-26", "2028-03-25"],
  ["2027-12-31", "2027-12-26", "2028-01-25"]
]) {
  test(`${date} is in the period from ${start} to ${end}`, () => {
    assert.deepEqual(getPeriodDates(date), { start, end });
  });
}

test("22:20 UTC on the 25th is in the next period", () => {
  const period = getPeriodAt(Date.parse("2027-01-25T22:20Z"), INITIAL_UTC_OFFSETS);
  assert.equal(period.start, "2027-01-26");
});

test("a period closes at the Israeli midnight after the 25th", () => {
  const closesAt = getPeriodCloseTimestamp({ end: "2027-06-25" }, INITIAL_UTC_OFFSETS);
  assert.equal(closesAt, Date.parse("2027-06-25T21:00Z"));
});
