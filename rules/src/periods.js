import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { setDate } from "date-fns/setDate";

import { addDaysToDate, getIsraelDate, getIsraelTimestamp } from "./time.js";

const CLOSING_DAY_OF_MONTH = 25;

const formatDate = (localDate) => formatISO(localDate, { representation: "date" });

/** Returns the inclusive `start` (a 26th) and `end` (a 25th) of the period containing `date`. */
export function getPeriodDates(date) {
  const localDate = parseISO(date);
  const monthOffset = localDate.getDate() > CLOSING_DAY_OF_MONTH ? 1 : 0;
  const end = addMonths(setDate(localDate, CLOSING_DAY_OF_MONTH), monthOffset);
  const start = setDate(addMonths(end, -1), CLOSING_DAY_OF_MONTH + 1);
  return { start: formatDate(start), end: formatDate(end) };
}

/** Returns the { start, end } dates of the period containing `timestamp`. */
export function getPeriodAt(timestamp, utcOffsets) {
  return getPeriodDates(getIsraelDate(timestamp, utcOffsets));
}

export function getPeriodOpenTimestamp({ start }, utcOffsets) {
  return getIsraelTimestamp(start, "00:00", utcOffsets);
}

/** Returns the timestamp at which a period closes: the midnight after its `end` date. */
export function getPeriodCloseTimestamp({ end }, utcOffsets) {
  return getIsraelTimestamp(addDaysToDate(end, 1), "00:00", utcOffsets);
}
