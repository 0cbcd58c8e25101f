import { ApiError } from "../core/errors.js";
import { PLANNER_BUSY } from "./errors.js";

const MAX_PENDING_PLANS = 32;
const MAX_PENDING_PLANS_PER_RIDER = 8;

/**
 * Returns `runPlan(userId, operation)`, which resolves to the result of `operation`. It rejects at
 * once with a 503 if the server or the rider `userId` has reached its limit of pending plans.
 */
export function createPlanLimiter() {
  // One element for each pending plan.
  const pendingUserIds = [];

  return async function runPlan(userId, operation) {
    const riderPlanCount = pendingUserIds.filter((id) => id === userId).length;
    if (
      pendingUserIds.length >= MAX_PENDING_PLANS ||
      riderPlanCount >= MAX_PENDING_PLANS_PER_RIDER
    ) {
      throw new ApiError(PLANNER_BUSY, { retryAfterSeconds: 1 });
    }
    pendingUserIds.push(userId);
    try {
      return await operation();
    } finally {
      pendingUserIds.splice(pendingUserIds.indexOf(userId), 1);
    }
  };
}
