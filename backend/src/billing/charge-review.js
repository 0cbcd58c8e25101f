/** The back office's decisions on charges. Call each function inside a transaction. */
import { DAY_MS, MINUTE_MS } from "@kavli/rules/time";

import { OfficeError } from "../core/errors.js";
import { listAttempts, listRecordedTransactionIds } from "./attempt-store.js";
import { calculateBill, sumIssuedAgorot } from "./bill.js";
import { recordSuccess, recordUnprocessed } from "./charge-outcomes.js";
import { listPeriodCharges, listUnconfirmedCharges } from "./charge-store.js";
import { voidCharge } from "./charge-voiding.js";
import { MIN_LOOKUP_DELAY_MS } from "./gateway-policy.js";
import { findPeriod } from "./period-store.js";
import { waiveAmount } from "./waiver.js";

/** Returns why `charge` needs a person, or null if it does not. */
export function getReviewReason({ clock }, { status, reviewReason, unconfirmedFrom }) {
  if (status === "review") return reviewReason;
  const isOverdue = unconfirmedFrom !== null && clock.now() - unconfirmedFrom >= DAY_MS;
  return isOverdue ? "No result from the gateway for 24 hours" : null;
}

export function listChargesForReview(context) {
  return listUnconfirmedCharges(context).filter((charge) => getReviewReason(context, charge));
}

function assertNeedsReview(context, charge) {
  if (!getReviewReason(context, charge)) {
    throw new OfficeError(`Charge ${charge.id} has status "${charge.status}" and needs no review.`);
  }
  const { sentAt } = listAttempts(context, charge.id).at(-1);
  if (charge.status === "sent" && context.clock.now() < sentAt + MIN_LOOKUP_DELAY_MS) {
    const minutes = MIN_LOOKUP_DELAY_MS / MINUTE_MS;
    throw new OfficeError(
      `Charge ${charge.id} was just resent. Check again in ${minutes} minutes.`
    );
  }
}

/** Records that the money of `charge` moved, as the acquirer's transaction `transactionId`. */
export function confirmCharge(context, charge, transactionId) {
  assertNeedsReview(context, charge);
  if (transactionId === "") throw new OfficeError("The transaction id is empty.");
  if (listRecordedTransactionIds(context, charge).includes(transactionId)) {
    throw new OfficeError(`Transaction ${transactionId} is already recorded for another attempt.`);
  }
  recordSuccess(context, charge, transactionId);
}

/** Records that the money of `charge` did not move, and queues it again. */
export function resendCharge(context, charge) {
  assertNeedsReview(context, charge);
  recordUnprocessed(context, { ...charge, unconfirmedFrom: null });
}

/** Voids the failed `charge`, and waives as much of its amount as the rider still owes. */
export function writeOffCharge(context, charge) {
  if (charge.status !== "failed") {
    throw new OfficeError(`Charge ${charge.id} has status "${charge.status}", not "failed".`);
  }
  voidCharge(context, charge);
  const { optimalAgorot } = calculateBill(context, findPeriod(context, charge.periodId));
  const unissuedAgorot =
    optimalAgorot - sumIssuedAgorot(listPeriodCharges(context, charge.periodId));
  waiveAmount(context, charge.periodId, Math.max(0, Math.min(charge.amountAgorot, unissuedAgorot)));
}
