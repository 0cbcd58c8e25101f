import { CARD_EXPIRY_JOB } from "../cards/jobs.js";
import { listScheduledCharges, postponeCharge } from "./charge-store.js";
import { processCharge } from "./collection.js";
import { performDailyRun } from "./daily-run.js";
import {
  findPeriod,
  listScheduledDailyRuns,
  listScheduledSettlements,
  updatePeriod
} from "./period-store.js";
import { createRowJob } from "./row-job.js";
import { settlePeriod } from "./settlement.js";
import { sendStatement } from "./statement.js";
import { listScheduledStatements, postponeStatement } from "./statement-store.js";

const MAX_CONCURRENT_GATEWAY_CALLS = 64;
// Periods processed together share one commit and one event loop iteration. That iteration must be
// short, because Node accepts only one new connection in each.
const PERIODS_PER_COMMIT = 12;

function createPeriodJob({ name, dueColumn, listScheduled, processPeriod }) {
  return createRowJob({
    name,
    concurrency: PERIODS_PER_COMMIT,
    listScheduled,
    processRow: (context, periodId) =>
      context.database.enqueueTransaction(() =>
        processPeriod(context, findPeriod(context, periodId))
      ),
    postponeRow: (context, periodId, dueAt) =>
      updatePeriod(context, periodId, { [dueColumn]: dueAt })
  });
}

/** Statements wait for the close, which neither they nor the riders who open them may slow down. */
function listSendableStatements(context, limit) {
  const isClosing = listScheduledSettlements(context, 1)[0]?.dueAt <= context.clock.now();
  return isClosing ? [] : listScheduledStatements(context, limit);
}

export const BILLING_JOBS = [
  CARD_EXPIRY_JOB,
  createPeriodJob({
    name: "daily-run",
    dueColumn: "dailyDueAt",
    listScheduled: listScheduledDailyRuns,
    processPeriod: performDailyRun
  }),
  createPeriodJob({
    name: "settlement",
    dueColumn: "settlementDueAt",
    listScheduled: listScheduledSettlements,
    processPeriod: settlePeriod
  }),
  createRowJob({
    name: "collection",
    concurrency: MAX_CONCURRENT_GATEWAY_CALLS,
    listScheduled: listScheduledCharges,
    processRow: processCharge,
    postponeRow: postponeCharge
  }),
  createRowJob({
    name: "statement",
    concurrency: PERIODS_PER_COMMIT,
    listScheduled: listSendableStatements,
    processRow: (context, statementId) =>
      context.database.enqueueTransaction(() => sendStatement(context, statementId)),
    postponeRow: postponeStatement
  })
];
