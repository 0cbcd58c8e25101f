/**
 * RAPTOR, the round-based public transit router: round k finds the best time at every stop with
 * k rides.
 *
 * One implementation serves both directions of time. The search "enters" and "exits" trips: forward
 * that is boarding and alighting, and backward it is the reverse. A cost is a schedule time
 * multiplied by the direction's sign, so that lower is better in both.
 */
import { NO_DROP_OFF, NO_PICKUP } from "../../network/network-file.js";
import { createLabels, setLabel } from "./labels.js";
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

const NONE = -1;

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

    const minCost = entryCosts[stop];
    let betterIndex = NONE;
    if (tripIndex === NONE) {
      betterIndex = findTrip(direction, group, position, minCost);
    } else {
      // Entering here must give a better trip, or the same trip after less walking.
      let index = entries.walkSeconds[stop] < walkSeconds ? tripIndex : tripIndex - sign;
      for (; index >= 0 && index < startTimes.length; index -= sign) {
        const offset = offsets[timingIndexes[index] + 2 * position + entryEvent];
        if (sign * (startTimes[index] + offset) < minCost) break;
        betterIndex = index;
      }
    }
    if (betterIndex === NONE) continue;
    tripIndex = betterIndex;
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
  const { isImproved } = search.entries;
  const firstPositions = new Int32Array(groupsByPatternId.length).fill(NONE);
  for (let stop = 0; stop < isImproved.length; stop += 1) {
    if (!isImproved[stop]) continue;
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
  isImproved.fill(0);
}

function relaxFootpaths(search, { firstIndexes, values }, remainingRideCount) {
  const { entries, exits, maxCost, minRideCounts } = search;
  const { isImproved } = exits;
  for (let fromStop = 0; fromStop < isImproved.length; fromStop += 1) {
    if (!isImproved[fromStop] || minRideCounts?.byStop[fromStop] > remainingRideCount) continue;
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
  isImproved.fill(0);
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
 * `destinationWalks` are arrays of { stopIndex, seconds }. Two options prune the search:
 * `minRideCounts`, from `countRidesToTarget`, and `oppositeSearch`, the value that a search in the
 * other direction returned.
 *
 * Its `results` has one { time, rides } for each ride count that improves on fewer rides. `time` is
 * the earliest arrival forward, and the latest departure backward.
 */
export function runRaptor(schedule, { originWalks, destinationWalks }, options) {
  const { direction, startTime, limitTime, maxRideCount, minRideCounts, oppositeSearch } = options;
  const { stops, footpaths } = schedule.timetable;
  const [sourceWalks, targetWalks] =
    direction === FORWARD ? [originWalks, destinationWalks] : [destinationWalks, originWalks];
  const { entries, exits } = createLabels(stops.length, oppositeSearch);
  const maxCost = direction.sign * limitTime;
  const search = { direction, entries, exits, rides: [], maxCost, minRideCounts };
  for (const { stopIndex, seconds } of sourceWalks) {
    setLabel(entries, stopIndex, direction.sign * startTime + seconds, seconds, NONE, NONE);
  }

  const results = [];
  for (let round = 1; round <= maxRideCount && entries.isImproved.includes(1); round += 1) {
    scanPatterns(search, schedule, maxRideCount - round + 1);
    const target = findBestTarget(search, targetWalks);
    const maxTargetCost = results.length === 0 ? search.maxCost : search.maxCost - 1;
    if (target && target.cost <= maxTargetCost) {
      results.push({ time: direction.sign * target.cost, rides: traceRides(search, target.stop) });
      search.maxCost = target.cost;
    }
    relaxFootpaths(search, footpaths, maxRideCount - round);
  }
  return { results, entryCosts: entries.costs, exitCosts: exits.costs };
}
