import { ApiError, NOT_FOUND } from "../core/errors.js";
import { findRide } from "./ride-store.js";

/** Returns the ride with `rideId`, or null. Throws a 404 if it belongs to another rider. */
export function findOwnRide(context, userId, rideId) {
  const ride = findRide(context, rideId);
  if (ride && ride.userId !== userId) throw new ApiError(NOT_FOUND);
  return ride;
}

/** Like `findOwnRide`, but a missing ride is a 404 too. */
export function requireOwnRide(context, userId, rideId) {
  const ride = findOwnRide(context, userId, rideId);
  if (!ride) throw new ApiError(NOT_FOUND);
  return ride;
}
