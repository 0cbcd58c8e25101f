import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useRideEngine } from "@/rides/ride-hooks";
import { fetchCards, removeCard, setDefaultCard } from "@/services/cards-api";

const DEPENDENT_QUERY_KEYS = [["notices"], ["trips"], ["period"]];

export function useCards() {
  return useQuery({ queryKey: ["cards"], queryFn: fetchCards });
}

/** Returns a function that reloads what a change of card affects. */
export function useRefreshCardData() {
  const queryClient = useQueryClient();
  const rideEngine = useRideEngine();
  return async function refreshCardData() {
    for (const queryKey of DEPENDENT_QUERY_KEYS) queryClient.invalidateQueries({ queryKey });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: ["cards"] }),
      rideEngine.refreshStanding()
    ]);
  };
}

export function useSetDefaultCard() {
  return useMutation({ mutationFn: setDefaultCard, onSuccess: useRefreshCardData() });
}

export function useRemoveCard() {
  return useMutation({ mutationFn: removeCard, onSuccess: useRefreshCardData() });
}
