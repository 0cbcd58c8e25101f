import { LRUCache } from "lru-cache";

import { createLegs } from "./journey-legs.js";
import { searchJourneys } from "./journey-search.js";
import { applyPredictions } from "./live-schedule.js";
import { BACKWARD, FORWARD } from "./raptor.js";
import { restrictSchedule } from "./reachability.js";
import { buildSchedule, convertToScheduleTime, getBaseTimestamp } from "./schedule.js";
import { loadTimetable } from "./timetable.js";
import { getWalkSeconds } from "./walking.js";

const MAX_CACHED_SCHEDULES = 3;

/**
 * Loads `networkFile` and returns `planJourneys({ from, to, timestamp, isArriveBy, predictions })`,
 * which gives an array of { legs }. `from` and `to` are { lat, lon, isStop }, and any other field of
 * theirs is passed through to the first and last walk. With the optional `corridors`, only
 * the lines that `restrictSchedule` keeps are searched.
 */
export function createPlanner(networkFile) {
  const timetable = loadTimetable(networkFile);
  const schedules = new LRUCache({
    max: MAX_CACHED_SCHEDULES,
    memoMethod: (baseTimestamp) => buildSchedule(timetable, baseTimestamp)
  });

  return function planJourneys({ from, to, timestamp, isArriveBy, predictions, corridors }) {
    if (getWalkSeconds(from, to) === 0) return [];
    let schedule = applyPredictions(schedules.memo(getBaseTimestamp(timestamp)), predictions);
    if (corridors) schedule = restrictSchedule(schedule, corridors);
    const time = convertToScheduleTime(schedule, timestamp);
    const query = isArriveBy
      ? { from, to, direction: BACKWARD, time: Math.floor(time) }
      : { from, to, direction: FORWARD, time: Math.ceil(time) };
    return searchJourneys(schedule, query).map((journey) => ({
      legs: createLegs(schedule, journey, query)
    }));
  };
}
