import { useEffect } from "react";

import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";

/** Routes load on first use. This loads those of a ride once Home is drawn, before the rider taps. */
export function RideScreenLoader() {
  const isFirstFrameDrawn = useIsFirstFrameDrawn();
  useEffect(() => {
    if (isFirstFrameDrawn) require("@/screens/scan/scan-screen");
  }, [isFirstFrameDrawn]);
  return null;
}
