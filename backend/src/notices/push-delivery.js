import { setTimeout as sleep } from "node:timers/promises";

import { getLocalizedText } from "@kavli/rules/languages";
import { MINUTE_MS, SECOND_MS } from "@kavli/rules/time";

import {
  advanceBroadcast,
  deletePush,
  listDuePushes,
  listPushesAwaitingReceipt,
  updatePush
} from "./push-store.js";
import { deletePushToken } from "./push-token-store.js";
import { MAX_MESSAGE_FAILURES, scheduleRetry } from "./delivery-job.js";

// These are the limits of Expo's push service.
const PUSH_BATCH_SIZE = 100;
const RECEIPT_BATCH_SIZE = 300;
const MAX_PUSHES_PER_SECOND = 600;
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
// Keeps a message under the 4,096-byte payload limit. Home shows the whole text.
const MAX_BODY_LENGTH = 300;

function truncateBody(text) {
  const characters = [...text];
  if (characters.length <= MAX_BODY_LENGTH) return text;
  return `${characters.slice(0, MAX_BODY_LENGTH - 1).join("")}…`;
}

function createPushMessage({ token, language, kind, titleJson, bodyJson, link }) {
  return {
    to: token,
    title: getLocalizedText(JSON.parse(titleJson), language),
    body: truncateBody(getLocalizedText(JSON.parse(bodyJson), language)),
    data: { kind, link },
    sound: "default",
    channelId: "default"
  };
}

function retryPush(context, push) {
  if (push.failureCount >= MAX_MESSAGE_FAILURES) deletePush(context, push.id);
  else updatePush(context, { ...push, ...scheduleRetry(context, push.failureCount) });
}

/** Handles the `errorCode` that a ticket or a receipt gave for `push`. */
function handlePushError(context, push, errorCode) {
  if (errorCode === "DeviceNotRegistered") {
    deletePushToken(context, push.pushTokenId);
  } else if (errorCode === "MessageRateExceeded") {
    retryPush(context, { ...push, ticketId: null });
  } else {
    context.logger.warn({ noticeId: push.noticeId, errorCode }, "push rejected");
    deletePush(context, push.id);
  }
}

function handleTicket(context, push, ticket) {
  const dueAt = context.clock.now() + RECEIPT_DELAY_MS;
  if (ticket.status === "ok") updatePush(context, { ...push, ticketId: ticket.id, dueAt });
  else handlePushError(context, push, ticket.details?.error);
}

function handleReceipt(context, push, receipt) {
  if (!receipt) retryPush(context, push);
  else if (receipt.status === "ok") deletePush(context, push.id);
  else handlePushError(context, push, receipt.details?.error);
}

/** Sends one batch. A broadcast advances only when no push is due, so personal notices go first. */
export async function sendPushBatch(context) {
  const pushes = listDuePushes(context, PUSH_BATCH_SIZE);
  const rateLimitDelay = sleep((pushes.length * SECOND_MS) / MAX_PUSHES_PER_SECOND);
  if (pushes.length === 0) {
    advanceBroadcast(context, PUSH_BATCH_SIZE);
  } else {
    const tickets = await context.adapters.push.sendMessages(pushes.map(createPushMessage));
    await context.database.enqueueTransaction(() => {
      pushes.forEach((push, index) => handleTicket(context, push, tickets[index]));
    });
  }
  await rateLimitDelay;
}

export async function checkReceiptBatch(context) {
  const pushes = listPushesAwaitingReceipt(context, RECEIPT_BATCH_SIZE);
  const receipts = await context.adapters.push.getReceipts(pushes.map((push) => push.ticketId));
  await context.database.enqueueTransaction(() => {
    for (const push of pushes) handleReceipt(context, push, receipts[push.ticketId]);
  });
}
