import { SECOND_MS } from "@kavli/rules/time";

import { readStoredObject, writeStoredObject } from "./versioned-storage.js";

const STORAGE_KEY = "kavli.clock";

// The error of a sample is at most half of its round trip.
const MAX_ROUND_TRIP_MS = 16 * SECOND_MS;

/**
 * Creates the app's one clock: the device time plus an offset learnt from the server. If the device
 * time is set back, the clock runs on from its latest reading by the monotonic timer.
 */
export function createClock({
  storage,
  getDeviceTime = () => Date.now(),
  getMonotonicTime = () => performance.now()
}) {
  let offsetMs = 0;
  let latestReading = { time: 0, monotonicTime: getMonotonicTime() };
  // False until the stored state or the server has been read. Defaults must not overwrite storage.
  let isInitialized = false;

  function now() {
    const monotonicTime = getMonotonicTime();
    const minimumTime = latestReading.time + (monotonicTime - latestReading.monotonicTime);
    latestReading = { time: Math.max(getDeviceTime() + offsetMs, minimumTime), monotonicTime };
    return Math.floor(latestReading.time);
  }

  function initialize(state) {
    offsetMs = state.offsetMs;
    latestReading = { time: state.latestTime, monotonicTime: getMonotonicTime() };
    isInitialized = true;
  }

  async function loadState() {
    if (isInitialized) return;
    const state = await readStoredObject(storage, STORAGE_KEY);
    if (!isInitialized) initialize(state ?? { offsetMs: 0, latestTime: 0 });
  }

  async function saveState() {
    if (!isInitialized) return;
    await writeStoredObject(storage, STORAGE_KEY, { offsetMs, latestTime: now() });
  }

  /** Call before a request. Returns a function to call with the `serverTime` of its response. */
  function startSynchronization() {
    const sentAt = now();
    return function applyServerTime(serverTime) {
      const roundTripMs = now() - sentAt;
      if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;
      const latestTime = serverTime + Math.round(roundTripMs / 2);
      initialize({ offsetMs: latestTime - getDeviceTime(), latestTime });
    };
  }

  return { now, loadState, saveState, startSynchronization };
}
