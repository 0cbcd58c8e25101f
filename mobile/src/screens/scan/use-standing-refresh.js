import { useEffect } from "react";

import { useRideEngine } from "@/rides/ride-hooks";

/** Asks the server for the rider's standing when the screen opens, without waiting for it. */
export function useStandingRefresh() {
  const engine = useRideEngine();
  useEffect(() => {
    engine.refreshStanding();
  }, [engine]);
}
