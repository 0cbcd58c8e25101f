/** Returns a running clock that is `offsetMs` ahead of the system's. `setTime` changes the offset. */
export function createOffsetClock(initialOffsetMs, onOffsetChange) {
  let offsetMs = initialOffsetMs;
  return {
    now: () => Date.now() + offsetMs,
    setTime(timestamp) {
      offsetMs = timestamp - Date.now();
      onOffsetChange?.(offsetMs);
    }
  };
}
