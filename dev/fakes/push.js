import { randomUUID } from "node:crypto";

import express from "express";

import { startHttpServer } from "../server/http-server.js";

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_MESSAGE_BYTES = 4096;

const createErrorResult = (code) => ({ status: "error", message: code, details: { error: code } });

function sendRequestError(response, status, code) {
  response.status(status).json({ errors: [{ code, message: code }] });
}

/**
 * Starts a fake of Expo's push service. `messages` collects the accepted messages, oldest first.
 * Set `faults.status` to fail every request with that HTTP status. Its maps go from a push token to
 * the error code that the whole request, the ticket or the receipt then reports.
 */
export async function startFakePush() {
  const messages = [];
  const faults = { status: null, request: new Map(), ticket: new Map(), receipt: new Map() };
  const tokensByTicketId = new Map();

  function acceptMessage(message) {
    if (faults.ticket.has(message.to)) return createErrorResult(faults.ticket.get(message.to));
    const byteCount = Buffer.byteLength(JSON.stringify(message));
    if (byteCount > MAX_MESSAGE_BYTES) return createErrorResult("MessageTooBig");
    const id = randomUUID();
    tokensByTicketId.set(id, message.to);
    messages.push(message);
    return { status: "ok", id };
  }

  function getReceipt(ticketId) {
    const errorCode = faults.receipt.get(tokensByTicketId.get(ticketId));
    return errorCode ? createErrorResult(errorCode) : { status: "ok" };
  }

  const app = express().use(express.json({ limit: "1mb" }), (request, response, next) => {
    if (faults.status) sendRequestError(response, faults.status, "SERVICE_FAILURE");
    else next();
  });

  app.post("/--/api/v2/push/send", ({ body }, response) => {
    if (body.length > MAX_MESSAGES_PER_REQUEST) {
      return sendRequestError(response, 400, "PUSH_TOO_MANY_NOTIFICATIONS");
    }
    const invalidMessage = body.find(({ to }) => faults.request.has(to));
    if (invalidMessage)
      return sendRequestError(response, 400, faults.request.get(invalidMessage.to));
    response.json({ data: body.map(acceptMessage) });
  });

  app.post("/--/api/v2/push/getReceipts", ({ body }, response) => {
    const knownIds = body.ids.filter((id) => tokensByTicketId.has(id));
    response.json({ data: Object.fromEntries(knownIds.map((id) => [id, getReceipt(id)])) });
  });

  return { ...(await startHttpServer(app)), messages, faults };
}
