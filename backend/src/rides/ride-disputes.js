/** Back office changes to a ride. Each is a new event, and returns the ride after it. */
import { randomUUID } from "node:crypto";

import { getDistanceKm } from "@kavli/rules/distance";

import { OfficeError } from "../core/errors.js";
import { listRideEvents } from "./event-store.js";
import { getServerTimestamp } from "./event-timestamps.js";
import { appendRideEvent } from "./ride-projection.js";

function appendServerEvent(context, { userId, id: rideId }, fields) {
  const storedEvents = listRideEvents(context, { userId, rideId });
  const timestamp = getServerTimestamp(context, userId, storedEvents);
  const event = { userId, rideId, eventId: randomUUID(), timestamp, ...fields };
  return appendRideEvent(context, storedEvents, event);
}

function getKnownStop({ network }, stopId) {
  const stop = network.getStop(stopId);
  if (!stop) throw new OfficeError(`No stop has the id "${stopId}"`);
  return stop;
}

export function markRideDisputed(context, ride) {
  return appendServerEvent(context, ride, { type: "dispute" });
}

/** Bills a ride that its rider cancelled, until the back office decides on the cancellation. */
export function disputeCancellation(context, ride) {
  return appendServerEvent(context, ride, { type: "dispute", overridesCancellation: true });
}

export function voidRide(context, ride) {
  return appendServerEvent(context, ride, { type: "void" });
}

export function rejectRideDispute(context, ride) {
  return appendServerEvent(context, ride, { type: "reject" });
}

/** Replaces the stops of `ride`. An omitted stop id keeps the ride's own. */
export function correctRideStops(context, ride, stopIds) {
  const fromStop = getKnownStop(context, stopIds.fromStopId ?? ride.fromStopId);
  const toStop = getKnownStop(context, stopIds.toStopId ?? ride.toStopId);
  if (fromStop.id === toStop.id) {
    throw new OfficeError(`A ride cannot start and end at stop "${toStop.id}"`);
  }
  const trip = {
    mode: ride.mode,
    fromStopId: fromStop.id,
    fromStopName: fromStop.name,
    toStopId: toStop.id,
    toStopName: toStop.name,
    distanceKm: getDistanceKm(fromStop, toStop)
  };
  return appendServerEvent(context, ride, { type: "correct", trip });
}
