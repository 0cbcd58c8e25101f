import { insertRide, isRideBillable } from "@kavli/rules/ride-history";
import { deriveRide } from "@kavli/rules/ride-lifecycle";

import { ensurePeriod, markPeriodChanged } from "../billing/period-store.js";
import { createRideError } from "./errors.js";
import { insertRideEvent } from "./event-store.js";
import { findRide, listNeighbouringRides, saveRide } from "./ride-store.js";
import { getFareContext } from "./rider-store.js";

// Bounds the work of one event, which blocks every other request. No real chain is this long.
const REPRICING_LIMIT = 50;

function hasBillingChange(oldRide, newRide) {
  return (
    oldRide?.fareAgorot !== newRide.fareAgorot ||
    oldRide.distanceKm !== newRide.distanceKm ||
    isRideBillable(oldRide) !== isRideBillable(newRide)
  );
}

/** Saves `derivedRide`, and every neighbouring ride whose end or fare it changes. */
function saveDerivedRide(context, userId, derivedRide) {
  const { id, startedAt } = derivedRide;
  const storedRide = findRide(context, id);
  const neighbours = listNeighbouringRides(context, { userId, startedAt, id }, REPRICING_LIMIT);
  const oldRides = storedRide ? [...neighbours, storedRide] : neighbours;
  const oldRidesById = new Map(oldRides.map((ride) => [ride.id, ride]));
  const periodId = storedRide?.periodId ?? ensurePeriod(context, userId, startedAt);

  const newRides = insertRide(oldRides, { ...derivedRide, userId, periodId });
  const changedRides = newRides.filter((ride) => ride !== oldRidesById.get(ride.id));
  const rideIndex = changedRides.findIndex((ride) => ride.id === id);
  const repricedRides = changedRides.slice(rideIndex + 1);
  if (repricedRides.length >= REPRICING_LIMIT) throw createRideError("too_many_changes");

  for (const newRide of changedRides) {
    const oldRide = oldRidesById.get(newRide.id);
    saveRide(context, newRide);
    if (hasBillingChange(oldRide, newRide)) markPeriodChanged(context, newRide.periodId);
  }
  return changedRides[rideIndex];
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
