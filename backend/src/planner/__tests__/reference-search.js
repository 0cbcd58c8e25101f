/**
 * An exhaustive search to compare the planner with. It shares the planner's walking model and
 * limits, and none of its search, calendar or time zone code.
 */
import { DAY_MS, HOUR_MS, SECOND_MS } from "@kavli/rules/time";

import { MAX_RIDE_COUNT } from "../search/journey-search.js";
import { TRANSFER_MARGIN_SECONDS } from "../search/raptor.js";
import { HORIZON_SECONDS } from "../search/schedule.js";
import { getWalkMetres, getWalkSeconds, TRANSFER_RADIUS_METRES } from "../search/walking.js";

const HORIZON_MS = HORIZON_SECONDS * SECOND_MS;
const EXPANDED_DAYS = 7;

const hourFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Asia/Jerusalem",
  hour: "2-digit"
});

function isServiceRunning({ calendars, calendarDates }, serviceId, date) {
  const exception = calendarDates.find((row) => row.serviceId === serviceId && row.date === date);
  if (exception) return exception.isAdded === 1;
  const { weekdayMask, startDate, endDate } = calendars.find((row) => row.serviceId === serviceId);
  return (
    startDate <= date && date <= endDate && (weekdayMask >> new Date(date).getUTCDay()) % 2 === 1
  );
}

/** Returns each run of each trip in the days around `timestamp`, as an array of calls. */
export function expandTrips(network, timestamp) {
  const runs = [];
  for (let day = -EXPANDED_DAYS; day <= EXPANDED_DAYS; day += 1) {
    const date = new Date(timestamp + day * DAY_MS).toISOString().slice(0, 10);
    const utcOffsetHours = Number(hourFormat.format(new Date(`${date}T12:00Z`))) - 12;
    const dayStart = Date.parse(date) - utcOffsetHours * HOUR_MS;
    for (const line of network.lines) {
      for (const trip of line.trips) {
        if (!isServiceRunning(network, trip.serviceId, date)) continue;
        const calls = line.stopIndexes.map((stopIndex, position) => ({
          lineId: line.id,
          stop: network.stops[stopIndex],
          arrivalAt: dayStart + trip.arrivals[position] * SECOND_MS,
          departureAt: dayStart + trip.departures[position] * SECOND_MS,
          canBoard: !line.noPickup.includes(position),
          canAlight: !line.noDropOff.includes(position)
        }));
        runs.push(calls);
      }
    }
  }
  return runs;
}

/** Returns the earliest time at `toStop` after one walk from a stop in `timesByStop`. */
function getTimeAfterWalk(timesByStop, toStop) {
  const times = [...timesByStop]
    .filter(([stop]) => getWalkMetres(stop, toStop) <= TRANSFER_RADIUS_METRES)
    .map(([stop, time]) => time + getWalkSeconds(stop, toStop) * SECOND_MS);
  return Math.min(...times);
}

function findUnboundedArrival({ stops, runs, from, to }, departureAt) {
  const origin = new Map([[from, departureAt]]);
  const readyTimes = new Map(stops.map((stop) => [stop, getTimeAfterWalk(origin, stop)]));
  const arrivalTimes = new Map(stops.map((stop) => [stop, Infinity]));
  for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT; rideCount += 1) {
    for (const calls of runs) {
      let isOnBoard = false;
      for (const { stop, arrivalAt, departureAt, canBoard, canAlight } of calls) {
        if (isOnBoard && canAlight && arrivalAt < arrivalTimes.get(stop))
          arrivalTimes.set(stop, arrivalAt);
        if (canBoard && readyTimes.get(stop) <= departureAt) isOnBoard = true;
      }
    }
    for (const stop of stops) {
      const readyTime = getTimeAfterWalk(arrivalTimes, stop) + TRANSFER_MARGIN_SECONDS * SECOND_MS;
      readyTimes.set(stop, Math.min(readyTimes.get(stop), readyTime));
    }
  }
  return getTimeAfterWalk(arrivalTimes, to);
}

/** Returns the earliest arrival for `problem`, which is { stops, runs, from, to }, or undefined. */
export function findEarliestArrival(problem, departureAt) {
  const arrivalAt = findUnboundedArrival(problem, departureAt);
  return arrivalAt <= departureAt + HORIZON_MS ? arrivalAt : undefined;
}

/** Returns the latest departure that arrives by `arrivalAt`, found by bisection, or undefined. */
export function findLatestDeparture(problem, arrivalAt) {
  const isEarlyEnough = (leadSeconds) =>
    findUnboundedArrival(problem, arrivalAt - leadSeconds * SECOND_MS) <= arrivalAt;
  if (!isEarlyEnough(HORIZON_SECONDS)) return undefined;
  let low = 0;
  let high = HORIZON_SECONDS;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isEarlyEnough(middle)) high = middle;
    else low = middle + 1;
  }
  return arrivalAt - high * SECOND_MS;
}
