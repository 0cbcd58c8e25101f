/** Previews of what a ride will cost, for display before the rider confirms it. */
import { calculateBestPrice } from "./best-price.js";
import { calculateFare } from "./fares.js";
import { getPeriodAt, getPeriodCloseTimestamp, getPeriodOpenTimestamp } from "./periods.js";
import { insertRide, isRideBillable } from "./ride-history.js";
import { applyRideEvent, createRide } from "./ride-lifecycle.js";

const QUOTED_RIDE_ID = "quote";

function addFare(rides, ride) {
  const previousRide = rides.findLast(
    (other) => other.id !== ride.id && other.startedAt <= ride.startedAt && isRideBillable(other)
  );
  return { ...ride, ...calculateFare(ride, previousRide) };
}

/** Returns the ride that starting `trip` at `now` would create. `rides` is in time order. */
export function quoteNewRide({ rides, fareContext, trip, now }) {
  return addFare(rides, createRide({ rideId: QUOTED_RIDE_ID, timestamp: now, trip }, fareContext));
}

/** Returns the active `ride` as it would be after changing its destination to that of `trip`. */
export function quoteDestinationChange({ rides, fareContext, ride, trip, now }) {
  return addFare(
    rides,
    applyRideEvent(ride, { type: "change", timestamp: now, trip }, fareContext)
  );
}

/** Returns those of `rides` that belong to the period containing `timestamp`. */
export function filterPeriodRides(rides, timestamp, { utcOffsets }) {
  const period = getPeriodAt(timestamp, utcOffsets);
  const opensAt = getPeriodOpenTimestamp(period, utcOffsets);
  const closesAt = getPeriodCloseTimestamp(period, utcOffsets);
  return rides.filter(({ startedAt }) => opensAt <= startedAt && startedAt < closesAt);
}

/**
 * Returns { addedAgorot, bestPrice }: by how much `ride` raises the optimal amount of its period,
 * and the period's best price with it. `ride` is a quote or one of `rides`.
 */
export function calculateBillIncrease(rides, ride, pricing) {
  function calculatePeriodPrice(rideVariant) {
    const periodRides = filterPeriodRides(insertRide(rides, rideVariant), ride.startedAt, pricing);
    return calculateBestPrice(periodRides, pricing);
  }
  const bestPrice = calculatePeriodPrice(ride);
  const bestPriceWithoutRide = calculatePeriodPrice({ ...ride, state: "cancelled" });
  const addedAgorot = Math.max(0, bestPrice.optimalAgorot - bestPriceWithoutRide.optimalAgorot);
  return { addedAgorot, bestPrice };
}
