/** Rules that relate the rides of one rider to each other: overlaps and transfer chains. */
import { calculateFare } from "./fares.js";
import { getValidUntil } from "./ride-lifecycle.js";

/** Orders rides by ascending `startedAt`, then by `id`. */
export function compareRides(left, right) {
  return left.startedAt - right.startedAt || (left.id < right.id ? -1 : 1);
}

export function isRideBillable(ride) {
  return ride.state !== "cancelled";
}

function endBeforeNextRide(ride, nextRide) {
  if (!nextRide || !isRideBillable(ride)) return ride;
  const endedAt = Math.min(ride.endedAt ?? getValidUntil(ride), nextRide.startedAt);
  if (endedAt === ride.endedAt) return ride;
  return { ...ride, endedAt, state: ride.state === "active" ? "completed" : ride.state };
}

function updateFare(ride, previousRide) {
  const fare = isRideBillable(ride)
    ? calculateFare(ride, previousRide)
    : { fareAgorot: 0, transferCreditAgorot: null };
  const isUnchanged =
    fare.fareAgorot === ride.fareAgorot && fare.transferCreditAgorot === ride.transferCreditAgorot;
  return isUnchanged ? ride : { ...ride, ...fare };
}

/**
 * Returns `rides` in time order with `newRide` inserted, replacing any ride with its id. Each ride
 * ends no later than the start of the next, and fares are recalculated from `newRide` onwards.
 * Unchanged rides keep their object identity.
 *
 * `rides` must reach back to the latest billable ride before `newRide`, if there is one.
 */
export function insertRide(rides, newRide) {
  const sortedRides = [...rides.filter(({ id }) => id !== newRide.id), newRide].sort(compareRides);
  const newRideIndex = sortedRides.indexOf(newRide);
  let previousBillableRide;
  return sortedRides.map((ride, index) => {
    const endedRide = endBeforeNextRide(ride, sortedRides[index + 1]);
    const result = index < newRideIndex ? endedRide : updateFare(endedRide, previousBillableRide);
    if (isRideBillable(result)) previousBillableRide = result;
    return result;
  });
}
