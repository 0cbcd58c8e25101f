import { SECOND_MS } from "@kavli/rules/time";
import { useEffect } from "react";
import { AppState } from "react-native";

import { addReconnectListener } from "@/device/reconnection";

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Syncs rides and the catalogue on start, on foreground, on network return and on a timer. */
export function useBackgroundSync({ engine, catalogue, isSignedIn }) {
  useEffect(() => {
    const saveClock = () => Promise.allSettled([engine.clock.saveState()]);

    function synchronize() {
      engine.synchronize();
      if (isSignedIn) catalogue.refresh().then(catalogue.preloadParts);
    }

    function retryFailedWork() {
      saveClock();
      if (engine.needsRetry() || catalogue.store.getState().status === "missing") synchronize();
    }

    synchronize();
    const timer = setInterval(retryFailedWork, RETRY_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") synchronize();
      else saveClock();
    });
    const networkSubscription = addReconnectListener(synchronize);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [engine, catalogue, isSignedIn]);
}
