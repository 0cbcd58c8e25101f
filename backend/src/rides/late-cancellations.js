import { MINUTE_MS } from "@kavli/rules/time";

import { openLateCancellationDispute } from "../feedback/feedback-store.js";
import { listRideEvents } from "./event-store.js";
import { disputeCancellation } from "./ride-disputes.js";

const MAX_DELIVERY_DELAY_MS = 10 * MINUTE_MS;
const MAX_LATE_CANCELLATIONS_PER_PERIOD = 3;

const isPromptCancellation = ({ type, timestamp, receivedAt }) =>
  type === "cancel" && receivedAt - timestamp <= MAX_DELIVERY_DELAY_MS;

/**
 * A signature cannot prove when an event was made, so cancellations that arrive late have a quota.
 * Returns the just cancelled `ride`: unchanged within the quota, and disputed beyond it.
 */
export function enforceLateCancellationQuota(context, ride) {
  const { database } = context;
  const events = listRideEvents(context, { userId: ride.userId, rideId: ride.id });
  if (events.some(isPromptCancellation)) return ride;

  const { usedCount } = database.get(
    "SELECT count(*) AS usedCount FROM late_cancellations WHERE periodId = ?",
    ride.periodId
  );
  if (usedCount >= MAX_LATE_CANCELLATIONS_PER_PERIOD) {
    openLateCancellationDispute(context, ride);
    return disputeCancellation(context, ride);
  }
  database.run(
    "INSERT INTO late_cancellations (periodId, rideId) VALUES (?, ?) ON CONFLICT DO NOTHING",
    ride.periodId,
    ride.id
  );
  return ride;
}
