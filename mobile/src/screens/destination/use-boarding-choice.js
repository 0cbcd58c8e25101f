import { useMemo, useState } from "react";

import { useBoarding } from "@/hooks/use-boarding";

/**
 * Resolves `scannedCode`, and applies the rider's corrections of direction and boarding stop.
 * `validator` is always the scanned one. `boarding` is null unless `status` is "ready".
 */
export function useBoardingChoice(scannedCode) {
  const [codes, setCodes] = useState({ directionCode: scannedCode, stopCode: null });
  const { directionCode, stopCode } = codes;
  const scannedResult = useBoarding(scannedCode);
  const scanned = scannedResult.boarding;
  const isCorrected = scanned !== null && directionCode !== scannedCode;
  const correctedResult = useBoarding(isCorrected ? directionCode : null);
  const { boarding: direction, status, retry } = isCorrected ? correctedResult : scannedResult;

  const boarding = useMemo(() => {
    if (!direction || stopCode === null) return direction;
    const stopIndex = direction.line.stops.findIndex(({ code }) => code === stopCode);
    return stopIndex === -1 ? direction : { ...direction, stopIndex };
  }, [direction, stopCode]);

  const directions = scanned
    ? [{ code: scannedCode, headsign: scanned.line.headsign }, ...scanned.line.otherDirections]
    : [];

  return {
    status,
    retry,
    validator: scanned?.validator,
    boarding,
    directions,
    directionCode,
    hasSelectedStop: stopCode !== null,
    selectDirection: (code) => setCodes({ directionCode: code, stopCode: null }),
    selectStop: (code) => setCodes({ directionCode, stopCode: code })
  };
}
