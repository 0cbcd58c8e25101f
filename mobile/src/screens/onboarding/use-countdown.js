import { SECOND_MS } from "@kavli/rules/time";
import { useCallback, useEffect, useState } from "react";

const createCountdown = (durationMs) => ({
  endsAt: Date.now() + durationMs,
  remainingMs: durationMs
});

/**
 * Returns [remainingMs, startCountdown(durationMs)]. It counts towards a timestamp, so it stays
 * correct while the rider is in the messages app and timers are paused.
 */
export function useCountdown(initialDurationMs = 0) {
  const [{ endsAt, remainingMs }, setCountdown] = useState(() =>
    createCountdown(initialDurationMs)
  );
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const updateCountdown = () =>
      setCountdown({ endsAt, remainingMs: Math.max(0, endsAt - Date.now()) });
    const timer = setInterval(updateCountdown, SECOND_MS);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  const startCountdown = useCallback((durationMs) => setCountdown(createCountdown(durationMs)), []);
  return [remainingMs, startCountdown];
}
