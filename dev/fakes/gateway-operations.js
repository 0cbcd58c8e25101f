import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { LANGUAGES } from "@kavli/rules/languages";
import * as z from "zod";

const amountSchema = z.int().positive();
const keySchema = z.string().min(1).max(25);
const sessionSchema = z.object({ returnUrl: z.url(), language: z.enum(LANGUAGES) });
const chargeSchema = z.object({ key: keySchema, token: z.string(), amountAgorot: amountSchema });

const isSucceeded = (transaction) => transaction.state === "succeeded";

/**
 * Returns the operations of docs/gateway.md. Each takes an Express request and returns the
 * response body, or undefined for a 404. `settings.processingMs` delays each charge and refund.
 */
export function createGatewayOperations({ ledger, clock, settings, cardPageUrl }) {
  function recordTransaction(fields, reason) {
    const state = reason ? "failed" : "succeeded";
    const createdAt = new Date(clock.now()).toISOString();
    return ledger.addTransaction({ ...fields, state, reason, createdAt });
  }

  function createSession({ body }) {
    const session = { ...sessionSchema.parse(body), id: randomUUID(), state: "pending" };
    ledger.saveSession(session);
    return { id: session.id, url: `${cardPageUrl}/${session.id}` };
  }

  function getSession({ params }) {
    const session = ledger.findSession(params.id);
    return session && { state: session.state, card: ledger.findCard(session.token) };
  }

  // The key is checked before the delay and recorded after it, so concurrent requests both charge.
  async function createCharge({ body }) {
    const charge = chargeSchema.parse(body);
    const replayedCharge = ledger.listByReference(charge.key).find(isSucceeded);
    if (replayedCharge) return replayedCharge;
    await sleep(settings.processingMs);
    const card = ledger.findCard(charge.token);
    return recordTransaction({ kind: "charge", ...charge }, card ? card.declineReason : "declined");
  }

  async function createRefund({ params, body }) {
    const amountAgorot = amountSchema.parse(body?.amountAgorot);
    const charge = ledger.findTransaction(params.id);
    if (charge?.kind !== "charge" || !isSucceeded(charge)) return undefined;
    await sleep(settings.processingMs);
    const refundableAgorot = ledger
      .listByReference(charge.id)
      .filter(isSucceeded)
      .reduce((remainder, refund) => remainder - refund.amountAgorot, charge.amountAgorot);
    return recordTransaction(
      { kind: "refund", chargeId: charge.id, token: charge.token, amountAgorot },
      amountAgorot > refundableAgorot ? "exceeds_charge" : null
    );
  }

  return {
    createSession,
    getSession,
    createCharge,
    createRefund,
    listCharges: ({ query }) => ({
      transactions: ledger.listByReference(keySchema.parse(query.key))
    }),
    listRefunds: ({ params }) => ({ transactions: ledger.listByReference(params.id) })
  };
}
