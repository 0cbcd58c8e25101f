import { randomUUID } from "node:crypto";

import { signRideEvent } from "@kavli/rules/ride-events";
import { formatIsoTimestamp } from "@kavli/rules/time";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { getSuccessBody } from "../../dev/server/api-client.js";

/** Returns helpers that make ride requests as `rider`. A `tripName` names a sample trip. */
export function createRideRequests(backend, rider) {
  function getTripFields(tripName) {
    const { validatorCode, toStopId } = getSampleTrip(backend.context, tripName);
    return { validatorCode, boardingCode: validatorCode, toStopId, toVisit: 1 };
  }

  function postRide(tripName = "bus8Km", overrides = {}) {
    const { validatorCode, toStopId } = getTripFields(tripName);
    return rider.api.post("/rides", { id: randomUUID(), validatorCode, toStopId, ...overrides });
  }

  /** Signs an event that occurred `ageMs` before the backend's present time. */
  function signEvent(type, { tripName = "bus8Km", ageMs = 0, ...overrides } = {}) {
    const event = {
      type,
      eventId: randomUUID(),
      rideId: randomUUID(),
      deviceId: rider.device.id,
      occurredAt: formatIsoTimestamp(backend.clock.now() - ageMs),
      ...(["start", "change"].includes(type) && getTripFields(tripName)),
      ...overrides
    };
    return signRideEvent(event, rider.device.key);
  }

  return {
    getTripFields,
    postRide,
    signEvent,
    startRide: async (tripName) => getSuccessBody(await postRide(tripName)).ride,
    patchRide: (rideId, body) => rider.api.patch(`/rides/${rideId}`, body),
    getRide: async (rideId) => getSuccessBody(await rider.api.get(`/rides/${rideId}`)).ride,
    listRides: async () => getSuccessBody(await rider.api.get("/standing")).rides,
    syncEvents: async (...events) =>
      getSuccessBody(await rider.api.post("/rides/sync", { events })).results
  };
}

/** Signs up a rider on `backend`, and returns it with its ride request helpers. */
export async function createRidingRider(backend, options) {
  const rider = await backend.createRider(options);
  return { ...rider, ...createRideRequests(backend, rider) };
}
