import { apiClient } from "@/services/api-client";

export async function fetchStops(searchText, signal) {
  const { data } = await apiClient.get("/stops", { params: { q: searchText }, signal });
  return data.stops;
}

/** `params` is { from, to, mode, time }, as GET /plan takes them. */
export async function fetchJourneys(params, signal) {
  const { data } = await apiClient.get("/plan", { params, signal });
  return data.journeys;
}
