import assert from "node:assert/strict";
import test from "node:test";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { createLogger } from "../../core/logger.js";
import { createRowJob } from "../row-job.js";

const ROW_COUNT = 2500;
const CONCURRENCY = 8;

/** Runs a job over ROW_COUNT due rows, and returns the ids of the rows that remain. */
async function runJob(onRow, shutdownSignal = new AbortController().signal) {
  const rowsById = new Map(Array.from({ length: ROW_COUNT }, (_, id) => [id, { id, dueAt: 0 }]));
  const job = createRowJob({
    name: "test",
    concurrency: CONCURRENCY,
    listScheduled: (context, limit) =>
      [...rowsById.values()].sort((left, right) => left.dueAt - right.dueAt).slice(0, limit),
    async processRow(context, id) {
      await onRow(id);
      rowsById.delete(id);
    },
    postponeRow: (context, id, dueAt) => rowsById.set(id, { id, dueAt })
  });
  await job.run({ clock: { now: () => 0 }, logger: createLogger("silent"), shutdownSignal });
  return [...rowsById.keys()];
}

test("slow rows run concurrently, up to the limit", async () => {
  let activeCount = 0;
  let peakCount = 0;
  await runJob(async () => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    await yieldToEventLoop();
    activeCount -= 1;
  });
  assert.equal(peakCount, CONCURRENCY);
});

test("a row that throws is postponed and blocks no other", async () => {
  const remainingIds = await runJob((id) => {
    if (id === 3) throw new Error("Invalid row");
  });
  assert.deepEqual(remainingIds, [3]);
});

test("no row is started after shutdown begins", async () => {
  const shutdownController = new AbortController();
  const remainingIds = await runJob(() => shutdownController.abort(), shutdownController.signal);
  assert.equal(remainingIds.length, ROW_COUNT - 1);
});
