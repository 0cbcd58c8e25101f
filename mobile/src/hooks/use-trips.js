import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { useScreenActive } from "@/hooks/use-screen-active";
import { useRides } from "@/rides/ride-hooks";
import { fetchPeriodDetail, fetchRide, fetchTripsPage } from "@/services/trips-api";

const TRIP_PAGES_KEY = ["trips", "pages"];

/** Returns the periods of every loaded page of `useTrips`, newest first. */
export const listLoadedPeriods = (data) => data?.pages.flatMap((page) => page.periods) ?? [];

/** The paged periods with their rides. The tab stays mounted, so each focus refetches them. */
export function useTrips() {
  return useInfiniteQuery({
    queryKey: TRIP_PAGES_KEY,
    queryFn: ({ pageParam }) => fetchTripsPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextBefore,
    staleTime: 0,
    subscribed: useScreenActive()
  });
}

export function usePeriodDetail(periodId) {
  return useQuery({
    queryKey: ["period", periodId],
    queryFn: () => fetchPeriodDetail(periodId),
    staleTime: 0
  });
}

/**
 * Returns { ride, query }. `ride` is the phone's copy while that is unsynced, and otherwise the
 * server's. Until the server responds, any copy on the phone is used, or `ride` is undefined.
 */
export function useRideDetail(rideId) {
  const queryClient = useQueryClient();
  const hasRideId = ({ id }) => id === rideId;
  const localRide = useRides().find(hasRideId);
  const isUnsynced = localRide !== undefined && localRide.syncState !== "synced";
  const query = useQuery({
    queryKey: ["trips", "ride", rideId],
    queryFn: () => fetchRide(rideId),
    enabled: !isUnsynced,
    staleTime: 0,
    initialData: () =>
      listLoadedPeriods(queryClient.getQueryData(TRIP_PAGES_KEY))
        .flatMap((period) => period.rides)
        .find(hasRideId),
    initialDataUpdatedAt: () => queryClient.getQueryState(TRIP_PAGES_KEY)?.dataUpdatedAt,
    meta: { isPersisted: false }
  });
  return { ride: isUnsynced ? localRide : (query.data ?? localRide), query };
}
