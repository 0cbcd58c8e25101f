import {
  ARRIVAL,
  convertToScheduleTime,
  createTripGroup,
  DEPARTURE,
  getStopTime
} from "./schedule.js";

// A prediction further than this from the timetable is taken to be a fault of the feed.
const MAX_DELAY_SECONDS = 3 * 60 * 60;

/** Returns the position of the predicted stop on `pattern`. `order` tells a loop's visits apart. */
function findPosition({ stops }, pattern, { stopCode, order }) {
  const getOrderDistance = (position) => Math.abs(position + 1 - order);
  return [...pattern.stopIndexes.keys()]
    .filter((position) => stops[pattern.stopIndexes[position]].code === stopCode)
    .sort((left, right) => getOrderDistance(left) - getOrderDistance(right))[0];
}

/** Returns the { group, tripIndex, position } that `prediction` refers to, or null. */
function matchPrediction(schedule, prediction) {
  const { timetable, groupsByPatternId, serviceDates } = schedule;
  const startTime = convertToScheduleTime(schedule, prediction.originDepartureAt);
  for (const pattern of timetable.patternsByRouteId.get(prediction.lineId) ?? []) {
    const position = findPosition(timetable, pattern, prediction);
    if (position === undefined) continue;
    for (const group of groupsByPatternId[pattern.id]) {
      let tripIndex = group.startTimes.indexOf(startTime);
      for (; group.startTimes[tripIndex] === startTime; tripIndex += 1) {
        const serviceDate = serviceDates[group.dayIndexes[tripIndex]];
        if (serviceDate === prediction.serviceDate) return { group, tripIndex, position };
      }
    }
  }
  return null;
}

/** Returns a Map from trip group to a Map from trip index to { isCancelled, delaysByPosition }. */
function collectTripUpdates(schedule, predictions) {
  const updatesByGroup = new Map();
  for (const prediction of predictions) {
    const match = matchPrediction(schedule, prediction);
    if (!match) continue;
    const { group, tripIndex, position } = match;
    const expectedTime = Math.round(convertToScheduleTime(schedule, prediction.expectedAt));
    const delay = expectedTime - getStopTime(group, tripIndex, position, ARRIVAL);
    if (!prediction.isCancelled && Math.abs(delay) > MAX_DELAY_SECONDS) continue;

    const updates = updatesByGroup.get(group) ?? new Map();
    const update = updates.get(tripIndex) ?? { isCancelled: false, delaysByPosition: new Map() };
    if (prediction.isCancelled) update.isCancelled = true;
    else update.delaysByPosition.set(position, delay);
    updatesByGroup.set(group, updates.set(tripIndex, update));
  }
  return updatesByGroup;
}

/**
 * Returns a group of one delayed trip. A delay holds until the next predicted stop. Stops before the
 * first prediction are never delayed, because the vehicle may have passed them on time.
 */
function createDelayedGroup(group, tripIndex, delaysByPosition) {
  const { pattern } = group;
  const livePositions = [...delaysByPosition.keys()];
  const times = new Int32Array(2 * pattern.stopIndexes.length);
  let delay = Math.min(0, delaysByPosition.get(Math.min(...livePositions)));
  let time = -Infinity;
  for (const position of pattern.stopIndexes.keys()) {
    delay = delaysByPosition.get(position) ?? delay;
    for (const event of [ARRIVAL, DEPARTURE]) {
      time = Math.max(time, getStopTime(group, tripIndex, position, event) + delay);
      times[2 * position + event] = time;
    }
  }
  const trip = { startTime: 0, timingIndex: 0, dayIndex: group.dayIndexes[tripIndex] };
  return createTripGroup(pattern, [trip], times, livePositions);
}

/** Returns a copy of the typed array `values` without the ascending `indexes`. */
function removeIndexes(values, indexes) {
  const result = values.slice();
  for (const index of indexes.toReversed()) result.copyWithin(index, index + 1);
  return result.subarray(0, values.length - indexes.length);
}

/** Returns the groups that replace `group`. A delayed trip may overtake, so it gets its own. */
function applyTripUpdates(group, updates) {
  const tripIndexes = [...updates.keys()].sort((left, right) => left - right);
  const remainingGroup = {
    ...group,
    startTimes: removeIndexes(group.startTimes, tripIndexes),
    timingIndexes: removeIndexes(group.timingIndexes, tripIndexes),
    dayIndexes: removeIndexes(group.dayIndexes, tripIndexes)
  };
  const delayedGroups = [...updates]
    .filter(([, update]) => !update.isCancelled)
    .map(([tripIndex, update]) => createDelayedGroup(group, tripIndex, update.delaysByPosition));
  return [remainingGroup, ...delayedGroups];
}

/** Returns a copy of `schedule` with the delays and cancellations in `predictions` applied. */
export function applyPredictions(schedule, predictions) {
  const groupsByPatternId = [...schedule.groupsByPatternId];
  for (const [group, updates] of collectTripUpdates(schedule, predictions)) {
    const otherGroups = groupsByPatternId[group.pattern.id].filter((other) => other !== group);
    groupsByPatternId[group.pattern.id] = [...otherGroups, ...applyTripUpdates(group, updates)];
  }
  return { ...schedule, groupsByPatternId };
}
