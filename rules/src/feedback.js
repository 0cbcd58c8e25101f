import * as z from "zod";

import { uuidSchema } from "./ride-events.js";
import { applyAutoClose } from "./ride-lifecycle.js";
import { DAY_MS } from "./time.js";

export const FEEDBACK_CATEGORIES = ["fare", "vehicle", "driver", "app", "other"];
export const MAX_FREE_TEXT_LENGTH = 1000;

const DISPUTE_WINDOW_MS = 30 * DAY_MS;

/** Text that a person types: feedback, the operator's answer to it, or a survey answer. */
export const freeTextSchema = z.string().trim().min(1).max(MAX_FREE_TEXT_LENGTH);

/** An optional reference to a ride. A missing value parses as null. */
export const rideReferenceSchema = uuidSchema.nullable().default(null);

export const feedbackRequestSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: freeTextSchema,
  rideId: rideReferenceSchema
});

/** Returns the last timestamp at which the ended `ride` can be disputed. */
export function getDisputeDeadline(ride) {
  return ride.endedAt + DISPUTE_WINDOW_MS;
}

/**
 * Returns whether `ride` can be disputed at `now`: "eligible", "locked" once its deadline has
 * passed, or else the state that prevents it: "active", "cancelled" or "disputed".
 */
export function getDisputeEligibility(ride, now) {
  const currentRide = applyAutoClose(ride, now);
  if (currentRide.state !== "completed") return currentRide.state;
  return now <= getDisputeDeadline(currentRide) ? "eligible" : "locked";
}
