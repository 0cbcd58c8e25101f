import { createTrip, listDestinationStops } from "@kavli/rules/destinations";
import { isRideBillable } from "@kavli/rules/ride-history";
import { createSearchMatcher } from "@kavli/rules/search";

const MAX_RECENT_COUNT = 3;

/** Identifies the destination of a trip or ride. The visit tells apart the passes of a loop line. */
export function getDestinationKey({ toStopId, toVisit }) {
  return `${toStopId}:${toVisit}`;
}

/** Returns a { key, stop, trip } for each destination of `boarding`, in line order. */
export function listDestinations(boarding) {
  return listDestinationStops(boarding).map((stop) => {
    const trip = createTrip(boarding, stop);
    return { key: getDestinationKey(trip), stop, trip };
  });
}

/** Returns the distinct stop ids of `rides` and `earlierDestinationIds`, the most recent first. */
export function listRecentStopIds(rides, earlierDestinationIds) {
  const stopIds = rides.filter(isRideBillable).map(({ toStopId }) => toStopId);
  return [...new Set([...earlierDestinationIds, ...stopIds].reverse())];
}

/** Returns the first of `recentStopIds` that are among `destinations`, as destinations. */
export function listRecentDestinations(destinations, recentStopIds) {
  return recentStopIds
    .map((stopId) => destinations.find(({ stop }) => stop.stopId === stopId))
    .filter(Boolean)
    .slice(0, MAX_RECENT_COUNT);
}

/**
 * Returns the rows of the stop list: a "stop" for each of the quoted `destinations` that matches
 * `query`, and a "band" before each change of fare band.
 */
export function createListItems(destinations, { query, isNearestFirst }) {
  const matchesQuery = createSearchMatcher(query);
  const matches = destinations.filter(({ stop }) => matchesQuery([stop.name, stop.town]));
  if (isNearestFirst) matches.sort((left, right) => left.trip.distanceKm - right.trip.distanceKm);

  return matches.flatMap((destination, index) => {
    const { key, quote } = destination;
    const stopItem = { type: "stop", key, destination, isLast: index === matches.length - 1 };
    const startsBand = quote.bandMaxKm !== matches[index - 1]?.quote.bandMaxKm;
    return startsBand ? [{ type: "band", key: `band:${key}`, quote }, stopItem] : [stopItem];
  });
}
