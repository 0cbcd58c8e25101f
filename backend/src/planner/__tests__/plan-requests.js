import { getSuccessBody } from "../../../../dev/server/api-client.js";

export const getPlanPath = (query) => `/plan?${new URLSearchParams(query)}`;

export async function fetchJourneys({ api }, query, headers) {
  return getSuccessBody(await api.get(getPlanPath(query), headers)).journeys;
}

export const listRideLegs = (journey) => journey.legs.filter((leg) => leg.mode !== "walk");
