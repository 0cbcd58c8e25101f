import { ApiError, NOT_FOUND } from "../core/errors.js";
import { findRide } from "../rides/ride-store.js";

/** Returns the ride with `rideId`, or throws a 404 if it is missing or another rider's. */
export function requireOwnRide(context, userId, rideId) {
  const ride = findRide(context, rideId);
  if (ride?.userId !== userId) throw new ApiError(NOT_FOUND);
  return ride;
}
