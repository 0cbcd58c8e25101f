import { deriveInspectionSeed } from "@kavli/rules/inspection-code";
import { signRideEvent } from "@kavli/rules/ride-events";
import { canCancelRide, isRideActive } from "@kavli/rules/ride-lifecycle";
import { findRideRefusal } from "@kavli/rules/ride-refusals";
import { formatIsoTimestamp, SECOND_MS } from "@kavli/rules/time";
import { createTimeOrderedUuid } from "@kavli/rules/uuid";

const DOUBLE_PRESS_WINDOW_MS = 2 * SECOND_MS;

/** `code` is a key of RIDE_REFUSAL_MESSAGES. */
export class RideRefusalError extends Error {
  constructor(code, options) {
    super(`Ride action refused: ${code}`, options);
    this.code = code;
  }
}

export function findActiveRide(rides, now) {
  return rides.findLast((ride) => isRideActive(ride, now)) ?? null;
}

/** Returns the code of the refusal that a new ride meets in the engine's `state`, or null. */
export function findStartRefusal({ standing, rides }, { isValidatorEnabled, now }) {
  return findRideRefusal({
    cardStatus: standing.cardStatus,
    isValidatorEnabled,
    hasActiveRide: findActiveRide(rides, now) !== null,
    offlineMs: standing.fetchedAt === null ? Infinity : now - standing.fetchedAt
  });
}

/**
 * Creates the rider's four actions. Each resolves to the ride once its signed event is in storage,
 * without waiting for the network, or rejects with a RideRefusalError.
 */
export function createRideActions({ store, outbox, clock, getDevice, generateUuid, onEventSaved }) {
  let previousAction = Promise.resolve();

  /** Runs actions one at a time, so that each sees the result of the one before. */
  function serializeAction(action) {
    return (...actionArguments) => {
      const result = previousAction.then(() => action(...actionArguments));
      previousAction = Promise.allSettled([result]);
      return result;
    };
  }

  const findRide = (rideId) => store.getState().rides.find(({ id }) => id === rideId);

  /**
   * Returns the current time, moved past every earlier event in case the clock was corrected
   * backwards. A start that sorted before the previous ride would be ended by it.
   */
  function getEventTimestamp() {
    const now = clock.now();
    const { rides, entries } = store.getState();
    const earlierTimes = [
      ...rides.map(({ startedAt }) => startedAt),
      ...entries
        .filter(({ isInStanding }) => !isInStanding)
        .map(({ event }) => Date.parse(event.occurredAt))
    ];
    return Math.max(now, ...earlierTimes.map((time) => time + 1));
  }

  async function saveEvent({ type, rideId, validatorCode, trip }) {
    const device = getDevice();
    if (!device) throw new RideRefusalError("sign_in_required");
    const fields = {
      eventId: generateUuid(),
      rideId,
      deviceId: device.id,
      type,
      occurredAt: formatIsoTimestamp(getEventTimestamp()),
      validatorCode,
      boardingCode: trip?.boardingCode,
      toStopId: trip?.toStopId,
      toVisit: trip?.toVisit
    };
    const event = signRideEvent(fields, device.key);
    const inspectionSeed = type === "start" ? deriveInspectionSeed(device.key, rideId) : undefined;
    try {
      await outbox.addEntry({ event, trip, inspectionSeed, status: "pending", noticeCode: null });
    } catch (cause) {
      throw new RideRefusalError("storage_failed", { cause });
    }
    onEventSaved(event.eventId);
    return findRide(rideId);
  }

  function getActiveRide(rideId) {
    const ride = findRide(rideId);
    if (!ride || !isRideActive(ride, clock.now())) throw new RideRefusalError("ride_ended");
    return ride;
  }

  function startRide({ validator, trip }) {
    const state = store.getState();
    const now = clock.now();
    const activeRide = findActiveRide(state.rides, now);
    const isDoublePress =
      activeRide?.boardingCode === trip.boardingCode &&
      activeRide.toStopId === trip.toStopId &&
      now - activeRide.startedAt < DOUBLE_PRESS_WINDOW_MS;
    if (isDoublePress) return activeRide;

    const refusalCode = findStartRefusal(state, { isValidatorEnabled: validator.enabled, now });
    if (refusalCode) throw new RideRefusalError(refusalCode);
    return saveEvent({
      type: "start",
      rideId: createTimeOrderedUuid(now, generateUuid()),
      validatorCode: validator.code,
      trip
    });
  }

  function changeDestination(rideId, trip) {
    const { validatorCode } = getActiveRide(rideId);
    return saveEvent({ type: "change", rideId, validatorCode, trip });
  }

  function endRide(rideId) {
    return saveEvent({ type: "end", rideId: getActiveRide(rideId).id });
  }

  function cancelRide(rideId) {
    if (!canCancelRide(getActiveRide(rideId), clock.now())) {
      throw new RideRefusalError("cancellation_expired");
    }
    return saveEvent({ type: "cancel", rideId });
  }

  return {
    startRide: serializeAction(startRide),
    changeDestination: serializeAction(changeDestination),
    endRide: serializeAction(endRide),
    cancelRide: serializeAction(cancelRide)
  };
}
