import { getPeriodCloseTimestamp, getPeriodDates } from "@kavli/rules/periods";
import {
  addDaysToDate,
  formatIsoTimestamp,
  getIsraelDate,
  getIsraelTimestamp
} from "@kavli/rules/time";
import express from "express";
import * as z from "zod";

import { SAMPLE_SIGN_UP, TEST_RIDERS } from "../seed/test-riders.js";
import { registerControlRoutes } from "./control-routes.js";
import { requireLocalRequest, sendError } from "./local-guard.js";
import { registerPageRoutes } from "./page-routes.js";
import { registerStickerRoutes } from "./sticker-routes.js";

function getClockStatus({ clock, getPricing }) {
  const { utcOffsets } = getPricing();
  const today = getIsraelDate(clock.now(), utcOffsets);
  return {
    now: formatIsoTimestamp(clock.now()),
    nextDayAt: formatIsoTimestamp(getIsraelTimestamp(addDaysToDate(today, 1), "00:00", utcOffsets)),
    nextPeriodAt: formatIsoTimestamp(getPeriodCloseTimestamp(getPeriodDates(today), utcOffsets))
  };
}

function handleError(error, request, response, next) {
  if (error instanceof z.ZodError) {
    const [{ path, message }] = error.issues;
    return sendError(response, 400, "invalid_request", [...path, message].join(": "));
  }
  if (error.status < 500)
    return sendError(response, error.status, "invalid_request", error.message);
  next(error);
}

/** Builds the dev desk. `expo` is null under --no-app. */
export function createDeskApp({ stack, connection, seed, expo }) {
  const { context, fakes } = stack;
  const app = express().use(requireLocalRequest, express.json({ type: () => true }));

  app.get("/status", (request, response) => {
    response.json({
      ...getClockStatus(context),
      connection: connection.getState(),
      app: expo?.getStatus() ?? null,
      sampleSignUp: SAMPLE_SIGN_UP,
      testRiders: Object.values(TEST_RIDERS)
    });
  });
  for (const channel of ["sms", "push", "mail"]) {
    app.get(`/${channel}`, (request, response) => {
      response.json({ messages: fakes[channel].messages });
    });
  }
  app.get("/gateway/ledger", (request, response) => {
    const transactions = fakes.gateway
      .listTransactions()
      .slice(seed.transactionCount)
      .map(({ kind, amountAgorot, state }) => ({ kind, amountAgorot, state }));
    response.json({ transactions });
  });
  registerStickerRoutes(app, context);
  registerControlRoutes(app, { stack, connection, inspectorKey: seed.inspectorKey });
  registerPageRoutes(app);

  app.use((request, response) =>
    sendError(response, 404, "not_found", "The desk has no such route")
  );
  return app.use(handleError);
}
