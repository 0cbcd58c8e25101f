import { MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import { parsePredictions, RealtimeFeedError } from "./realtime-parser.js";

/** How far ahead the feed is asked to predict. */
export const PREVIEW_INTERVAL_MS = 90 * MINUTE_MS;

const MAX_STOPS_PER_REQUEST = 120;
// Longer than a plan waits, so that a late response still fills the cache for the next plan.
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns the client of the Ministry of Transport's SIRI-SM 2.8 feed. */
export function createRealtimeAdapter({ url, key }) {
  async function fetchBatch(stopCodes) {
    const query = [
      `Key=${encodeURIComponent(key)}`,
      `MonitoringRef=${stopCodes.map(encodeURIComponent).join(",")}`,
      `PreviewInterval=PT${PREVIEW_INTERVAL_MS / MINUTE_MS}M`
    ].join("&");
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(`${url}/2.8/json?${query}`, { signal });
    const text = await response.text();
    if (!response.ok) throw new RealtimeFeedError(`The feed returned HTTP ${response.status}`);
    return parsePredictions(JSON.parse(text));
  }

  return {
    /**
     * Resolves to an array of { stopCode, order, lineId, serviceDate, originDepartureAt, expectedAt,
     * isCancelled }. Rejects with a RealtimeFeedError whose message never contains the key.
     */
    async fetchPredictions(stopCodes) {
      const batches = [];
      for (let index = 0; index < stopCodes.length; index += MAX_STOPS_PER_REQUEST) {
        batches.push(stopCodes.slice(index, index + MAX_STOPS_PER_REQUEST));
      }
      try {
        return (await Promise.all(batches.map(fetchBatch))).flat();
      } catch (error) {
        const message = [error.message, error.cause?.code].filter(Boolean).join(": ");
        throw new RealtimeFeedError(message.replaceAll(key, "[key]"));
      }
    }
  };
}
