import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchFeedback, sendFeedback } from "@/services/feedback-api";

// A dispute changes the state of its ride, so the lists of rides are refetched too.
const AFFECTED_QUERY_KEYS = [["feedback"], ["trips"], ["period"]];

export function useFeedback() {
  return useQuery({ queryKey: ["feedback"], queryFn: fetchFeedback, staleTime: 0 });
}

export function useSendFeedback() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendFeedback,
    onSuccess() {
      for (const queryKey of AFFECTED_QUERY_KEYS) queryClient.invalidateQueries({ queryKey });
    }
  });
}
