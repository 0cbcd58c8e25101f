import { useEffect } from "react";

import { useIsFirstRenderDone } from "@/hooks/use-is-first-render-done";
import { useRideEngine } from "@/rides/ride-hooks";

/** Asks the server for the rider's standing when the screen opens, without waiting for it. */
export function useStandingRefresh() {
  const engine = useRideEngine();
  const isFirstRenderDone = useIsFirstRenderDone();
  useEffect(() => {
    if (isFirstRenderDone) engine.refreshStanding();
  }, [engine, isFirstRenderDone]);
}
