import { getIsraelDate, getIsraelTime } from "@kavli/rules/time";

/** Formats `timestamp` as "YYYY-MM-DD HH:mm:ss" in Israel's time zone. Null gives "". */
export function formatTimestamp(context, timestamp) {
  if (timestamp === null) return "";
  const { utcOffsets } = context.getPricing();
  return `${getIsraelDate(timestamp, utcOffsets)} ${getIsraelTime(timestamp, utcOffsets)}`;
}
