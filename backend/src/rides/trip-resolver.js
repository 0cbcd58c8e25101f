import { createTrip, findDestinationStop } from "@kavli/rules/destinations";

import { createRideError } from "./errors.js";

/** Returns stop `stopId` in the form of a line's stop, without a schedule, or null. */
function findUnscheduledStop({ network }, stopId) {
  const stop = network.getStop(stopId);
  return stop && { ...stop, stopId, visit: 1, offsetSeconds: null };
}

/** Returns the scanned `validator` and the `boarding`, which the rider may have corrected. */
export function resolveBoarding({ network }, { validatorCode, boardingCode }) {
  const scanned = network.resolveValidator(validatorCode);
  const boarding =
    boardingCode === validatorCode ? scanned : network.resolveValidator(boardingCode);
  if (!scanned || scanned.line.mode !== boarding?.line.mode) {
    throw createRideError("unknown_validator");
  }
  return { validator: scanned.validator, boarding };
}

/** Returns the trip to `destination` ({ toStopId, toVisit }), which must be on today's line. */
export function resolveLiveTrip(boarding, destination) {
  const toStop = findDestinationStop(boarding, destination);
  if (!toStop) throw createRideError("unknown_stop");
  return createTrip(boarding, toStop);
}

/** Like `resolveLiveTrip`, but accepts any known stop: the phone's catalogue may be outdated. */
export function resolveOfflineTrip(context, claims) {
  const { boarding } = resolveBoarding(context, claims);
  const toStop =
    findDestinationStop(boarding, claims) ?? findUnscheduledStop(context, claims.toStopId);
  if (!toStop) throw createRideError("unknown_stop");
  return createTrip(boarding, toStop);
}
