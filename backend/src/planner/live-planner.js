import { PREVIEW_INTERVAL_MS } from "../outside/realtime.js";
import { createPredictionCache } from "./prediction-cache.js";
import { createWorkerClient } from "./worker-client.js";

// The total time that one plan waits for the feed, over all its requests.
const FEED_TIMEOUT_MS = 800;
const MAX_REPLAN_COUNT = 4;

function listRideLegs(journeys) {
  return journeys.flatMap((journey) => journey.legs).filter((leg) => leg.mode !== "walk");
}

/** Returns the codes of the stops where `journeys` board or alight within the feed's range. */
function listMonitoredStopCodes(journeys, now) {
  const stopCodes = listRideLegs(journeys)
    .flatMap((leg) => [
      { code: leg.from.code, timestamp: leg.departureAt },
      { code: leg.to.code, timestamp: leg.arrivalAt }
    ])
    .filter(({ code, timestamp }) => code && Math.abs(timestamp - now) <= PREVIEW_INTERVAL_MS)
    .map(({ code }) => code);
  return [...new Set(stopCodes)];
}

/**
 * Returns the corridors that limit a replan to lines parallel to `timetableLegs`. Returns null, for
 * the whole network, if one of their lines has a cancellation.
 */
function selectCorridors(timetableLegs, predictions) {
  const hasCancellation = predictions.some(
    ({ isCancelled, lineId }) => isCancelled && timetableLegs.some((leg) => leg.line.id === lineId)
  );
  return hasCancellation
    ? null
    : timetableLegs.map(({ from, to }) => [from.stopIndex, to.stopIndex]);
}

/** Resolves to the value of `promise`, or to null after `timeoutMs`. */
function waitWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs, null)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns `planLiveJourneys({ from, to, timestamp, isArriveBy })`, which plans in the worker thread
 * with real-time predictions.
 */
export function createLivePlanner(context) {
  const getPredictions = createPredictionCache(context);
  const planInWorker = createWorkerClient({
    workerUrl: new URL("planner-worker.js", import.meta.url),
    workerData: { dataDirectory: context.config.dataDirectory },
    shutdownSignal: context.shutdownSignal
  });

  /**
   * Plans on the timetable, then replans with the predictions for the stops of that plan. A
   * replan can use other stops, so it repeats until no new predictions appear.
   */
  return async function planLiveJourneys(query) {
    const predictions = [];
    const requestedCodes = [];
    let remainingWaitMs = FEED_TIMEOUT_MS;
    let journeys = await planInWorker({ ...query, predictions });
    const timetableLegs = listRideLegs(journeys);

    for (let replanCount = 0; replanCount < MAX_REPLAN_COUNT; replanCount += 1) {
      const stopCodes = listMonitoredStopCodes(journeys, context.clock.now()).filter(
        (stopCode) => !requestedCodes.includes(stopCode)
      );
      const waitStartTime = performance.now();
      const newPredictions = await waitWithTimeout(getPredictions(stopCodes), remainingWaitMs);
      remainingWaitMs = Math.max(0, remainingWaitMs - (performance.now() - waitStartTime));
      if (!newPredictions?.length) break;
      requestedCodes.push(...stopCodes);
      predictions.push(...newPredictions);
      const corridors = selectCorridors(timetableLegs, predictions);
      journeys = await planInWorker({ ...query, predictions, corridors });
    }
    return journeys;
  };
}
