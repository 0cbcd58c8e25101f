/** Bounds that follow from how patterns connect, whatever their times. */

// Most of the network lies one ride beyond this depth, so a deeper search costs more than it saves.
const MAX_DEPTH = 2;

/** Calls `visit` with the first value of each pair that an adjacency array holds for `stop`. */
function forEachAdjacent({ firstIndexes, values }, stop, visit) {
  for (let index = firstIndexes[stop]; index < firstIndexes[stop + 1]; index += 2) {
    visit(values[index]);
  }
}

/** Lowers `counts[index]` to `count`, and appends `index` to `loweredIndexes` if it changed. */
function lowerCount(counts, index, count, loweredIndexes) {
  if (counts[index] <= count) return;
  counts[index] = count;
  loweredIndexes.push(index);
}

/**
 * Returns lower bounds of the rides needed to reach `targetStops`: `byPattern` counts a first ride on
 * that pattern, and `byStop` counts the rides after alighting at that stop. It is a breadth-first
 * search that ignores the direction of travel.
 */
export function countRidesToTarget({ timetable, groupsByPatternId }, targetStops) {
  const { stops, patterns, visits, footpaths } = timetable;
  const byPattern = new Uint8Array(patterns.length).fill(MAX_DEPTH + 2);
  const byStop = new Uint8Array(stops.length).fill(MAX_DEPTH + 1);
  const byBoardingStop = byStop.slice();
  let alightingStops = [];
  for (const stop of targetStops) lowerCount(byStop, stop, 0, alightingStops);

  for (let count = 1; alightingStops.length > 0; count += 1) {
    const patternIds = [];
    for (const stop of alightingStops) {
      forEachAdjacent(visits, stop, (patternId) =>
        lowerCount(byPattern, patternId, count, patternIds)
      );
    }
    if (count > MAX_DEPTH) break;

    const boardingStops = [];
    for (const patternId of patternIds) {
      if (groupsByPatternId[patternId].length === 0) continue;
      for (const stop of patterns[patternId].stopIndexes)
        lowerCount(byBoardingStop, stop, count, boardingStops);
    }
    alightingStops = [];
    for (const stop of boardingStops) {
      forEachAdjacent(footpaths, stop, (nearbyStop) =>
        lowerCount(byStop, nearbyStop, count, alightingStops)
      );
    }
  }
  return { byPattern, byStop };
}

/** Returns the ids of the patterns that call within a transfer walk of `stop`. */
function listNearbyPatternIds({ visits, footpaths }, stop) {
  const patternIds = new Set();
  forEachAdjacent(footpaths, stop, (nearbyStop) => {
    forEachAdjacent(visits, nearbyStop, (patternId) => patternIds.add(patternId));
  });
  return patternIds;
}

/**
 * Returns a copy of `schedule` with only the patterns that call near both ends of one of `corridors`,
 * an array of [fromStopIndex, toStopIndex].
 */
export function restrictSchedule(schedule, corridors) {
  const groupsByPatternId = [...schedule.groupsByPatternId].fill([]);
  for (const corridor of corridors) {
    const [fromIds, toIds] = corridor.map((stop) => listNearbyPatternIds(schedule.timetable, stop));
    for (const patternId of fromIds) {
      if (toIds.has(patternId))
        groupsByPatternId[patternId] = schedule.groupsByPatternId[patternId];
    }
  }
  return { ...schedule, groupsByPatternId };
}
