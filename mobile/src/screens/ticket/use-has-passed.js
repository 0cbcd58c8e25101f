import { HOUR_MS } from "@kavli/rules/time";
import { useCallback } from "react";

import { useTimedValue } from "@/rides/ride-hooks";

/** Returns whether the corrected time is later than `deadline`, and renders again when it is. */
export function useHasPassed(deadline) {
  const getDelayMs = useCallback(
    (state, now) => (now > deadline ? HOUR_MS : deadline + 1 - now),
    [deadline]
  );
  return useTimedValue((state, now) => now > deadline, getDelayMs);
}
