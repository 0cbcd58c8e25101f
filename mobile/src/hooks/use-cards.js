import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useRideEngine } from "@/rides/ride-hooks";
import { fetchCards, removeCard, setDefaultCard } from "@/services/cards-api";

export function useCards() {
  return useQuery({ queryKey: ["cards"], queryFn: fetchCards });
}

/** Returns a function that reloads what a change of card affects: cards, bills and standing. */
export function useRefreshCardData() {
  const queryClient = useQueryClient();
  const rideEngine = useRideEngine();
  return () => Promise.allSettled([queryClient.invalidateQueries(), rideEngine.refreshStanding()]);
}

export function useSetDefaultCard() {
  return useMutation({ mutationFn: setDefaultCard, onSuccess: useRefreshCardData() });
}

export function useRemoveCard() {
  return useMutation({ mutationFn: removeCard, onSuccess: useRefreshCardData() });
}
