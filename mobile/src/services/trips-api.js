import { deserializeRide } from "@kavli/rules/ride-json";

import { apiClient } from "@/services/api-client";

const deserializeRidesOf = (owner) => ({ ...owner, rides: owner.rides.map(deserializeRide) });

/** Returns { periods, nextBefore }: the periods that start before the date `before`, if given. */
export async function fetchTripsPage(before) {
  const { data } = await apiClient.get("/trips", { params: { before } });
  return { ...data, periods: data.periods.map(deserializeRidesOf) };
}

export async function fetchPeriodDetail(periodId) {
  const { data } = await apiClient.get(`/periods/${encodeURIComponent(periodId)}`);
  return deserializeRidesOf(data);
}

export async function fetchRide(rideId) {
  const { data } = await apiClient.get(`/rides/${encodeURIComponent(rideId)}`);
  return deserializeRide(data.ride);
}
