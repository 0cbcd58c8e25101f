/**
 * An endpoint is a stop, or a { lat, lon } position, which has no `id`. A plan is
 * { from, to, journeys, plannedAt }.
 */
import { getDistanceKm } from "@kavli/rules/distance";
import { formatIsoTimestamp, MINUTE_MS } from "@kavli/rules/time";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useRideEngine } from "@/rides/ride-hooks";
import { fetchJourneys } from "@/services/plan-api";
import { useLanguageStore } from "@/state/language-store";

const SELECTED_JOURNEY_KEY = ["selected-journey"];
const MAX_SAVED_PLANS = 10;
// Positions within this distance count as the same end of a pair.
const SAME_POSITION_KM = 0.5;

const formatEndpoint = ({ id, lat, lon }) => id ?? `${lat.toFixed(4)},${lon.toFixed(4)}`;
const getSavedPlanKey = ({ from, to }) => ["saved-plan", from.id ?? null, to.id ?? null];

/** Keeps `plan` in the persisted query cache as the last plan of its pair. */
function savePlan(queryClient, plan) {
  queryClient.setQueryData(getSavedPlanKey(plan), plan);
  const expiredEntries = queryClient
    .getQueriesData({ queryKey: ["saved-plan"] })
    .sort(([, left], [, right]) => right.plannedAt - left.plannedAt)
    .slice(MAX_SAVED_PLANS);
  for (const [queryKey] of expiredEntries) queryClient.removeQueries({ queryKey });
}

function findSavedPlan(queryClient, { from, to }) {
  const plan = queryClient.getQueryData(getSavedPlanKey({ from, to }));
  if (!plan) return undefined;
  const distanceKm = Math.max(getDistanceKm(plan.from, from), getDistanceKm(plan.to, to));
  return distanceKm <= SAME_POSITION_KM ? plan : undefined;
}

/**
 * Returns { query, plan, hasFailed }. After a failure, `plan` is the last one saved for the pair,
 * if any. `mode` is "now", "depart" or "arrive". A plan for now refreshes while `isEnabled`.
 */
export function usePlan({ from, to, mode, timestamp, isEnabled }) {
  const queryClient = useQueryClient();
  const { clock } = useRideEngine();
  const language = useLanguageStore((state) => state.language);
  const time = mode === "now" ? undefined : formatIsoTimestamp(timestamp);
  const params = { from: formatEndpoint(from), to: formatEndpoint(to), mode, time };

  const query = useQuery({
    queryKey: ["plan", params, language],
    async queryFn({ signal }) {
      const journeys = await fetchJourneys(params, signal);
      const plan = { from, to, journeys, plannedAt: clock.now() };
      savePlan(queryClient, plan);
      return plan;
    },
    enabled: isEnabled,
    refetchInterval: mode === "now" && MINUTE_MS,
    gcTime: MINUTE_MS,
    meta: { isPersisted: false }
  });
  // A retry clears `isError` while it runs, and the saved plan must stay on screen meanwhile.
  const hasFailed = query.isError || query.errorUpdatedAt > query.dataUpdatedAt;
  const plan = hasFailed ? findSavedPlan(queryClient, { from, to }) : query.data;
  return { query, plan, hasFailed };
}

/** Returns the { journey, liveUntil } that the Map screen shows, or undefined. */
export function useSelectedJourney() {
  return useQueryClient().getQueryData(SELECTED_JOURNEY_KEY);
}

export function useSelectJourney() {
  const queryClient = useQueryClient();
  return (selection) => queryClient.setQueryData(SELECTED_JOURNEY_KEY, selection);
}

/** Returns the distinct stops at which saved plans begin or end. */
export function useSavedStops() {
  const stops = useQueryClient()
    .getQueriesData({ queryKey: ["saved-plan"] })
    .flatMap(([, plan]) => [plan.from, plan.to])
    .filter((endpoint) => endpoint.id);
  return [...new Map(stops.map((stop) => [stop.id, stop])).values()];
}
