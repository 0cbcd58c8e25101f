/**
 * A timestamp is epoch milliseconds. A date is a "YYYY-MM-DD" string in Israel's calendar.
 * `utcOffsets` is an ascending array of { from: timestamp, minutes }, so that no function here
 * depends on `Intl` time zones, which Hermes lacks.
 */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function getUtcOffsetMs(timestamp, utcOffsets) {
  let index = utcOffsets.length - 1;
  while (index > 0 && utcOffsets[index].from > timestamp) index -= 1;
  return utcOffsets[index].minutes * MINUTE_MS;
}

/** Formats `timestamp` as ISO 8601 in UTC. Null stays null. */
export function formatIsoTimestamp(timestamp) {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}

/** Parses an ISO 8601 string into a timestamp. Null stays null. */
export function parseIsoTimestamp(text) {
  return text === null ? null : Date.parse(text);
}

const padTwoDigits = (number) => String(number).padStart(2, "0");

/** Returns the date that is `epochDay` days after 1970-01-01. */
export function formatEpochDay(epochDay) {
  const date = new Date(epochDay * DAY_MS);
  const month = padTwoDigits(date.getUTCMonth() + 1);
  return `${date.getUTCFullYear()}-${month}-${padTwoDigits(date.getUTCDate())}`;
}

/** Returns the date in Israel at `timestamp`, as a count of days since 1970-01-01. */
export function getIsraelEpochDay(timestamp, utcOffsets) {
  return Math.floor((timestamp + getUtcOffsetMs(timestamp, utcOffsets)) / DAY_MS);
}

/** Returns the date in Israel at `timestamp`. */
export function getIsraelDate(timestamp, utcOffsets) {
  return formatEpochDay(getIsraelEpochDay(timestamp, utcOffsets));
}

/** Returns the local time in Israel at `timestamp` as "HH:mm:ss". */
export function getIsraelTime(timestamp, utcOffsets) {
  return formatIsoTimestamp(timestamp + getUtcOffsetMs(timestamp, utcOffsets)).slice(11, 19);
}

/** Returns the timestamp of local `time` ("HH:mm") on `date` in Israel. */
export function getIsraelTimestamp(date, time, utcOffsets) {
  const localTimeAsUtc = Date.parse(`${date}T${time}:00Z`);
  const estimate = localTimeAsUtc - getUtcOffsetMs(localTimeAsUtc, utcOffsets);
  return localTimeAsUtc - getUtcOffsetMs(estimate, utcOffsets);
}

/** Returns the date `dayCount` days after `date`. `dayCount` may be negative. */
export function addDaysToDate(date, dayCount) {
  return formatEpochDay(Date.parse(date) / DAY_MS + dayCount);
}

/** Formats `date` as "DD.MM.YYYY", for messages and mails to riders. */
export function formatDisplayDate(date) {
  return date.split("-").reverse().join(".");
}
