import express from "express";
import { ZodError } from "zod";

import { startHttpServer } from "../server/http-server.js";
import { createCardPageApp } from "./gateway-card-page.js";
import { openGatewayLedger } from "./gateway-ledger.js";
import { createGatewayOperations } from "./gateway-operations.js";

function createApiApp({ apiKey, operations, settings }) {
  const createHandler = (operationName) => async (request, response) => {
    if (request.get("Authorization") !== `Bearer ${apiKey}`) return response.sendStatus(401);
    const fault = await settings.selectFault?.(operationName);
    if (fault === "outage") return response.sendStatus(503);
    if (fault === "dropRequest") return response.destroy();
    const body = await operations[operationName](request);
    if (fault === "dropResponse") return response.destroy();
    return body ? response.json(body) : response.sendStatus(404);
  };

  return express()
    .set("etag", false)
    .use(express.json())
    .post("/sessions", createHandler("createSession"))
    .get("/sessions/:id", createHandler("getSession"))
    .post("/charges", createHandler("createCharge"))
    .get("/charges", createHandler("listCharges"))
    .post("/charges/:id/refunds", createHandler("createRefund"))
    .get("/charges/:id/refunds", createHandler("listRefunds"))
    .use((error, request, response, _next) => {
      response.status(error instanceof ZodError ? 400 : 500).json({ error: error.message });
    });
}

/**
 * Starts a payment gateway that guarantees no more than docs/gateway.md requires. The API listens
 * on loopback, and the hosted card page on `lanHost` if that is given.
 */
export async function startFakeGateway({ apiKey, clock, dataDirectory, lanHost }) {
  const ledger = openGatewayLedger(dataDirectory);
  const settings = { processingMs: 0, selectFault: null };
  const pageServer = await startHttpServer(createCardPageApp({ ledger, clock }), { host: lanHost });
  const cardPageUrl = pageServer.url;
  const operations = createGatewayOperations({ ledger, clock, settings, cardPageUrl });
  const apiServer = await startHttpServer(createApiApp({ apiKey, operations, settings }));

  return {
    url: apiServer.url,
    /** Returns every { id, kind, amountAgorot, state, token, createdAt }, oldest first. */
    listTransactions: ledger.listTransactions,
    /** Records a transaction that the backend did not request, as the acquirer's staff could. */
    addTransaction: ledger.addTransaction,
    /**
     * `selectFault(operationName)` runs before each API request and may be async. It returns
     * "outage", "dropRequest", "dropResponse" or undefined. Pass null to remove it.
     */
    setFaultSelector(selectFault) {
      settings.selectFault = selectFault;
    },
    setProcessingTime(processingMs) {
      settings.processingMs = processingMs;
    },
    /** `declineReason` is "declined" or "expired", or null to approve the card's charges. */
    setDeclineReason(token, declineReason) {
      ledger.saveCard({ ...ledger.findCard(token), declineReason });
    },
    async close() {
      await Promise.all([apiServer.close(), pageServer.close()]);
    }
  };
}
