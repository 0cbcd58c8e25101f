import { SECOND_MS } from "@kavli/rules/time";
import { LRUCache } from "lru-cache";

export const PREDICTION_TTL_MS = 30 * SECOND_MS;
const MAX_CACHED_STOPS = 5000;

/**
 * Returns `getPredictions(stopCodes)`, which asks the feed in one batch for the stops that are not
 * cached. Concurrent callers share a request. It never rejects: a failure is logged and cached as
 * "no predictions", so that a feed that is down is not asked again by every plan.
 */
export function createPredictionCache({ adapters, clock, logger, shutdownSignal }) {
  const promisesByStopCode = new LRUCache({
    max: MAX_CACHED_STOPS,
    ttl: PREDICTION_TTL_MS,
    ttlResolution: 0,
    perf: clock
  });

  async function fetchBatch(stopCodes) {
    try {
      return await adapters.realtime.fetchPredictions(stopCodes);
    } catch (error) {
      if (!shutdownSignal.aborted) logger.warn({ error }, "real-time feed request failed");
      return [];
    }
  }

  return async function getPredictions(stopCodes) {
    const cachedPromises = stopCodes.map((stopCode) => promisesByStopCode.get(stopCode));
    const missingCodes = stopCodes.filter((stopCode, index) => !cachedPromises[index]);
    const batchPromise = fetchBatch(missingCodes);
    for (const stopCode of missingCodes) {
      const selectStop = (batch) => batch.filter((prediction) => prediction.stopCode === stopCode);
      promisesByStopCode.set(stopCode, batchPromise.then(selectStop));
    }
    return (await Promise.all([batchPromise, ...cachedPromises.filter(Boolean)])).flat();
  };
}
