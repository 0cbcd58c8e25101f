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

const replayResultsByEntry = new WeakMap();

/** Reuses the last result for the same inputs, so that a new event does not replay a long outbox. */
function applyEntryMemoized(rides, entry, standing) {
  const previous = replayResultsByEntry.get(entry);
  if (previous?.rides === rides && previous.standing === standing) return previous.result;
  const result = applyEntry(rides, entry, standing);
  replayResultsByEntry.set(entry, { rides, standing, result });
  return result;
}

/**
 * Returns the rider's rides in time order: `standing.rides` with the outbox `entries` replayed
 * over them. An entry that a server ride already includes is skipped, since it could undo a later
 * change. Each ride gains a `syncState` of "pending", "synced" or "refused".
 */
export function projectRides(standing, entries) {
  const serverRides = standing.rides;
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
      .reduce((rides, entry) => applyEntryMemoized(rides, entry, standing), initialRides);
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
