import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";
import { useCallback, useRef, useState } from "react";

import { useFormat } from "@/hooks/use-format";
import { RideRefusalError } from "@/rides/ride-actions";

/**
 * Returns `runAction(action)`, which awaits an async call of the ride engine and ignores further
 * calls meanwhile, and the rider's `errorMessage` if the latest one was refused.
 */
export function useRideAction() {
  const { getName } = useFormat();
  const isRunning = useRef(false);
  const [refusalCode, setRefusalCode] = useState(null);

  const runAction = useCallback(async (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setRefusalCode(null);
    try {
      await action();
    } catch (error) {
      if (!(error instanceof RideRefusalError)) throw error;
      setRefusalCode(error.code);
    } finally {
      isRunning.current = false;
    }
  }, []);

  return { runAction, errorMessage: refusalCode && getName(RIDE_REFUSAL_MESSAGES[refusalCode]) };
}
