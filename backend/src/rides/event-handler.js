import { randomUUID } from "node:crypto";

import { deriveInspectionSeed } from "@kavli/rules/inspection-code";
import { hasValidSignature } from "@kavli/rules/ride-events";

import { createRideError } from "./errors.js";
import { listRideEvents } from "./event-store.js";
import { clampTimestamp, getServerTimestamp } from "./event-timestamps.js";
import { enforceLateCancellationQuota } from "./late-cancellations.js";
import { findOwnRide } from "./own-ride.js";
import { appendRideEvent } from "./ride-projection.js";
import { findDevice } from "./rider-store.js";

// Counted per ride and event type, so that a ride at the limit of changes can still be ended.
const MAX_EVENTS_PER_TYPE = 100;

function verifySignedEvent(context, userId, input, storedEvents) {
  const device = findDevice(context, input.deviceId);
  if (device?.userId !== userId || !hasValidSignature(input, device.key)) {
    throw createRideError("invalid_signature");
  }
  const claimedAt = Date.parse(input.occurredAt);
  const timestamp = clampTimestamp(context, { device, claimedAt, storedEvents });
  return { device, eventId: input.eventId, timestamp, claimedAt };
}

/** An unsigned event takes the caller's device and a server time after the events it follows. */
function stampUnsignedEvent(context, rider, storedEvents) {
  const timestamp = getServerTimestamp(context, rider.userId, storedEvents);
  return { device: findDevice(context, rider.deviceId), eventId: randomUUID(), timestamp };
}

/**
 * The one handler for a rider's event, whichever route delivered it. `admitEvent` is a policy from
 * admission.js. Returns the ride, or null if its start has not arrived. A repeated event changes
 * nothing. Call it inside a transaction.
 */
export function handleRideEvent(context, rider, input, admitEvent) {
  const { userId } = rider;
  const { rideId, type } = input;
  const oldRide = findOwnRide(context, userId, rideId);
  if (oldRide && type === "start") return oldRide;

  const storedEvents = listRideEvents(context, { userId, rideId });
  if (storedEvents.some(({ eventId }) => eventId === input.eventId)) return oldRide;
  const sameTypeCount = storedEvents.filter((event) => event.type === type).length;
  if (sameTypeCount >= MAX_EVENTS_PER_TYPE) throw createRideError("too_many_changes");

  const { device, ...stamp } =
    input.signature === undefined
      ? stampUnsignedEvent(context, rider, storedEvents)
      : verifySignedEvent(context, userId, input, storedEvents);
  const trip = admitEvent(context, { ...input, ...stamp, userId }, oldRide);
  const event = { userId, rideId, type, ...stamp, deviceId: device.id, trip };
  if (type === "start") {
    event.validatorCode = input.validatorCode;
    event.inspectionSeed = deriveInspectionSeed(device.key, rideId);
  }

  const ride = appendRideEvent(context, storedEvents, event);
  const isNewlyCancelled = ride?.state === "cancelled" && oldRide?.state !== "cancelled";
  return isNewlyCancelled ? enforceLateCancellationQuota(context, ride) : ride;
}
