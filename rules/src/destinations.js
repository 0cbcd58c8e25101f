/**
 * A boarding is a resolved validator: { validator, line, stopIndex }, where `stopIndex` indexes
 * `line.stops`. A station network is a line whose `id` is null.
 */
import { getDistanceKm } from "./distance.js";

const ESTIMATED_WAIT_SECONDS = 30 * 60;
const LIGHT_RAIL_SPEED_KMH = 15;
const DEFAULT_SPEED_KMH = 40;

function getDurationSeconds(mode, fromStop, toStop, distanceKm) {
  const hasSchedule = fromStop.offsetSeconds !== null && toStop.offsetSeconds !== null;
  if (hasSchedule) return toStop.offsetSeconds - fromStop.offsetSeconds;
  const speedKmh = mode === "lightrail" ? LIGHT_RAIL_SPEED_KMH : DEFAULT_SPEED_KMH;
  return ESTIMATED_WAIT_SECONDS + Math.ceil((distanceKm / speedKmh) * 3600);
}

/** Returns the entries of `line.stops` that a rider can travel to, in line order. */
export function listDestinationStops({ line, stopIndex }) {
  const boardingStopId = line.stops[stopIndex].stopId;
  const candidates = line.id === null ? line.stops : line.stops.slice(stopIndex + 1);
  return candidates.filter((stop) => stop.canAlight && stop.stopId !== boardingStopId);
}

/**
 * Returns the destination stop with `toStopId`, or undefined. Where the line visits that stop more
 * than once and `toVisit` matches none, the last visit is used: it gives the longest validity.
 */
export function findDestinationStop(boarding, { toStopId, toVisit }) {
  const visits = listDestinationStops(boarding).filter((stop) => stop.stopId === toStopId);
  return visits.find((stop) => stop.visit === toVisit) ?? visits.at(-1);
}

/** Returns the trip from `boarding` to `toStop`: the values that a ride copies onto its ticket. */
export function createTrip({ line, stopIndex }, toStop) {
  const fromStop = line.stops[stopIndex];
  const distanceKm = getDistanceKm(fromStop, toStop);
  return {
    boardingCode: fromStop.code,
    mode: line.mode,
    lineId: line.id,
    lineNumber: line.number,
    operatorName: line.operatorName,
    fromStopId: fromStop.stopId,
    fromStopName: fromStop.name,
    toStopId: toStop.stopId,
    toStopName: toStop.name,
    toVisit: toStop.visit,
    distanceKm,
    durationSeconds: getDurationSeconds(line.mode, fromStop, toStop, distanceKm)
  };
}
