import {
  deriveInspectionSeed,
  getInspectionSlot,
  isInspectionCodeAuthentic,
  parseInspectionCode
} from "@kavli/rules/inspection-code";
import { getValidUntil } from "@kavli/rules/ride-lifecycle";

import { ApiError } from "../core/errors.js";
import { admitOfflineEvent } from "../rides/admission.js";
import { listRideEvents } from "../rides/event-store.js";
import { clampTimestamp } from "../rides/event-timestamps.js";
import { appendRideEvent } from "../rides/ride-projection.js";
import { findLatestRideTiming, findRide } from "../rides/ride-store.js";
import { findDevice } from "../rides/rider-store.js";

const SLOT_TOLERANCE = 1;
const TRIP_KEY_FIELDS = ["boardingCode", "toStopId", "toVisit"];

/** A stored trip takes precedence, because an import may have changed its line since. */
function findClaimedTrip(context, claims, userId) {
  const storedEvent = listRideEvents(context, { userId, rideId: claims.id }).find(({ trip }) =>
    TRIP_KEY_FIELDS.every((field) => trip?.[field] === claims[field])
  );
  if (storedEvent) return storedEvent.trip;
  try {
    return admitOfflineEvent(context, { ...claims, type: "start", userId });
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

/** Returns { claims, device, trip, ride } for a code that the app made, and null for any other. */
function authenticateTicket(context, code) {
  const claims = parseInspectionCode(code);
  const device = claims && findDevice(context, claims.deviceId);
  if (!device || !isInspectionCodeAuthentic(code, claims, device.key)) return null;

  const ride = findRide(context, claims.id);
  const isConsistent = ride
    ? ride.deviceId === device.id && ride.boardingCode === claims.boardingCode
    : claims.startedAt <= (device.signedOutAt ?? Infinity);
  const trip = isConsistent ? findClaimedTrip(context, claims, device.userId) : null;
  return trip && { claims, device, trip, ride };
}

/** Validity follows the trip in the code, since a change of destination may not have synced. */
function findInvalidReason(context, { claims, device, trip, ride }) {
  const now = context.clock.now();
  if (ride?.state === "cancelled") return "cancelled";

  const hasEnded = ride
    ? ride.state !== "active"
    : findLatestRideTiming(context, device.userId)?.startedAt > claims.startedAt;
  const startedAt = ride?.startedAt ?? claims.startedAt;
  if (hasEnded || now >= getValidUntil({ ...trip, startedAt })) return "ended";

  return Math.abs(claims.slot - getInspectionSlot(now)) > SLOT_TOLERANCE ? "stale" : null;
}

/** Records the inspection, and the ride too if it has not synced. Returns the ride. */
function recordInspection(context, { claims, device, trip, ride }, inspectorId) {
  const rideKey = { userId: device.userId, rideId: claims.id };
  const appendEvent = (fields) =>
    appendRideEvent(context, listRideEvents(context, rideKey), { ...rideKey, trip, ...fields });

  if (!ride) {
    appendEvent({
      eventId: "start-from-inspection",
      type: "start",
      timestamp: clampTimestamp(context, { device, claimedAt: claims.startedAt, storedEvents: [] }),
      claimedAt: claims.startedAt,
      deviceId: device.id,
      validatorCode: claims.validatorCode,
      inspectionSeed: deriveInspectionSeed(device.key, claims.id)
    });
  }
  const isAlreadyRecorded = trip.distanceKm <= (ride?.inspectedDistanceKm ?? -1);
  if (isAlreadyRecorded) return ride;
  const eventId = `inspect-${trip.distanceKm}`;
  return appendEvent({ eventId, type: "inspect", timestamp: context.clock.now(), inspectorId });
}

/**
 * Checks the inspection `code` and returns { reason, ride }. `reason` is "valid", "stale", "ended",
 * "cancelled" or "forged". `ride` is null if the server knows none. Call it inside a transaction.
 */
export function inspectTicket(context, code, inspectorId) {
  const ticket = authenticateTicket(context, code);
  if (!ticket) return { reason: "forged", ride: null };
  const invalidReason = findInvalidReason(context, ticket);
  if (invalidReason) return { reason: invalidReason, ride: ticket.ride };
  const ride = recordInspection(context, ticket, inspectorId);
  return { reason: "valid", ride: { ...ride, ...ticket.trip } };
}
