import { MINUTE_MS } from "@kavli/rules/time";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { fetchStops } from "@/services/plan-api";

export function useStopSearch(searchText) {
  return useQuery({
    queryKey: ["stops", searchText],
    queryFn: ({ signal }) => fetchStops(searchText, signal),
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    meta: { isPersisted: false }
  });
}
