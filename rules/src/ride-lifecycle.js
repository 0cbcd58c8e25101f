/**
 * Derives one ride from its events. An event here is resolved: { eventId, rideId, type,
 * timestamp }, with the `trip` that it names and, for a start, `deviceId`, `validatorCode` and
 * `inspectionSeed`.
 *
 * Riders send start, change, end and cancel. The server adds inspect, dispute and the three back
 * office decisions: correct, void and reject.
 */
import { getFareTerms, priceTrip } from "./fares.js";
import { MINUTE_MS, SECOND_MS } from "./time.js";

const FREE_CANCELLATION_MS = 2 * MINUTE_MS;
const AUTO_CLOSE_DELAY_MS = 60 * MINUTE_MS;

// Inspections apply before the rider's events, so that a backdated cancel cannot precede them.
const PRIORITY_BY_EVENT_TYPE = {
  inspect: 0,
  change: 1,
  end: 1,
  cancel: 1,
  dispute: 2,
  correct: 2,
  void: 2,
  reject: 2
};

function getExpectedArrival({ startedAt, durationSeconds }) {
  return startedAt + durationSeconds * SECOND_MS;
}

/** Returns the timestamp at which the ticket closes unless the rider ends it first. */
export function getValidUntil(ride) {
  return getExpectedArrival(ride) + AUTO_CLOSE_DELAY_MS;
}

/** Returns the last timestamp at which cancelling `ride` is free. */
export function getCancellationDeadline(ride) {
  return ride.startedAt + FREE_CANCELLATION_MS;
}

export function isRideActive(ride, now) {
  return ride.state === "active" && now < getValidUntil(ride);
}

export function canCancelRide(ride, now) {
  return now <= getCancellationDeadline(ride) && ride.inspectedDistanceKm === null;
}

/** Returns `ride` as of `now`: an active ride whose validity has passed is completed. */
export function applyAutoClose(ride, now) {
  if (ride.state !== "active" || isRideActive(ride, now)) return ride;
  return { ...ride, state: "completed", endedAt: getValidUntil(ride) };
}

function setTrip(ride, trip, fareTerms) {
  const distanceKm = Math.max(trip.distanceKm, ride.inspectedDistanceKm ?? 0);
  return { ...ride, ...trip, distanceKm, ...priceTrip({ mode: trip.mode, distanceKm }, fareTerms) };
}

function closeRide(ride, state, timestamp) {
  const endedAt = Math.min(timestamp, ride.endedAt ?? getValidUntil(ride));
  return { ...ride, state, endedAt: Math.max(endedAt, ride.startedAt) };
}

function applyInspection(ride, { trip }, fareTerms) {
  const inspectedDistanceKm = Math.max(trip.distanceKm, ride.inspectedDistanceKm ?? 0);
  const inspectedRide = { ...ride, inspectedDistanceKm };
  return trip.distanceKm > ride.distanceKm
    ? setTrip(inspectedRide, trip, fareTerms)
    : inspectedRide;
}

function applyCorrection(ride, { trip, timestamp }, fareTerms) {
  const distanceKm = Math.min(trip.distanceKm, ride.distanceKm);
  const uninspectedRide = { ...ride, inspectedDistanceKm: null };
  const correctedRide = setTrip(uninspectedRide, { ...trip, distanceKm }, fareTerms);
  return closeRide(correctedRide, "completed", timestamp);
}

function applyRiderEvent(ride, { type, trip, timestamp }, fareTerms) {
  // An event that shares its timestamp with the end of the ride still applies.
  if (timestamp > (ride.endedAt ?? getValidUntil(ride))) return ride;
  if (type === "change") {
    return trip.boardingCode === ride.boardingCode ? setTrip(ride, trip, fareTerms) : ride;
  }
  const isFreeCancellation = type === "cancel" && canCancelRide(ride, timestamp);
  return closeRide(ride, isFreeCancellation ? "cancelled" : "completed", timestamp);
}

/**
 * Returns the ride that `startEvent` creates. `fareContext` is { pricing, discountGrants }.
 * The ride has a price but no fare yet: `insertRide` in ride-history.js applies transfers.
 */
export function createRide(startEvent, fareContext) {
  const { rideId, deviceId, validatorCode, inspectionSeed, timestamp, trip } = startEvent;
  const ride = {
    id: rideId,
    deviceId,
    validatorCode,
    inspectionSeed,
    state: "active",
    startedAt: timestamp,
    endedAt: null,
    inspectedDistanceKm: null
  };
  return setTrip(ride, trip, getFareTerms(fareContext, timestamp));
}

/** Returns `ride` after `event`, which is of any type but start. */
export function applyRideEvent(ride, event, fareContext) {
  if (ride.state === "cancelled" && !event.overridesCancellation) return ride;
  const fareTerms = getFareTerms(fareContext, ride.startedAt);
  switch (event.type) {
    case "inspect":
      return applyInspection(ride, event, fareTerms);
    case "dispute":
      return closeRide(ride, "disputed", event.timestamp);
    case "correct":
      return applyCorrection(ride, event, fareTerms);
    case "void":
      return closeRide(ride, "cancelled", event.timestamp);
    case "reject":
      return closeRide(ride, "completed", event.timestamp);
    default:
      return applyRiderEvent(ride, event, fareTerms);
  }
}

function compareEvents(left, right) {
  return (
    PRIORITY_BY_EVENT_TYPE[left.type] - PRIORITY_BY_EVENT_TYPE[right.type] ||
    left.timestamp - right.timestamp ||
    (left.eventId < right.eventId ? -1 : 1)
  );
}

/** Returns the ride that `events` describe, in any order, or null if they lack its start. */
export function deriveRide(events, fareContext) {
  const startEvent = events.find((event) => event.type === "start");
  if (!startEvent) return null;
  return events
    .filter((event) => event.type !== "start")
    .sort(compareEvents)
    .reduce(
      (ride, event) => applyRideEvent(ride, event, fareContext),
      createRide(startEvent, fareContext)
    );
}
