import { getCancellationDeadline } from "@kavli/rules/ride-lifecycle";

import { findDefaultCard } from "../cards/card-store.js";
import {
  calculateBill,
  findCancellableRide,
  isChargeOutstanding,
  sumChargedAgorot,
  sumIssuedAgorot
} from "./bill.js";
import { listPeriodCharges, queueCharge } from "./charge-store.js";
import { voidExcessCharges } from "./charge-voiding.js";
import { findPeriod, listBillableRides, updatePeriod } from "./period-store.js";
import { queueStatement } from "./statement-store.js";

/** Returns whether `charge` may or may not have taken the rider's money. */
function isCollectionInDoubt({ kind, status }) {
  return kind !== "refund" && (status === "sent" || status === "review");
}

/** Splits `totalAgorot` over the succeeded `charges`, starting with the largest refundable sum. */
function queueRefunds(context, period, charges, totalAgorot) {
  const sources = charges
    .filter(({ kind, status }) => kind !== "refund" && status === "succeeded")
    .map((charge) => {
      const refunds = charges.filter(({ refundedChargeId }) => refundedChargeId === charge.id);
      return { charge, refundableAgorot: sumIssuedAgorot([charge, ...refunds]) };
    })
    .sort((left, right) => right.refundableAgorot - left.refundableAgorot);
  let remainingAgorot = totalAgorot;
  for (const { charge, refundableAgorot } of sources) {
    const amountAgorot = Math.min(remainingAgorot, refundableAgorot);
    if (amountAgorot === 0) return;
    const { id: refundedChargeId, paymentMethodId } = charge;
    queueCharge(context, period, {
      kind: "refund",
      amountAgorot,
      refundedChargeId,
      paymentMethodId
    });
    remainingAgorot -= amountAgorot;
  }
}

/** Issues the charge or refunds that bring `period` to `optimalAgorot`. */
function issueBalance(context, period, optimalAgorot) {
  const charges = voidExcessCharges(context, period, optimalAgorot);
  const balanceAgorot = optimalAgorot - sumIssuedAgorot(charges);
  if (balanceAgorot > 0) {
    queueCharge(context, period, {
      kind: period.settledAgorot === null ? "settlement" : "adjustment",
      amountAgorot: balanceAgorot,
      paymentMethodId: findDefaultCard(context, period.userId)?.id ?? null
    });
  } else if (balanceAgorot < 0 && !charges.some(isCollectionInDoubt)) {
    queueRefunds(context, period, charges, -balanceAgorot);
  }
}

function getClosedPeriodState(charges) {
  if (charges.some(({ status }) => status === "failed")) return "failed";
  return charges.some(isChargeOutstanding) ? "calculating" : "settled";
}

/**
 * Derives the state of a closed period from its charges. If a refund was held back for a charge in
 * doubt, it schedules another settlement once that doubt is resolved.
 */
export function refreshPeriodState(context, periodId) {
  const { state, settledAgorot, settlementDueAt } = findPeriod(context, periodId);
  if (settlementDueAt !== null) return;
  const charges = listPeriodCharges(context, periodId);
  if (sumIssuedAgorot(charges) !== settledAgorot && !charges.some(isCollectionInDoubt)) {
    updatePeriod(context, periodId, { state: "calculating", settlementDueAt: context.clock.now() });
    return;
  }
  const newState = getClosedPeriodState(charges);
  if (newState !== state) updatePeriod(context, periodId, { state: newState });
}

/** Settles a closed `period`, at its close or after a change. Repeating it changes nothing. */
export function settlePeriod(context, period) {
  const rides = listBillableRides(context, period);
  const cancellableRide = findCancellableRide(rides, context.clock.now());
  if (cancellableRide) {
    const settlementDueAt = getCancellationDeadline(cancellableRide) + 1;
    return updatePeriod(context, period.id, { settlementDueAt });
  }

  const bill = calculateBill(context, period, rides);
  const { optimalAgorot } = bill;
  issueBalance(context, period, optimalAgorot);
  const charges = listPeriodCharges(context, period.id);
  updatePeriod(context, period.id, {
    state: getClosedPeriodState(charges),
    settledAgorot: optimalAgorot,
    settlementDueAt: null,
    dailyDueAt: null
  });

  const isRevision = period.settledAgorot !== null;
  if (isRevision ? optimalAgorot !== period.settledAgorot : rides.length + charges.length > 0) {
    const chargedAgorot = sumChargedAgorot(charges);
    queueStatement(context, period.id, {
      ...bill,
      rideCount: rides.length,
      chargedAgorot,
      isRevision
    });
  }
}
