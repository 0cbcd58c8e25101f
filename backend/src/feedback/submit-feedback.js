import { getDisputeEligibility } from "@kavli/rules/feedback";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@kavli/rules/time";

import { ApiError } from "../core/errors.js";
import { markRideDisputed } from "../rides/ride-disputes.js";
import { requireOwnRide } from "../rides/own-ride.js";
import { DISPUTE_LOCKED, DISPUTE_OPEN, FEEDBACK_LIMIT_REACHED } from "./errors.js";
import { insertFeedback, listUserFeedback } from "./feedback-store.js";

const MAX_FEEDBACK_PER_DAY = 20;
const DEDUPLICATION_WINDOW_MS = HOUR_MS;

function findDuplicate(recentRows, { category, text, rideId }, now) {
  return recentRows.find(
    (row) =>
      now - row.createdAt <= DEDUPLICATION_WINDOW_MS &&
      row.category === category &&
      row.text === text &&
      row.rideId === rideId
  );
}

function enforceDailyLimit(recentRows, now) {
  if (recentRows.length < MAX_FEEDBACK_PER_DAY) return;
  const retryAfterSeconds = Math.ceil((recentRows.at(-1).createdAt + DAY_MS - now) / SECOND_MS);
  if (retryAfterSeconds > 0) throw new ApiError(FEEDBACK_LIMIT_REACHED, { retryAfterSeconds });
}

/** An active or cancelled ride has no final fare, so a fare report on it is a plain message. */
function classifyFareReport(ride, now) {
  const eligibility = getDisputeEligibility(ride, now);
  if (eligibility === "locked") throw new ApiError(DISPUTE_LOCKED);
  if (eligibility === "disputed") throw new ApiError(DISPUTE_OPEN);
  return eligibility === "eligible" ? "dispute" : "message";
}

/**
 * Stores a rider's `submission`, { category, text, rideId }, and returns its row. A submission that
 * repeats a recent one is a retry, and returns the existing row.
 */
export function submitFeedback(context, userId, submission) {
  return context.database.transaction(() => {
    const now = context.clock.now();
    const recentRows = listUserFeedback(context, userId, MAX_FEEDBACK_PER_DAY);
    const duplicateRow = findDuplicate(recentRows, submission, now);
    if (duplicateRow) return duplicateRow;
    enforceDailyLimit(recentRows, now);

    const ride = submission.rideId && requireOwnRide(context, userId, submission.rideId);
    const kind = ride && submission.category === "fare" ? classifyFareReport(ride, now) : "message";
    if (kind === "dispute") markRideDisputed(context, ride);
    return insertFeedback(context, { ...submission, userId, kind });
  });
}
