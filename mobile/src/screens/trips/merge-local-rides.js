import { calculateBestPrice } from "@kavli/rules/best-price";
import { getPeriodAt } from "@kavli/rules/periods";
import { compareRides } from "@kavli/rules/ride-history";

/** Returns the `localRides` that are unsynced, or that `periods` lack. */
function selectNewerRides(periods, localRides) {
  const listedIds = new Set(periods.flatMap(({ rides }) => rides.map(({ id }) => id)));
  return localRides.filter(({ id, syncState }) => syncState !== "synced" || !listedIds.has(id));
}

function mergeRides(serverRides, localRides) {
  const ridesById = new Map([...serverRides, ...localRides].map((ride) => [ride.id, ride]));
  return [...ridesById.values()].sort((left, right) => compareRides(right, left));
}

function estimateTotalAgorot(rides, waivedAgorot, pricing) {
  const acceptedRides = rides.filter(({ syncState }) => syncState !== "refused");
  return Math.max(0, calculateBestPrice(acceptedRides, pricing).optimalAgorot - waivedAgorot);
}

/**
 * Returns the server's `periods`, newest first, with the phone's `localRides` merged into their
 * `rides` and `optimalAgorot`. A period that only the phone knows has a null `id` and `state`.
 * When `periods` could not be refetched (`isStale`), the phone's copy of a synced ride wins too.
 */
export function mergeLocalRides({ periods, isStale, localRides, pricing, now }) {
  const periodsByStart = new Map(periods.map((period) => [period.start, period]));
  const localRidesByStart = new Map();
  for (const ride of isStale ? localRides : selectNewerRides(periods, localRides)) {
    const { start, end } = getPeriodAt(ride.startedAt, pricing.utcOffsets);
    localRidesByStart.set(start, [...(localRidesByStart.get(start) ?? []), ride]);
    if (!periodsByStart.has(start)) {
      periodsByStart.set(start, { id: null, state: null, start, end, waivedAgorot: 0, rides: [] });
    }
  }

  const currentStart = getPeriodAt(now, pricing.utcOffsets).start;
  function mergePeriod(period) {
    if (!localRidesByStart.has(period.start)) return period;
    const rides = mergeRides(period.rides, localRidesByStart.get(period.start));
    // The phone keeps every ride of the current period only, so it cannot total an earlier one.
    const hasAllRides = period.id !== null || period.start === currentStart;
    const optimalAgorot = hasAllRides
      ? estimateTotalAgorot(rides, period.waivedAgorot, pricing)
      : null;
    return { ...period, rides, optimalAgorot };
  }

  return [...periodsByStart.values()]
    .map(mergePeriod)
    .sort((left, right) => (left.start < right.start ? 1 : -1));
}
