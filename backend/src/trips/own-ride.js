import { ApiError, NOT_FOUND } from "../core/errors.js";
import { findOwnRide } from "../rides/event-handler.js";

/** Returns the ride with `rideId`, or throws a 404 if it is missing or another rider's. */
export function requireOwnRide(context, userId, rideId) {
  const ride = findOwnRide(context, userId, rideId);
  if (!ride) throw new ApiError(NOT_FOUND);
  return ride;
}
