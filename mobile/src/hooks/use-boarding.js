import { HOUR_MS, SECOND_MS } from "@kavli/rules/time";
import { replaceEqualDeep, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";
import { useCatalogue } from "@/rides/ride-hooks";
import { fetchBoarding } from "@/services/validators-api";

// Longer than any ride, so that a code that only the server knew still works for that ride offline.
const SERVER_ANSWER_RETENTION_MS = 12 * HOUR_MS;
const CATALOGUE_READ_RETENTION_MS = 2 * SECOND_MS;

function getCatalogueQueryOptions(catalogue, code) {
  return {
    queryKey: ["boarding", "catalogue", code],
    queryFn: () => catalogue.findBoarding(code),
    staleTime: CATALOGUE_READ_RETENTION_MS,
    gcTime: CATALOGUE_READ_RETENTION_MS,
    meta: { isPersisted: false }
  };
}

/** Returns a function that reads a code from the catalogue, for the first render of useBoarding. */
export function usePrefetchBoarding() {
  const queryClient = useQueryClient();
  const catalogue = useCatalogue();
  return (code) => queryClient.prefetchQuery(getCatalogueQueryOptions(catalogue, code));
}

function getStatus({ boarding, isUnknown, localQuery, serverQuery }) {
  if (isUnknown) return "unknown";
  if (boarding) return "ready";
  return localQuery.isPending || serverQuery.isFetching || !serverQuery.isError
    ? "loading"
    : "unreachable";
}

/**
 * Resolves validator `code`, which is null if malformed. The catalogue answers first, and the server
 * overrides it whenever it answers. `status` is "loading", "ready", "unknown" or "unreachable".
 */
export function useBoarding(code) {
  const catalogue = useCatalogue();
  const isFirstFrameDrawn = useIsFirstFrameDrawn();
  const enabled = code !== null;
  const localQuery = useQuery({ ...getCatalogueQueryOptions(catalogue, code), enabled });
  const serverQuery = useQuery({
    queryKey: ["boarding", "server", code],
    queryFn: () => fetchBoarding(code),
    staleTime: 0,
    gcTime: SERVER_ANSWER_RETENTION_MS,
    meta: { isPersisted: false },
    enabled: enabled && isFirstFrameDrawn
  });

  const hasServerAnswered = serverQuery.isFetchedAfterMount && serverQuery.isSuccess;
  const localBoarding = localQuery.data;
  const serverBoarding = hasServerAnswered || localBoarding === null ? serverQuery.data : undefined;
  // An answer equal to the catalogue's keeps its identity, so the stop list does not render again.
  const boarding = useMemo(
    () => replaceEqualDeep(localBoarding, serverBoarding ?? localBoarding),
    [localBoarding, serverBoarding]
  );

  const isCatalogueOutdated = localQuery.isSuccess && boarding !== localBoarding;
  useEffect(() => {
    if (isCatalogueOutdated) catalogue.refresh();
  }, [isCatalogueOutdated, catalogue]);

  const isUnknown = code === null || serverQuery.error?.code === "unknown_validator";
  const status = getStatus({ boarding, isUnknown, localQuery, serverQuery });
  return {
    status,
    boarding: status === "ready" ? boarding : null,
    retry: () => Promise.all([localQuery.refetch(), serverQuery.refetch()])
  };
}
