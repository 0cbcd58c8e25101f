/**
 * Sends charges and refunds to the gateway, exactly once. An attempt is committed before its request
 * is sent. Until its result is recorded, the charge is only ever looked up, never sent again.
 */
import { notifyCardRequired } from "../cards/card-notices.js";
import { findDefaultCard } from "../cards/card-store.js";
import { GatewayError } from "../outside/gateway.js";
import { countAttempts, insertAttempt, listRecordedTransactionIds } from "./attempt-store.js";
import { recordMissingCard, recordTransactions } from "./charge-outcomes.js";
import { findCharge, findSentRefund, postponeCharge, saveCharge } from "./charge-store.js";
import { voidChargesNoLongerOwed } from "./charge-voiding.js";
import { getIdempotencyKey, getLookupTimestamp, MIN_LOOKUP_DELAY_MS } from "./gateway-policy.js";
import { refreshPeriodState } from "./settlement.js";

function startAttempt(context, charge) {
  const now = context.clock.now();
  const unconfirmedFrom = charge.unconfirmedFrom ?? now;
  const dueAt = getLookupTimestamp(unconfirmedFrom, now);
  saveCharge(context, { ...charge, status: "sent", unconfirmedFrom, dueAt });
  insertAttempt(context, charge);
}

function prepareCharge(context, charge) {
  const card = findDefaultCard(context, charge.userId);
  if (card?.status !== "active") {
    if (charge.status === "queued") notifyCardRequired(context, charge);
    recordMissingCard(context, charge);
    return null;
  }
  startAttempt(context, { ...charge, paymentMethodId: card.id });
  const { amountAgorot } = charge;
  const request = { key: getIdempotencyKey(charge), token: card.gatewayToken, amountAgorot };
  return async (gateway) => [await gateway.createCharge(request)];
}

function prepareLookup(context, charge) {
  const recordedIds = listRecordedTransactionIds(context, charge);
  const refundedCharge = findCharge(context, charge.refundedChargeId);
  return async (gateway) => {
    const transactions = refundedCharge
      ? await gateway.listRefunds(refundedCharge.transactionId)
      : await gateway.listCharges(getIdempotencyKey(charge));
    return transactions.filter(({ id }) => !recordedIds.includes(id));
  };
}

function prepareRefund(context, refund) {
  // Refunds have no key, so a lookup could not tell two unconfirmed refunds of one charge apart.
  const sentRefund = findSentRefund(context, refund.refundedChargeId);
  if (sentRefund) {
    postponeCharge(context, refund.id, context.clock.now() + MIN_LOOKUP_DELAY_MS);
    return null;
  }
  const isFirstAttempt = countAttempts(context, refund.id) === 0;
  const listUnrecordedRefunds = prepareLookup(context, refund);
  startAttempt(context, refund);
  const { transactionId } = findCharge(context, refund.refundedChargeId);
  const request = { transactionId, amountAgorot: refund.amountAgorot };
  return async (gateway) => {
    // After a restore from backup, the gateway may have paid a refund that has no attempt here.
    const earlierRefunds = isFirstAttempt ? await listUnrecordedRefunds(gateway) : [];
    if (earlierRefunds.some(({ state }) => state === "succeeded")) return earlierRefunds;
    return [await gateway.createRefund(request)];
  };
}

/** Returns `callGateway(gateway)`, which resolves to transactions, or null if nothing is to send. */
function prepareGatewayCall(context, chargeId) {
  let charge = findCharge(context, chargeId);
  const wasUnprocessed = charge.status === "queued" && charge.unconfirmedFrom !== null;
  if (charge.status === "failed" || wasUnprocessed) {
    voidChargesNoLongerOwed(context, charge.periodId);
    refreshPeriodState(context, charge.periodId);
    charge = findCharge(context, chargeId);
  }
  if (charge.dueAt === null || charge.dueAt > context.clock.now()) return null;
  if (charge.status === "sent") return prepareLookup(context, charge);
  return charge.kind === "refund" ? prepareRefund(context, charge) : prepareCharge(context, charge);
}

/** `transactions` is null if the gateway gave no response. */
function recordGatewayResult(context, chargeId, attemptCount, transactions) {
  const charge = findCharge(context, chargeId);
  // The office may have resolved the charge while the request was in flight.
  if (charge.status !== "sent" || countAttempts(context, chargeId) !== attemptCount) return;
  if (transactions) return recordTransactions(context, charge, transactions);
  postponeCharge(
    context,
    chargeId,
    getLookupTimestamp(charge.unconfirmedFrom, context.clock.now())
  );
}

/** Sends or looks up one due charge. The gateway call runs between two transactions. */
export async function processCharge(context, chargeId) {
  const { database, adapters, logger } = context;
  const { callGateway, attemptCount } = await database.enqueueTransaction(() => ({
    callGateway: prepareGatewayCall(context, chargeId),
    attemptCount: countAttempts(context, chargeId)
  }));
  if (!callGateway) return;

  let transactions = null;
  try {
    transactions = await callGateway(adapters.gateway);
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ chargeId }, error.message);
  }
  await database.enqueueTransaction(() =>
    recordGatewayResult(context, chargeId, attemptCount, transactions)
  );
}
