/**
 * The two admission policies for a rider's event. Each throws an ApiError to refuse the event, and
 * returns the trip that the event names, if it names one.
 */
import { RIDE_STATE_BY_EVENT_TYPE } from "@kavli/rules/ride-events";
import { canCancelRide, isRideActive } from "@kavli/rules/ride-lifecycle";
import { findRideRefusal } from "@kavli/rules/ride-refusals";

import { getCardStatus, hasEverHadCard } from "../cards/card-store.js";
import { createRideError } from "./errors.js";
import { hasActiveRide } from "./ride-store.js";
import { resolveBoarding, resolveLiveTrip, resolveOfflineTrip } from "./trip-resolver.js";

function admitLiveStart(context, event) {
  const { validator, boarding } = resolveBoarding(context, event);
  const refusalCode = findRideRefusal({
    cardStatus: getCardStatus(context, event.userId),
    isValidatorEnabled: validator.enabled,
    hasActiveRide: hasActiveRide(context, event.userId, event.timestamp)
  });
  if (refusalCode) throw createRideError(refusalCode);
  return resolveLiveTrip(boarding, event);
}

/** For POST and PATCH /rides: applies every rule to the present state. */
export function admitLiveEvent(context, event, ride) {
  if (event.type === "start") return admitLiveStart(context, event);
  const isRepeat = ride.state === RIDE_STATE_BY_EVENT_TYPE[event.type];
  if (isRepeat) return undefined;
  if (!isRideActive(ride, event.timestamp)) throw createRideError("ride_ended");
  if (event.type === "cancel" && !canCancelRide(ride, event.timestamp)) {
    throw createRideError("cancellation_expired");
  }
  if (event.type !== "change") return undefined;
  return resolveLiveTrip(resolveBoarding(context, event).boarding, event);
}

/** For a ticket that was already shown: refuses only what an unmodified app cannot send. */
export function admitOfflineEvent(context, event) {
  if (event.type === "end" || event.type === "cancel") return undefined;
  const trip = resolveOfflineTrip(context, event);
  if (!context.network.wasValidatorEverEnabled(event.validatorCode)) {
    throw createRideError("not_available");
  }
  if (!hasEverHadCard(context, event.userId)) throw createRideError("card_required");
  return trip;
}
