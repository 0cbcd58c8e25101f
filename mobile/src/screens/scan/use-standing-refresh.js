import { useEffect } from "react";

import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";
import { useRideEngine } from "@/rides/ride-hooks";

/** Asks the server for the rider's standing when the screen opens, without waiting for it. */
export function useStandingRefresh() {
  const engine = useRideEngine();
  const isFirstFrameDrawn = useIsFirstFrameDrawn();
  useEffect(() => {
    if (isFirstFrameDrawn) engine.refreshStanding();
  }, [engine, isFirstFrameDrawn]);
}
