import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";
import { getPeriodAt } from "@kavli/rules/periods";
import { insertRide } from "@kavli/rules/ride-history";
import { serializeRide } from "@kavli/rules/ride-json";
import { applyAutoClose, createRide } from "@kavli/rules/ride-lifecycle";

import { UNKNOWN_STANDING } from "@/rides/standing";

export const BUS_TRIP = {
  mode: "bus",
  lineNumber: "18",
  operatorName: { en: "Dan" },
  fromStopName: { en: "Arlozorov" },
  toStopName: { en: "Balfour" },
  distanceKm: 8,
  durationSeconds: 1800
};

/** Returns a completed 8 km bus ride in internal form. It ends 90 minutes after `isoTime`. */
export function createCompletedRide(id, isoTime, overrides) {
  const ride = createRide(
    { rideId: id, timestamp: Date.parse(isoTime), trip: BUS_TRIP },
    { pricing: INITIAL_PRICING, discountGrants: [] }
  );
  const [pricedRide] = insertRide([], ride);
  return { ...applyAutoClose(pricedRide, Infinity), ...overrides };
}

/** Returns the period that contains `rides`, billed per ride. Its id is its start date. */
export function createPeriod(rides, overrides) {
  const { start, end } = getPeriodAt(rides[0].startedAt, INITIAL_PRICING.utcOffsets);
  const agorot = rides.length * 800;
  const amounts = {
    payPerRideAgorot: agorot,
    optimalAgorot: agorot,
    chargedAgorot: 0,
    waivedAgorot: 0
  };
  return { id: start, start, end, state: "open", rides, ...amounts, ...overrides };
}

export function createTripsResponse(periods, nextBefore = null) {
  const serializePeriod = (period) => ({ ...period, rides: period.rides.map(serializeRide) });
  return { periods: periods.map(serializePeriod), nextBefore };
}

/** Returns the API route that sets the app's corrected clock to `serverTime`. */
export function createClockRoute(serverTime) {
  return { "GET /standing": { ...UNKNOWN_STANDING, serverTime } };
}
