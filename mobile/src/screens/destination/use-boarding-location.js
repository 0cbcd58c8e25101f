import { locateBoardingIndex } from "@kavli/rules/boarding-stops";
import { useMemo, useState } from "react";

import { useCurrentPosition } from "@/hooks/use-current-position";
import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";
import { getScanPosition } from "@/screens/scan/scan-position-store";

/**
 * Relates the rider's position to `boarding`, which may be null. `nearbyStop` is set if the rider
 * seems to be at another stop of the line. Only a position known before the screen opened sorts the
 * list by itself, so that rows never move under a finger.
 */
export function useBoardingLocation(boarding) {
  const [scanPosition] = useState(getScanPosition);
  const isFirstFrameDrawn = useIsFirstFrameDrawn();
  const current = useCurrentPosition({ isEnabled: scanPosition === null && isFirstFrameDrawn });
  const [prefersNearestFirst, setPrefersNearestFirst] = useState(scanPosition !== null);
  const position = scanPosition ?? current.position;

  const isOnLine = Boolean(boarding) && boarding.line.id !== null;
  const locatedIndex = useMemo(
    () => (position && isOnLine ? locateBoardingIndex(boarding, position) : null),
    [boarding, isOnLine, position]
  );

  const isAtBoardingStop = locatedIndex !== null && locatedIndex === boarding.stopIndex;
  const isAtOtherStop = locatedIndex !== null && !isAtBoardingStop;
  return {
    nearbyStop: isAtOtherStop ? boarding.line.stops[locatedIndex] : null,
    canRequestPosition: isOnLine && current.status === "undetermined",
    requestPosition: current.requestPosition,
    canSort: isAtBoardingStop,
    isNearestFirst: isAtBoardingStop && prefersNearestFirst,
    toggleOrder: () => setPrefersNearestFirst(!prefersNearestFirst)
  };
}
