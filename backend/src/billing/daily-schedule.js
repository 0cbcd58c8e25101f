import { addDaysToDate, getIsraelDate, getIsraelTimestamp } from "@kavli/rules/time";

const DAILY_RUN_TIME = "23:59";

export function getDailyRunTimestamp(date, utcOffsets) {
  return getIsraelTimestamp(date, DAILY_RUN_TIME, utcOffsets);
}

/** Returns the date of the latest daily run that is due at or before `timestamp`. */
export function getLatestDailyRunDate(timestamp, utcOffsets) {
  const date = getIsraelDate(timestamp, utcOffsets);
  return timestamp >= getDailyRunTimestamp(date, utcOffsets) ? date : addDaysToDate(date, -1);
}

/** Returns the timestamp of the first daily run after `timestamp`. */
export function getNextDailyRunTimestamp(timestamp, utcOffsets) {
  const date = addDaysToDate(getLatestDailyRunDate(timestamp, utcOffsets), 1);
  return getDailyRunTimestamp(date, utcOffsets);
}
