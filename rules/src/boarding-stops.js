import { listDestinationStops } from "./destinations.js";
import { getDistanceKm } from "./distance.js";

// A position farther than this from every stop is wrong, as under GPS jamming.
const MAX_STOP_DISTANCE_KM = 1;
// Allows for position error, and for a vehicle that has moved on while the rider scanned.
const BOARDING_TOLERANCE_KM = 0.3;

/** Returns the indexes of the stops of `line` from which a ride can start. */
export function listBoardingIndexes(line) {
  const canBoard = (stopIndex) =>
    Boolean(line.stops[stopIndex].code) && listDestinationStops({ line, stopIndex }).length > 0;
  return [...line.stops.keys()].filter(canBoard);
}

/**
 * Returns the index of the boarding stop that `position` indicates, or null if `position` is far
 * from the line. The result is `stopIndex` unless another stop is clearly nearer.
 */
export function locateBoardingIndex({ line, stopIndex }, position) {
  const distancesKm = line.stops.map((stop) => getDistanceKm(position, stop));
  const [nearestIndex] = [stopIndex, ...listBoardingIndexes(line)].sort(
    (left, right) => distancesKm[left] - distancesKm[right]
  );
  if (distancesKm[nearestIndex] > MAX_STOP_DISTANCE_KM) return null;
  const differenceKm = distancesKm[stopIndex] - distancesKm[nearestIndex];
  return differenceKm > BOARDING_TOLERANCE_KM ? nearestIndex : stopIndex;
}
