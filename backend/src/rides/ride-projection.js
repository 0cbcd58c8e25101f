import { insertRide, isRideBillable } from "@kavli/rules/ride-history";
import { deriveRide } from "@kavli/rules/ride-lifecycle";

import { ensurePeriod, markPeriodChanged } from "../billing/period-store.js";
import { insertRideEvent } from "./event-store.js";
import { listRidesAffectedFrom, saveRide } from "./ride-store.js";
import { getFareContext } from "./rider-store.js";

function hasBillingChange(oldRide, newRide) {
  return (
    oldRide?.fareAgorot !== newRide.fareAgorot ||
    oldRide.distanceKm !== newRide.distanceKm ||
    isRideBillable(oldRide) !== isRideBillable(newRide)
  );
}

/** Saves `derivedRide`, and every neighbouring ride whose end or fare it changes. */
function saveDerivedRide(context, userId, derivedRide) {
  const oldRides = listRidesAffectedFrom(context, userId, derivedRide.startedAt);
  const oldRidesById = new Map(oldRides.map((ride) => [ride.id, ride]));
  const periodId =
    oldRidesById.get(derivedRide.id)?.periodId ??
    ensurePeriod(context, userId, derivedRide.startedAt);

  const newRides = insertRide(oldRides, { ...derivedRide, userId, periodId });
  for (const newRide of newRides) {
    const oldRide = oldRidesById.get(newRide.id);
    if (newRide === oldRide) continue;
    saveRide(context, newRide);
    if (hasBillingChange(oldRide, newRide)) markPeriodChanged(context, newRide.periodId);
  }
  return newRides.find((ride) => ride.id === derivedRide.id);
}

/**
 * Appends `event` to `storedEvents`, the earlier events of its ride, and derives the ride again.
 * Returns the ride, or null if its start has not arrived. Call it inside a transaction.
 */
export function appendRideEvent(context, storedEvents, event) {
  insertRideEvent(context, event);
  const ride = deriveRide([...storedEvents, event], getFareContext(context, event.userId));
  return ride && saveDerivedRide(context, event.userId, ride);
}
