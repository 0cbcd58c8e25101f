import { getDistanceKm } from "@kavli/rules/distance";
import { calculateFare, getFareTerms, priceTrip, TRANSFER_WINDOW_MS } from "@kavli/rules/fares";
import { isRideBillable } from "@kavli/rules/ride-history";

import { listRides } from "../rides/ride-store.js";
import { getFareContext } from "../rides/rider-store.js";

/** Returns the stored ride that a boarding at `startedAt` would be a transfer from, if any. */
function findTransferRide(context, userId, startedAt) {
  const rides = listRides(context, userId, startedAt - TRANSFER_WINDOW_MS, startedAt);
  return rides.findLast(isRideBillable);
}

/**
 * Returns `legs`, each with the `fareAgorot` that `userId` would pay for it. The fare is null for a
 * mode that is not enabled: that leg is paid outside Kavli, and gives no transfer credit.
 */
export function addLegFares(context, userId, legs) {
  const fareContext = getFareContext(context, userId);
  let previousRide;
  return legs.map((leg) => {
    const { mode, from, to, departureAt: startedAt } = leg;
    if (mode === "walk") return { ...leg, fareAgorot: 0 };
    if (!context.network.isModeEnabled(mode)) return { ...leg, fareAgorot: null };

    const trip = { mode, distanceKm: getDistanceKm(from, to) };
    const ride = { startedAt, ...priceTrip(trip, getFareTerms(fareContext, startedAt)) };
    const fare = calculateFare(ride, previousRide ?? findTransferRide(context, userId, startedAt));
    previousRide = { ...ride, ...fare };
    return { ...leg, ...fare };
  });
}
