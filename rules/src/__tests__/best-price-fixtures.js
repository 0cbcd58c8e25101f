import { INITIAL_PRICING, INITIAL_TARIFF } from "../initial-pricing.js";
import { createRide } from "../ride-lifecycle.js";
import { getIsraelTimestamp } from "../time.js";
import { buildHistory, buildTrip } from "./ride-fixtures.js";

/** Returns the timestamp of `time` in Israel on `dayOfMonth` January 2027. */
export function getJanuaryTimestamp(dayOfMonth, time) {
  const date = `2027-01-${String(dayOfMonth).padStart(2, "0")}`;
  return getIsraelTimestamp(date, time, INITIAL_PRICING.utcOffsets);
}

/** Returns a pricing with one tariff for each of `tariffOverrides`. */
export function buildPricing(...tariffOverrides) {
  const tariffs = tariffOverrides.map((overrides) => ({ ...INITIAL_TARIFF, ...overrides }));
  return { ...INITIAL_PRICING, tariffs };
}

/** Returns priced rides. A boarding is { timestamp, mode, distanceKm, isCancelled }. */
export function buildRides(boardings, { pricing = INITIAL_PRICING, discountGrants = [] } = {}) {
  const rides = boardings.map(({ timestamp, isCancelled, ...trip }, index) => {
    const startEvent = { rideId: `ride-${index}`, timestamp, trip: buildTrip(trip) };
    const ride = createRide(startEvent, { pricing, discountGrants });
    return isCancelled ? { ...ride, state: "cancelled", endedAt: timestamp } : ride;
  });
  return buildHistory(rides);
}
