import { TZDate } from "@date-fns/tz";
import { HOUR_MS } from "@kavli/rules/time";

const TIME_ZONE = "Asia/Jerusalem";

/**
 * Returns the timestamp that the GTFS times of `date` count from: noon in Israel minus 12 hours.
 * It differs from midnight on the two dates a year when the UTC offset changes.
 */
function getServiceDayStart(date) {
  const [year, month, day] = date.split("-").map(Number);
  return new TZDate(year, month - 1, day, 12, TIME_ZONE).getTime() - 12 * HOUR_MS;
}

/** Returns { date, startTimestamp, serviceIds }, with the set of services that run on `date`. */
export function readServiceDay(networkFile, date) {
  const rows = networkFile.all(
    `SELECT serviceId FROM calendars
     WHERE @date BETWEEN startDate AND endDate AND weekdayMask & @weekdayBit
     UNION SELECT serviceId FROM calendar_dates WHERE date = @date AND isAdded
     EXCEPT SELECT serviceId FROM calendar_dates WHERE date = @date AND NOT isAdded`,
    { date, weekdayBit: 1 << new Date(date).getUTCDay() }
  );
  const serviceIds = new Set(rows.map((row) => row.serviceId));
  return { date, startTimestamp: getServiceDayStart(date), serviceIds };
}
