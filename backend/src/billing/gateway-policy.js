import { hash } from "node:crypto";

import { HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

/** Twice the gateway's processing timeout: a request with no transaction by then never gets one. */
export const MIN_LOOKUP_DELAY_MS = 2 * MINUTE_MS;
const MAX_LOOKUP_DELAY_MS = HOUR_MS;
const KEY_LENGTH = 25;

// The key is not random, so a charge reissued after a restore from backup gets the same one.
export function getIdempotencyKey({ periodId, sequenceNumber }) {
  return hash("sha256", `${periodId}/${sequenceNumber}`).slice(0, KEY_LENGTH);
}

/** The delay equals the time already spent without a result, which is an exponential backoff. */
export function getLookupTimestamp(unconfirmedFrom, now) {
  return now + Math.min(Math.max(now - unconfirmedFrom, MIN_LOOKUP_DELAY_MS), MAX_LOOKUP_DELAY_MS);
}
