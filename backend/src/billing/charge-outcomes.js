/** Records what became of a sent charge or refund. Call each function inside a transaction. */
import { DAY_MS } from "@kavli/rules/time";

import { notifyChargeDeclined, withdrawCardNotices } from "../cards/card-notices.js";
import { findDefaultCard } from "../cards/card-store.js";
import { deactivateCard } from "../cards/cards.js";
import { finishAttempt, listAttempts } from "./attempt-store.js";
import { hasFailedCharges, saveCharge } from "./charge-store.js";
import { refreshPeriodState } from "./settlement.js";

/** The delay of each retry, counted from the first decline of a charge on one card. */
const RETRY_DELAYS_MS = [DAY_MS, 3 * DAY_MS];

function saveOutcome(context, charge, changes) {
  saveCharge(context, { ...charge, dueAt: null, reviewReason: null, ...changes });
  refreshPeriodState(context, charge.periodId);
}

function listDeclinesOnCard(context, { id, paymentMethodId }) {
  return listAttempts(context, id).filter(
    (attempt) => attempt.outcome === "declined" && attempt.paymentMethodId === paymentMethodId
  );
}

export function recordSuccess(context, charge, transactionId) {
  finishAttempt(context, charge.id, "succeeded", transactionId);
  saveOutcome(context, charge, { status: "succeeded", transactionId, unconfirmedFrom: null });
  const wasRetry = listDeclinesOnCard(context, charge).length > 0;
  if (wasRetry && !hasFailedCharges(context, charge.userId)) {
    withdrawCardNotices(context, charge.userId);
  }
}

/** Queues `charge` again, because its last request had no effect. This is not a decline. */
export function recordUnprocessed(context, charge) {
  finishAttempt(context, charge.id, "unprocessed");
  saveOutcome(context, charge, { status: "queued", dueAt: context.clock.now() });
}

function holdForReview(context, charge, reviewReason) {
  context.logger.warn({ chargeId: charge.id, reviewReason }, "charge needs review");
  saveOutcome(context, charge, { status: "review", reviewReason });
}

function recordDecline(context, charge, declineReason) {
  const now = context.clock.now();
  const declines = listDeclinesOnCard(context, charge);
  if (declineReason === "expired") {
    deactivateCard(context, charge.paymentMethodId, "expired");
  } else if (declines.length > RETRY_DELAYS_MS.length) {
    deactivateCard(context, charge.paymentMethodId, "declined");
  }

  const card = findDefaultCard(context, charge.userId);
  let dueAt = null;
  if (card?.status === "active" && card.id !== charge.paymentMethodId) {
    dueAt = now;
  } else if (card?.status === "active") {
    // The lower bound gives the rider a day to react when downtime has delayed a retry.
    dueAt = Math.max(declines[0].sentAt + RETRY_DELAYS_MS[declines.length - 1], now + DAY_MS);
    notifyChargeDeclined(context, card, charge.amountAgorot);
  }
  saveOutcome(context, charge, { status: "failed", dueAt, unconfirmedFrom: null });
}

/** Records that `charge` cannot be sent until the rider has an active card. */
export function recordMissingCard(context, charge) {
  saveOutcome(context, charge, { status: "failed", unconfirmedFrom: null });
}

/** Applies the gateway `transactions` that the last request for `charge` can have created. */
export function recordTransactions(context, charge, transactions) {
  if (transactions.length === 0) return recordUnprocessed(context, charge);
  const payments = transactions.filter(({ state }) => state === "succeeded");
  if (payments.length === 1 && payments[0].amountAgorot === charge.amountAgorot) {
    return recordSuccess(context, charge, payments[0].id);
  }
  if (payments.length > 0) {
    const descriptions = payments.map(({ id, amountAgorot }) => `${id} (${amountAgorot} agorot)`);
    return holdForReview(context, charge, `Unexpected transactions: ${descriptions.join(", ")}`);
  }
  const { id, reason } = transactions.at(-1);
  finishAttempt(context, charge.id, "declined", id);
  if (charge.kind === "refund") return holdForReview(context, charge, `Refund ${id} was declined`);
  return recordDecline(context, charge, reason);
}
