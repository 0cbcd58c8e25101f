/** Returns a clock that stays at `time`, a timestamp or ISO string, until `setTime` is called. */
export function createManualClock(time) {
  let currentTime = new Date(time).getTime();
  return {
    now: () => currentTime,
    setTime(timestamp) {
      currentTime = timestamp;
    }
  };
}
