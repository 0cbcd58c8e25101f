import { INITIAL_UTC_OFFSETS } from "@kavli/rules/initial-pricing";
import { getIsraelTimestamp, SECOND_MS } from "@kavli/rules/time";
import * as z from "zod";

function parseIsraelTime(text) {
  const [date, time = "00:00"] = text.split("T");
  const [hours, minutes, seconds = 0] = time.split(":");
  const minuteStart = getIsraelTimestamp(date, `${hours}:${minutes}`, INITIAL_UTC_OFFSETS);
  return minuteStart + Math.round(seconds * SECOND_MS);
}

/** Parses ISO 8601 into a timestamp. A value without a UTC offset is local time in Israel. */
export const timestampSchema = z.union(
  [
    z.iso.datetime({ offset: true }).transform(Date.parse),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }).transform(Date.parse),
    z.iso.datetime({ local: true }).transform(parseIsraelTime),
    z.iso.date().transform(parseIsraelTime)
  ],
  "Expected an ISO 8601 time, such as 2027-01-25T23:50:00+02:00"
);
