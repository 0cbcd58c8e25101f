import { INITIAL_PRICING } from "../initial-pricing.js";
import { insertRide } from "../ride-history.js";
import { createRide } from "../ride-lifecycle.js";
import { MINUTE_MS } from "../time.js";

export const START_TIME = Date.parse("2027-01-10T08:00:00Z");
export const FARE_CONTEXT = { pricing: INITIAL_PRICING, discountGrants: [] };

export const getTimeAtMinute = (minute) => START_TIME + minute * MINUTE_MS;

export function buildTrip(overrides) {
  const defaults = { boardingCode: "100001", mode: "bus", toStopId: "B", toVisit: 1 };
  return { ...defaults, distanceKm: 8, durationSeconds: 1200, ...overrides };
}

/** Builds a resolved event of the ride "ride", `minute` minutes after START_TIME. */
export function buildEvent(type, minute, tripOverrides) {
  const timestamp = getTimeAtMinute(minute);
  return {
    eventId: `${type}-${minute}`,
    rideId: "ride",
    type,
    timestamp,
    trip: buildTrip(tripOverrides)
  };
}

export function buildRide(minute, tripOverrides) {
  const startEvent = { ...buildEvent("start", minute, tripOverrides), rideId: `ride-${minute}` };
  return createRide(startEvent, FARE_CONTEXT);
}

export const buildHistory = (rides) => rides.reduce(insertRide, []);
