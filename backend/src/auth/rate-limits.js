import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import { ApiError, RATE_LIMITED } from "../core/errors.js";
import { findRecentCodeRequest } from "./code-store.js";
import { TOO_MANY_CODES } from "./errors.js";

export const MAX_RIDER_REQUESTS_PER_MINUTE = 1200;

// A sign-in deletes the requests of its number, so the riders who share a carrier's address count
// toward its limit only until they enter their codes.
const SEND_LIMITS = [
  { column: "phoneHash", maxCount: 5, windowMs: HOUR_MS },
  { column: "phoneHash", maxCount: 10, windowMs: DAY_MS },
  { column: "addressHash", maxCount: 300, windowMs: HOUR_MS }
];

/** Returns the ApiError of `definition`, with `delayMs` as its Retry-After. */
export function createRetryError(definition, delayMs, details) {
  const retryAfterSeconds = Math.ceil(delayMs / SECOND_MS);
  return new ApiError(definition, { ...details, retryAfterSeconds });
}

/** Throws a 429 if one more code for `hashes`, { phoneHash, addressHash }, would exceed a limit. */
export function assertWithinSendLimits(context, hashes) {
  const allowedTimestamps = SEND_LIMITS.map(({ column, maxCount, windowMs }) => {
    const query = { column, hash: hashes[column], offset: maxCount - 1 };
    const oldestCountedRequest = findRecentCodeRequest(context, query);
    return oldestCountedRequest ? oldestCountedRequest.createdAt + windowMs : 0;
  });
  const delayMs = Math.max(...allowedTimestamps) - context.clock.now();
  if (delayMs > 0) throw createRetryError(TOO_MANY_CODES, delayMs);
}

/** Returns `countRequest(userId, now)`, which throws a 429 above the rider's limit per minute. */
export function createRiderRequestCounter() {
  const countsByUserId = new Map();
  let windowEnd = 0;

  return function countRequest(userId, now) {
    if (now >= windowEnd) {
      countsByUserId.clear();
      windowEnd = now + MINUTE_MS;
    }
    const count = (countsByUserId.get(userId) ?? 0) + 1;
    countsByUserId.set(userId, count);
    if (count > MAX_RIDER_REQUESTS_PER_MINUTE)
      throw createRetryError(RATE_LIMITED, windowEnd - now);
  };
}
