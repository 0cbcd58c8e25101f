import { MINUTE_MS } from "@kavli/rules/time";
import pLimit from "p-limit";

const PAGE_SIZE = 1000;
const ERROR_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns a scheduler job that processes due rows, at most `concurrency` at a time.
 *
 * @param listScheduled (context, limit) => the earliest rows, as { id, dueAt }.
 * @param processRow async (context, id). It must clear or advance the row's due time.
 * @param postponeRow (context, id, dueAt), called if `processRow` throws, so that one row cannot
 *   block the others.
 */
export function createRowJob({ name, concurrency, listScheduled, processRow, postponeRow }) {
  async function processOrPostpone(context, id) {
    if (context.shutdownSignal.aborted) return;
    try {
      await processRow(context, id);
    } catch (error) {
      context.logger.error({ job: name, id, error }, "job row failed");
      postponeRow(context, id, context.clock.now() + ERROR_RETRY_DELAY_MS);
    }
  }

  async function run(context) {
    const limit = pLimit(concurrency);
    while (!context.shutdownSignal.aborted) {
      const now = context.clock.now();
      const rows = listScheduled(context, PAGE_SIZE).filter(({ dueAt }) => dueAt <= now);
      if (rows.length === 0) return;
      // Waits for every row even after a rejection, so that the job never overlaps itself.
      const results = await Promise.allSettled(
        rows.map(({ id }) => limit(processOrPostpone, context, id))
      );
      const rejection = results.find(({ status }) => status === "rejected");
      if (rejection) throw rejection.reason;
    }
  }

  return { name, run, getNextDueAt: (context) => listScheduled(context, 1)[0]?.dueAt ?? null };
}
