import { unpackIntegers } from "../../network/network-file.js";
import { indexStopsByRow, listWalks, TRANSFER_RADIUS_METRES } from "./walking.js";

/**
 * Packs one list of integer pairs a stop into an adjacency array. The pairs of stop `s` are at
 * `values[firstIndexes[s]]` up to, and excluding, `values[firstIndexes[s + 1]]`.
 */
function packAdjacencyLists(lists) {
  const firstIndexes = new Int32Array(lists.length + 1);
  lists.forEach((list, index) => (firstIndexes[index + 1] = firstIndexes[index] + list.length));
  const values = new Int32Array(firstIndexes[lists.length]);
  lists.forEach((list, index) => values.set(list, firstIndexes[index]));
  return { firstIndexes, values };
}

/**
 * Returns the patterns, indexed by id. `offsets` holds the pattern's timings back to back, each as
 * an (arrival, departure) pair a stop, and a trip's `timingIndex` is where its timing begins.
 */
export function readPatterns(networkFile) {
  const patterns = networkFile.all("SELECT * FROM patterns ORDER BY id").map((row) => ({
    id: row.id,
    routeId: row.routeId,
    stopIndexes: unpackIntegers(row.stopIndexes),
    restrictions: unpackIntegers(row.restrictions),
    offsets: [],
    trips: []
  }));
  const timingIndexes = networkFile.all("SELECT * FROM timings ORDER BY id").map((row) => {
    const { offsets } = patterns[row.patternId];
    const timingIndex = offsets.length;
    const departureOffsets = unpackIntegers(row.departureOffsets);
    unpackIntegers(row.arrivalOffsets).forEach((arrivalOffset, position) => {
      offsets.push(arrivalOffset, departureOffsets[position]);
    });
    return timingIndex;
  });
  for (const row of networkFile.all("SELECT * FROM trips")) {
    const { patternId, timingId, serviceId, startSeconds } = row;
    patterns[patternId].trips.push({
      serviceId,
      startSeconds,
      timingIndex: timingIndexes[timingId]
    });
  }
  return patterns.map((pattern) => ({ ...pattern, offsets: Int32Array.from(pattern.offsets) }));
}

/** Returns the (patternId, position) pairs at which each stop is served. */
function indexVisits(stops, patterns) {
  const lists = stops.map(() => []);
  for (const { id, stopIndexes } of patterns) {
    stopIndexes.forEach((stopIndex, position) => lists[stopIndex].push(id, position));
  }
  return packAdjacencyLists(lists);
}

/** Returns the (stopIndex, seconds) pairs of the transfers from each stop, itself included. */
function indexFootpaths(stops, stopsByRow) {
  const lists = stops.map((stop) => {
    const list = [];
    for (const walk of listWalks(stopsByRow, stop, TRANSFER_RADIUS_METRES)) {
      list.push(walk.stopIndex, walk.seconds);
    }
    return list;
  });
  return packAdjacencyLists(lists);
}

/** Loads the parts of the network that do not depend on the date. */
export function loadTimetable(networkFile) {
  const stops = networkFile.all(
    "SELECT stopIndex, code, lat, lon, isRetired FROM stops ORDER BY stopIndex"
  );
  const patterns = readPatterns(networkFile);
  const stopsByRow = indexStopsByRow(stops.filter((stop) => !stop.isRetired));
  const patternsByRouteId = new Map(patterns.map((pattern) => [pattern.routeId, []]));
  for (const pattern of patterns) patternsByRouteId.get(pattern.routeId).push(pattern);
  return {
    networkFile,
    stops,
    stopsByRow,
    patterns,
    patternsByRouteId,
    visits: indexVisits(stops, patterns),
    footpaths: indexFootpaths(stops, stopsByRow)
  };
}
