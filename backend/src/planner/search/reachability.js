/** Bounds that follow from how patterns connect, whatever their times. */

const UNREACHABLE = 255;

/** Calls `visit` with the first value of each pair that an adjacency array holds for `stop`. */
function forEachAdjacent({ firstIndexes, values }, stop, visit) {
  for (let index = firstIndexes[stop]; index < firstIndexes[stop + 1]; index += 2) {
    visit(values[index]);
  }
}

/**
 * Returns lower bounds of the rides needed to reach `targetStops`: `byPattern` counts a first ride on
 * that pattern, and `byStop` counts the rides after alighting at that stop. It is a breadth-first
 * search that ignores the direction of travel.
 */
export function countRidesToTarget({ timetable, groupsByPatternId }, targetStops) {
  const { stops, patterns, visits, footpaths } = timetable;
  const byPattern = new Uint8Array(patterns.length).fill(UNREACHABLE);
  const byStop = new Uint8Array(stops.length).fill(UNREACHABLE);
  const isExpanded = new Uint8Array(stops.length);
  const queue = [];

  function enqueueStop(stop, rideCount) {
    if (byStop[stop] !== UNREACHABLE) return;
    byStop[stop] = rideCount;
    queue.push(stop);
  }

  function expandPattern(patternId, rideCount) {
    if (byPattern[patternId] !== UNREACHABLE || groupsByPatternId[patternId].length === 0) return;
    byPattern[patternId] = rideCount;
    for (const stop of patterns[patternId].stopIndexes) {
      if (isExpanded[stop]) continue;
      isExpanded[stop] = 1;
      forEachAdjacent(footpaths, stop, (nearbyStop) => enqueueStop(nearbyStop, rideCount));
    }
  }

  for (const stop of targetStops) enqueueStop(stop, 0);
  for (const stop of queue) {
    forEachAdjacent(visits, stop, (patternId) => expandPattern(patternId, byStop[stop] + 1));
  }
  return { byPattern, byStop };
}

/** Returns a copy of `schedule` with only the patterns that call within a walk of `stopIndexes`. */
export function restrictSchedule(schedule, stopIndexes) {
  const { visits, footpaths } = schedule.timetable;
  const groupsByPatternId = [...schedule.groupsByPatternId].fill([]);
  for (const stop of stopIndexes) {
    forEachAdjacent(footpaths, stop, (nearbyStop) => {
      forEachAdjacent(visits, nearbyStop, (patternId) => {
        groupsByPatternId[patternId] = schedule.groupsByPatternId[patternId];
      });
    });
  }
  return { ...schedule, groupsByPatternId };
}
