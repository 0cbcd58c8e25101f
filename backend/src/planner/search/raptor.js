/**
 * RAPTOR, the round-based public transit router: round k finds the best time at every stop with
 * k rides.
 *
 * One implementation serves both directions of time. The search "enters" and "exits" trips: forward
 * that is boarding and alighting, and backward it is the reverse. A cost is a schedule time
 * multiplied by the direction's sign, so that lower is better in both.
 */
import { NO_DROP_OFF, NO_PICKUP } from "../../network/network-file.js";
import { ARRIVAL, DEPARTURE, getStopTime } from "./schedule.js";

export const FORWARD = {
  sign: 1,
  entryEvent: DEPARTURE,
  exitEvent: ARRIVAL,
  entryRestriction: NO_PICKUP,
  exitRestriction: NO_DROP_OFF
};

export const BACKWARD = {
  sign: -1,
  entryEvent: ARRIVAL,
  exitEvent: DEPARTURE,
  entryRestriction: NO_DROP_OFF,
  exitRestriction: NO_PICKUP
};

/** The margin that every transfer needs on top of its walk. */
export const TRANSFER_MARGIN_SECONDS = 60;

const UNREACHED_COST = 1e9;
const NONE = -1;

/**
 * Returns the best known label of each stop: its cost, the total walk so far, and the last ride, as
 * an index into `search.rides` and the position at which that ride was exited.
 */
function createLabels(stopCount, oppositeLabels) {
  const costs = new Int32Array(stopCount).fill(UNREACHED_COST);
  if (oppositeLabels) {
    // Only a time that the opposite search reached can be part of a journey.
    for (let stop = 0; stop < stopCount; stop += 1) costs[stop] = 1 - oppositeLabels.costs[stop];
  }
  return {
    costs,
    walkSeconds: new Int32Array(stopCount),
    rideIndexes: new Int32Array(stopCount),
    exitPositions: new Int32Array(stopCount),
    isImproved: new Uint8Array(stopCount),
    improvedStops: []
  };
}

function setLabel(labels, stop, cost, walkSeconds, rideIndex, exitPosition) {
  labels.costs[stop] = cost;
  labels.walkSeconds[stop] = walkSeconds;
  labels.rideIndexes[stop] = rideIndex;
  labels.exitPositions[stop] = exitPosition;
  if (!labels.isImproved[stop]) labels.improvedStops.push(stop);
  labels.isImproved[stop] = 1;
}

function clearImprovedStops(labels) {
  labels.isImproved.fill(0);
  labels.improvedStops = [];
}

/** Returns the index of the best trip of `group` that can be entered at `minCost`, or NONE. */
function findTrip({ sign, entryEvent }, group, position, minCost) {
  let tripIndex = NONE;
  let low = 0;
  let high = group.startTimes.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const canEnter = sign * getStopTime(group, middle, position, entryEvent) >= minCost;
    if (canEnter) tripIndex = middle;
    // Forward, better trips have lower indexes. Backward, they have higher ones.
    if (canEnter === sign > 0) high = middle - 1;
    else low = middle + 1;
  }
  return tripIndex;
}

function scanTripGroup({ direction, entries, exits, rides, maxCost }, group, firstPosition) {
  // This is the hot loop, so everything that it reads is held in local variables.
  const { sign, entryEvent, exitEvent, entryRestriction, exitRestriction } = direction;
  const { offsets, startTimes, timingIndexes } = group;
  const { stopIndexes, restrictions } = group.pattern;
  const { costs: entryCosts, isImproved } = entries;
  const exitCosts = exits.costs;
  const endPosition = sign > 0 ? stopIndexes.length : -1;
  let tripIndex = NONE;
  let walkSeconds = 0;

  for (let position = firstPosition; position !== endPosition; position += sign) {
    const stop = stopIndexes[position];
    if (tripIndex !== NONE) {
      const offset = offsets[timingIndexes[tripIndex] + 2 * position + exitEvent];
      const cost = sign * (startTimes[tripIndex] + offset);
      if (
        cost < exitCosts[stop] &&
        cost <= maxCost &&
        !(restrictions[position] & exitRestriction)
      ) {
        setLabel(exits, stop, cost, walkSeconds, rides.length - 1, position);
      }
    }
    if (!isImproved[stop] || restrictions[position] & entryRestriction) continue;

    if (tripIndex !== NONE) {
      // Entering here must give a better trip, or the same trip after less walking.
      const requiredIndex = entries.walkSeconds[stop] < walkSeconds ? tripIndex : tripIndex - sign;
      if (requiredIndex < 0 || requiredIndex >= startTimes.length) continue;
      const offset = offsets[timingIndexes[requiredIndex] + 2 * position + entryEvent];
      if (sign * (startTimes[requiredIndex] + offset) < entryCosts[stop]) continue;
    }
    tripIndex = findTrip(direction, group, position, entryCosts[stop]);
    if (tripIndex === NONE) continue;
    walkSeconds = entries.walkSeconds[stop];
    rides.push({
      group,
      tripIndex,
      entryPosition: position,
      previousRideIndex: entries.rideIndexes[stop],
      previousExitPosition: entries.exitPositions[stop]
    });
  }
}

/** Scans each pattern from the first of its stops that the previous round improved. */
function scanPatterns(search, { timetable, groupsByPatternId }, remainingRideCount) {
  const { firstIndexes, values } = timetable.visits;
  const { sign } = search.direction;
  const firstPositions = new Int32Array(groupsByPatternId.length).fill(NONE);
  for (const stop of search.entries.improvedStops) {
    for (let index = firstIndexes[stop]; index < firstIndexes[stop + 1]; index += 2) {
      const patternId = values[index];
      const position = values[index + 1];
      const firstPosition = firstPositions[patternId];
      if (firstPosition === NONE || sign * (position - firstPosition) < 0) {
        firstPositions[patternId] = position;
      }
    }
  }
  firstPositions.forEach((firstPosition, patternId) => {
    if (firstPosition === NONE || search.minRideCounts?.byPattern[patternId] > remainingRideCount)
      return;
    for (const group of groupsByPatternId[patternId]) scanTripGroup(search, group, firstPosition);
  });
  clearImprovedStops(search.entries);
}

function relaxFootpaths(search, { firstIndexes, values }, remainingRideCount) {
  const { entries, exits, maxCost, minRideCounts } = search;
  for (const fromStop of exits.improvedStops) {
    if (minRideCounts?.byStop[fromStop] > remainingRideCount) continue;
    const readyCost = exits.costs[fromStop] + TRANSFER_MARGIN_SECONDS;
    const rideIndex = exits.rideIndexes[fromStop];
    const exitPosition = exits.exitPositions[fromStop];
    for (let index = firstIndexes[fromStop]; index < firstIndexes[fromStop + 1]; index += 2) {
      const stop = values[index];
      const seconds = values[index + 1];
      const cost = readyCost + seconds;
      if (cost >= entries.costs[stop] || cost > maxCost) continue;
      setLabel(entries, stop, cost, exits.walkSeconds[fromStop] + seconds, rideIndex, exitPosition);
    }
  }
  clearImprovedStops(exits);
}

/** Returns the rides that lead to the exit label of `stop`, in travel order. */
function traceRides({ direction, exits, rides }, stop) {
  const tracedRides = [];
  let rideIndex = exits.rideIndexes[stop];
  let exitPosition = exits.exitPositions[stop];
  while (rideIndex !== NONE) {
    const { group, tripIndex, entryPosition, ...ride } = rides[rideIndex];
    const fromPosition = Math.min(entryPosition, exitPosition);
    const toPosition = Math.max(entryPosition, exitPosition);
    tracedRides.push({ group, tripIndex, fromPosition, toPosition });
    rideIndex = ride.previousRideIndex;
    exitPosition = ride.previousExitPosition;
  }
  return direction === FORWARD ? tracedRides.reverse() : tracedRides;
}

/** Returns { stop, cost } for the best target that the current round improved, or undefined. */
function findBestTarget({ exits }, targetWalks) {
  const targets = targetWalks
    .filter(({ stopIndex }) => exits.isImproved[stopIndex])
    .map(({ stopIndex, seconds }) => ({
      stop: stopIndex,
      cost: exits.costs[stopIndex] + seconds,
      walkSeconds: exits.walkSeconds[stopIndex] + seconds
    }));
  targets.sort((left, right) => left.cost - right.cost || left.walkSeconds - right.walkSeconds);
  return targets[0];
}

/**
 * Searches from `startTime` towards `limitTime`, which is inclusive. `originWalks` and
 * `destinationWalks` are arrays of { stopIndex, seconds }. The optional `minRideCounts`, from
 * `countRidesToTarget`, prunes what cannot reach the target within `maxRideCount`.
 *
 * Returns { results, entries, exits }. `results` has one { time, rides } for each ride count that
 * improves on fewer rides: `time` is the earliest arrival forward and the latest departure backward.
 * Passing that object as `oppositeSearch` restricts a search in the other direction to the stops and
 * times that it reached.
 */
export function runRaptor(schedule, { originWalks, destinationWalks }, options) {
  const { direction, startTime, limitTime, maxRideCount, minRideCounts, oppositeSearch } = options;
  const { stops, footpaths } = schedule.timetable;
  const [sourceWalks, targetWalks] =
    direction === FORWARD ? [originWalks, destinationWalks] : [destinationWalks, originWalks];
  const entries = createLabels(stops.length, oppositeSearch?.exits);
  const exits = createLabels(stops.length, oppositeSearch?.entries);
  const maxCost = direction.sign * limitTime;
  const search = { direction, entries, exits, rides: [], maxCost, minRideCounts };
  for (const { stopIndex, seconds } of sourceWalks) {
    setLabel(entries, stopIndex, direction.sign * startTime + seconds, seconds, NONE, NONE);
  }

  const results = [];
  for (let round = 1; round <= maxRideCount && entries.improvedStops.length > 0; round += 1) {
    scanPatterns(search, schedule, maxRideCount - round + 1);
    const target = findBestTarget(search, targetWalks);
    const maxTargetCost = results.length === 0 ? search.maxCost : search.maxCost - 1;
    if (target && target.cost <= maxTargetCost) {
      results.push({ time: direction.sign * target.cost, rides: traceRides(search, target.stop) });
      search.maxCost = target.cost;
    }
    relaxFootpaths(search, footpaths, maxRideCount - round);
  }
  return { results, entries, exits };
}
