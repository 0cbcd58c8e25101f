/**
 * A schedule lays the trips of consecutive service days on one time axis, so that the search needs
 * no knowledge of calendars, midnight or UTC offsets. Its times are seconds after `baseTimestamp`.
 *
 * A trip group is { pattern, offsets, startTimes, timingIndexes, dayIndexes, livePositions }: trips
 * of one pattern, of which none overtakes another. They are therefore sorted at every stop.
 */
import { addDaysToDate, DAY_MS, formatIsoTimestamp, SECOND_MS } from "@kavli/rules/time";

import { readServiceDay } from "./service-days.js";

/** Indexes into an (arrival, departure) pair of `offsets`. */
export const ARRIVAL = 0;
export const DEPARTURE = 1;

// Longer than the longest break in service: a two-day holiday next to a Saturday.
const HORIZON_DAYS = 4;
export const HORIZON_SECONDS = (HORIZON_DAYS * DAY_MS) / SECOND_MS;

// All queries within one window of this many days share a schedule.
const WINDOW_DAYS = 4;
// Trips of earlier service dates may still be running when the horizon begins.
const LOOKBACK_DAYS = 2;

/** Returns the time of a trip of `group` at `position`. `event` is ARRIVAL or DEPARTURE. */
export function getStopTime(group, tripIndex, position, event) {
  const offsetIndex = group.timingIndexes[tripIndex] + 2 * position + event;
  return group.startTimes[tripIndex] + group.offsets[offsetIndex];
}

/** Converts `timestamp` to the time axis of `schedule`. The result may be fractional. */
export function convertToScheduleTime(schedule, timestamp) {
  return (timestamp - schedule.baseTimestamp) / SECOND_MS;
}

export function convertToTimestamp(schedule, time) {
  return schedule.baseTimestamp + time * SECOND_MS;
}

/** Returns the `baseTimestamp` of the schedule that serves a query at `timestamp`. */
export function getBaseTimestamp(timestamp) {
  return timestamp - (timestamp % (WINDOW_DAYS * DAY_MS));
}

function isOvertaking({ offsets, stopIndexes }, earlierTrip, laterTrip) {
  if (earlierTrip.timingIndex === laterTrip.timingIndex) return false;
  for (let index = 0; index < 2 * stopIndexes.length; index += 1) {
    const earlierTime = earlierTrip.startTime + offsets[earlierTrip.timingIndex + index];
    if (laterTrip.startTime + offsets[laterTrip.timingIndex + index] < earlierTime) return true;
  }
  return false;
}

/** Packs `trips`, an array of { startTime, timingIndex, dayIndex }, into a trip group. */
export function createTripGroup(pattern, trips, offsets = pattern.offsets, livePositions = []) {
  return {
    pattern,
    offsets,
    startTimes: new Int32Array(trips.map((trip) => trip.startTime)),
    timingIndexes: new Int32Array(trips.map((trip) => trip.timingIndex)),
    dayIndexes: new Uint8Array(trips.map((trip) => trip.dayIndex)),
    livePositions
  };
}

function buildTripGroups(pattern, serviceDays, baseTimestamp) {
  const trips = [];
  serviceDays.forEach(({ serviceIds, startTimestamp }, dayIndex) => {
    const dayStartTime = convertToScheduleTime({ baseTimestamp }, startTimestamp);
    for (const { serviceId, startSeconds, timingIndex } of pattern.trips) {
      if (!serviceIds.has(serviceId)) continue;
      trips.push({ startTime: dayStartTime + startSeconds, timingIndex, dayIndex });
    }
  });
  trips.sort((left, right) => left.startTime - right.startTime);

  const partitions = [];
  for (const trip of trips) {
    const partition = partitions.find((members) => !isOvertaking(pattern, members.at(-1), trip));
    if (partition) partition.push(trip);
    else partitions.push([trip]);
  }
  return partitions.map((members) => createTripGroup(pattern, members));
}

/** Returns the schedule for the window that begins at `baseTimestamp`, with both its horizons. */
export function buildSchedule(timetable, baseTimestamp) {
  const baseDate = formatIsoTimestamp(baseTimestamp).slice(0, 10);
  const serviceDays = [];
  for (let day = -HORIZON_DAYS - LOOKBACK_DAYS; day <= WINDOW_DAYS + HORIZON_DAYS; day += 1) {
    serviceDays.push(readServiceDay(timetable.networkFile, addDaysToDate(baseDate, day)));
  }
  return {
    timetable,
    baseTimestamp,
    serviceDates: serviceDays.map((serviceDay) => serviceDay.date),
    groupsByPatternId: timetable.patterns.map((pattern) =>
      buildTripGroups(pattern, serviceDays, baseTimestamp)
    )
  };
}
