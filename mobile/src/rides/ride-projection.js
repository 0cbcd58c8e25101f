import { compareRides, insertRide } from "@kavli/rules/ride-history";
import { applyRideEvent, createRide } from "@kavli/rules/ride-lifecycle";

function applyEntry(rides, { event, trip, inspectionSeed }, fareContext) {
  const resolvedEvent = { ...event, trip, inspectionSeed, timestamp: Date.parse(event.occurredAt) };
  const ride = rides.find(({ id }) => id === event.rideId);
  if (event.type === "start") {
    return ride ? rides : insertRide(rides, createRide(resolvedEvent, fareContext));
  }
  return ride ? insertRide(rides, applyRideEvent(ride, resolvedEvent, fareContext)) : rides;
}

/**
 * Returns the rider's rides in time order: the server's `rides` with the outbox `entries` replayed
 * over them. An entry that a server ride already includes is skipped, since it could undo a later
 * change. Each ride gains a `syncState` of "pending", "synced" or "refused".
 */
export function projectRides({ rides: serverRides, ...fareContext }, entries) {
  const findRideIds = (predicate) =>
    new Set(entries.filter(predicate).map(({ event }) => event.rideId));
  const pendingIds = findRideIds(({ status }) => status === "pending");
  const refusedIds = findRideIds(
    ({ status, event }) => status === "refused" && event.type === "start"
  );

  const isRideRefused = ({ event }) => refusedIds.has(event.rideId);
  const isSuperseded = ({ event, isInStanding }) =>
    isInStanding && serverRides.some(({ id }) => id === event.rideId);
  const needsReplay = (entry) => !isSuperseded(entry) && !isRideRefused(entry);

  function replayEntries(initialRides, predicate) {
    return entries
      .filter(predicate)
      .reduce((rides, entry) => applyEntry(rides, entry, fareContext), initialRides);
  }

  function getSyncState({ id }) {
    if (refusedIds.has(id)) return "refused";
    return pendingIds.has(id) ? "pending" : "synced";
  }

  // A refused ride keeps its ticket. It is replayed apart, because it gives no transfer credit.
  return [...replayEntries(serverRides, needsReplay), ...replayEntries([], isRideRefused)]
    .sort(compareRides)
    .map((ride) => ({ ...ride, syncState: getSyncState(ride) }));
}
