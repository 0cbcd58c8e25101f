import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";

import { createCompletedRide, createPeriod } from "../../../../../test/mobile/trip-fixtures.js";
import { mergeLocalRides } from "../merge-local-rides";

const MORNING_RIDE = createCompletedRide("morning", "2027-01-25T06:00:00Z");
const NOON_RIDE = createCompletedRide("noon", "2027-01-25T10:00:00Z");
const EVENING_RIDE = createCompletedRide("evening", "2027-01-25T16:00:00Z");
const PERIOD = createPeriod([NOON_RIDE, MORNING_RIDE]);

function mergeRide(
  localRide,
  { periods = [PERIOD], isStale = false, now = "2027-01-25T20:00:00Z" } = {}
) {
  const localRides = [localRide];
  return mergeLocalRides({
    periods,
    isStale,
    localRides,
    pricing: INITIAL_PRICING,
    now: Date.parse(now)
  });
}

test("a pending ride joins its period, newest first", () => {
  const [{ rides }] = mergeRide({ ...EVENING_RIDE, syncState: "pending" });
  expect(rides.map(({ id }) => id)).toEqual(["evening", "noon", "morning"]);
});

test("a pending ride counts towards the total, up to the day pass", () => {
  const [period] = mergeRide({ ...EVENING_RIDE, syncState: "pending" });
  expect(period.optimalAgorot).toBe(1750);
});

test("a refused ride is listed but not counted", () => {
  const [period] = mergeRide({ ...EVENING_RIDE, syncState: "refused" });
  expect([period.rides.length, period.optimalAgorot]).toEqual([3, 1600]);
});

test("a pending cancellation replaces the server's copy", () => {
  const [period] = mergeRide({ ...NOON_RIDE, state: "cancelled", syncState: "pending" });
  expect(period.rides.map(({ state }) => state)).toEqual(["cancelled", "completed"]);
});

test("a synced ride does not replace the server's copy", () => {
  expect(mergeRide({ ...NOON_RIDE, state: "disputed", syncState: "synced" })).toEqual([PERIOD]);
});

test("a synced ride replaces its copy in a stale list", () => {
  const cancelledRide = { ...NOON_RIDE, state: "cancelled", syncState: "synced" };
  const [period] = mergeRide(cancelledRide, { isStale: true });
  expect([period.rides[0].state, period.optimalAgorot]).toEqual(["cancelled", 800]);
});

test("a synced ride that the cached list lacks is added", () => {
  const [{ rides }] = mergeRide({ ...EVENING_RIDE, syncState: "synced" });
  expect(rides).toHaveLength(3);
});

test("the first ride of a period opens that period above the others", () => {
  const now = "2027-01-25T22:20:00Z";
  const [period] = mergeRide(createCompletedRide("night", now, { syncState: "pending" }), { now });
  expect(period).toMatchObject({ id: null, start: "2027-01-26", optimalAgorot: 800 });
});

test("an earlier period that the server has not listed has no total", () => {
  const options = { periods: [], now: "2027-01-26T08:00:00Z" };
  const [period] = mergeRide({ ...EVENING_RIDE, syncState: "synced" }, options);
  expect(period.optimalAgorot).toBeNull();
});
