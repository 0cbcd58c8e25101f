/**
 * Labels hold the best known way to each stop, in arrays indexed by stop: its cost, the total walk
 * so far, and the last ride, as an index into the search's rides and the position of its exit.
 */

const UNREACHED_COST = 1e9;

// A search is synchronous and writes these arrays before it reads them, so all searches share them.
let sharedArrays;

function createPathArrays(stopCount) {
  return {
    walkSeconds: new Int32Array(stopCount),
    rideIndexes: new Int32Array(stopCount),
    exitPositions: new Int32Array(stopCount)
  };
}

function createLabelSet(stopCount, pathArrays, oppositeCosts) {
  const costs = new Int32Array(stopCount).fill(UNREACHED_COST);
  if (oppositeCosts) {
    // Only a time that the opposite search reached can be part of a journey.
    for (let stop = 0; stop < stopCount; stop += 1) costs[stop] = 1 - oppositeCosts[stop];
  }
  return { costs, isImproved: new Uint8Array(stopCount), ...pathArrays };
}

/** Returns the labels of a new search: `entries` for entering a trip, `exits` for having left one. */
export function createLabels(stopCount, oppositeSearch) {
  if (sharedArrays?.stopCount !== stopCount) {
    sharedArrays = {
      stopCount,
      entries: createPathArrays(stopCount),
      exits: createPathArrays(stopCount)
    };
  }
  return {
    entries: createLabelSet(stopCount, sharedArrays.entries, oppositeSearch?.exitCosts),
    exits: createLabelSet(stopCount, sharedArrays.exits, oppositeSearch?.entryCosts)
  };
}

export function setLabel(labels, stop, cost, walkSeconds, rideIndex, exitPosition) {
  labels.costs[stop] = cost;
  labels.walkSeconds[stop] = walkSeconds;
  labels.rideIndexes[stop] = rideIndex;
  labels.exitPositions[stop] = exitPosition;
  labels.isImproved[stop] = 1;
}
