import { HOUR_MS, SECOND_MS } from "@kavli/rules/time";

/** How many temporary failures of its own a message may have before it is dropped. */
export const MAX_MESSAGE_FAILURES = 30;

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

/** Returns the { failureCount, dueAt } that follow one more failure, with exponential backoff. */
export function scheduleRetry({ clock }, failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return { failureCount: failureCount + 1, dueAt: clock.now() + delayMs };
}

function findBackoff({ database }, queueName) {
  return database.get("SELECT * FROM queue_backoffs WHERE queueName = ?", queueName);
}

function extendBackoff(context, queueName) {
  const retry = scheduleRetry(context, findBackoff(context, queueName)?.failureCount ?? 0);
  context.database.run(
    `INSERT OR REPLACE INTO queue_backoffs (queueName, failureCount, retryAt)
     VALUES (@queueName, @failureCount, @dueAt)`,
    { queueName, ...retry }
  );
}

function clearBackoff({ database }, queueName) {
  database.run("DELETE FROM queue_backoffs WHERE queueName = ?", queueName);
}

/**
 * Returns a scheduler job that calls `processBatch` until nothing is due. When a batch throws, the
 * outside service is failing: the whole queue backs off, and no message counts a failure.
 */
export function createDeliveryJob({ name, getNextDueAt, processBatch }) {
  const hasDueWork = (context) => (getNextDueAt(context) ?? Infinity) <= context.clock.now();

  return {
    name,
    getNextDueAt(context) {
      const dueAt = getNextDueAt(context);
      return dueAt === null ? null : Math.max(dueAt, findBackoff(context, name)?.retryAt ?? 0);
    },
    async run(context) {
      try {
        while (!context.shutdownSignal.aborted && hasDueWork(context)) {
          await processBatch(context);
          clearBackoff(context, name);
        }
      } catch (error) {
        extendBackoff(context, name);
        throw error;
      }
    }
  };
}
