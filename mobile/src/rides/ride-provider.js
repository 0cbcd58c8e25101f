import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo, useState } from "react";

import { createCatalogue } from "@/catalogue/catalogue";
import { useDevice } from "@/device/device-context";
import { apiClient } from "@/services/api-client";
import { useSessionStore } from "@/state/session-store";

import { createClock } from "./clock.js";
import { RideContext } from "./ride-context.js";
import { createRideEngine } from "./ride-engine.js";
import { useBackgroundSync } from "./use-background-sync.js";

const RIDE_QUERY_KEYS = [["trips"], ["period"]];

const countAcceptedEntries = ({ entries }) =>
  entries.filter(({ status }) => status === "accepted").length;

/** Refetches the lists that show rides whenever the server accepts an event. */
function useRideQueryInvalidation(engine) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      engine.store.subscribe((state, previousState) => {
        if (countAcceptedEntries(state) <= countAcceptedEntries(previousState)) return;
        for (const queryKey of RIDE_QUERY_KEYS) queryClient.invalidateQueries({ queryKey });
      }),
    [engine, queryClient]
  );
}

export function RideProvider({ children }) {
  const { files } = useDevice();
  const userId = useSessionStore((session) => session.userId);
  const isSignedIn = useSessionStore((session) => session.status === "signedIn");
  const [clock] = useState(() => createClock({ storage: AsyncStorage }));
  const [catalogue] = useState(() => createCatalogue({ files, apiClient }));

  const value = useMemo(() => {
    const engine = createRideEngine({
      userId,
      clock,
      apiClient,
      storage: AsyncStorage,
      getSession: () => useSessionStore.getState(),
      generateUuid: randomUUID
    });
    return { engine, catalogue };
  }, [userId, clock, catalogue]);

  useEffect(() => {
    catalogue.preloadParts();
  }, [catalogue]);
  useBackgroundSync({ ...value, isSignedIn });
  useRideQueryInvalidation(value.engine);

  return <RideContext value={value}>{children}</RideContext>;
}
