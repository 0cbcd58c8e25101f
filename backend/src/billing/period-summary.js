import { formatIsoTimestamp } from "@kavli/rules/time";

import { calculateBill, sumChargedAgorot } from "./bill.js";
import { listPeriodChargeDetails } from "./charge-store.js";

const API_STATE_BY_STATUS = {
  queued: "pending",
  sent: "pending",
  review: "pending",
  succeeded: "succeeded",
  failed: "failed",
  voided: "failed"
};

function serializeCharge(charge) {
  const state = API_STATE_BY_STATUS[charge.status];
  return {
    id: String(charge.id),
    userId: charge.userId,
    periodId: charge.periodId,
    paymentMethodId: charge.paymentMethodId,
    brandLast4: charge.brandLast4,
    amountAgorot: charge.amountAgorot,
    kind: charge.kind,
    state,
    isVoided: charge.status === "voided",
    attempt: state === "failed" ? charge.declineCount : charge.declineCount + 1,
    nextAttemptAt: charge.status === "failed" ? formatIsoTimestamp(charge.dueAt) : null,
    createdAt: formatIsoTimestamp(charge.createdAt)
  };
}

/** Returns { period, charges, bestPass, balanceAgorot } in API form, for a row of `periods`. */
export function getPeriodSummary(context, period) {
  const { id, userId, start, end, waivedAgorot } = period;
  const { payPerRideAgorot, optimalAgorot, bestPass } = calculateBill(context, period);
  const charges = listPeriodChargeDetails(context, id);
  const chargedAgorot = sumChargedAgorot(charges);
  const isAwaitingSettlement = period.state === "open" && context.clock.now() >= period.closesAt;
  return {
    period: {
      id,
      userId,
      start,
      end,
      payPerRideAgorot,
      optimalAgorot,
      waivedAgorot,
      chargedAgorot,
      state: isAwaitingSettlement ? "calculating" : period.state
    },
    charges: charges.map(serializeCharge),
    bestPass,
    balanceAgorot: optimalAgorot - chargedAgorot
  };
}
