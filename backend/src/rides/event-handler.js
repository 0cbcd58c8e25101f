import { randomUUID } from "node:crypto";

import { deriveInspectionSeed } from "@kavli/rules/inspection-code";
import { hasValidSignature } from "@kavli/rules/ride-events";
import { MINUTE_MS } from "@kavli/rules/time";

import { createRideError } from "./errors.js";
import { getNextEventTimestamp, listRideEvents } from "./event-store.js";
import { enforceLateCancellationQuota } from "./late-cancellations.js";
import { findOwnRide } from "./own-ride.js";
import { appendRideEvent } from "./ride-projection.js";
import { findLatestRideTiming } from "./ride-store.js";
import { findDevice } from "./rider-store.js";

const CLOCK_TOLERANCE_MS = MINUTE_MS;
const MAX_EVENTS_PER_RIDE = 100;

/** Returns `claimedAt`, unless it is in the future or before `device` existed. */
export function clampTimestamp({ clock }, device, claimedAt) {
  const now = clock.now();
  if (claimedAt > now + CLOCK_TOLERANCE_MS) return now;
  if (claimedAt < device.createdAt - CLOCK_TOLERANCE_MS) return device.createdAt;
  return claimedAt;
}

function verifySignedEvent(context, userId, input) {
  const device = findDevice(context, input.deviceId);
  if (device?.userId !== userId || !hasValidSignature(input, device.key)) {
    throw createRideError("invalid_signature");
  }
  const claimedAt = Date.parse(input.occurredAt);
  const timestamp = clampTimestamp(context, device, claimedAt);
  return { device, eventId: input.eventId, timestamp, claimedAt };
}

/** An unsigned event takes the caller's device and a server time after the events it follows. */
function stampUnsignedEvent(context, rider, storedEvents) {
  const latestStartedAt = findLatestRideTiming(context, rider.userId)?.startedAt ?? 0;
  const timestamp = Math.max(getNextEventTimestamp(context, storedEvents), latestStartedAt + 1);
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
  if (storedEvents.length >= MAX_EVENTS_PER_RIDE) throw createRideError("too_many_changes");

  const { device, ...stamp } =
    input.signature === undefined
      ? stampUnsignedEvent(context, rider, storedEvents)
      : verifySignedEvent(context, userId, input);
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
