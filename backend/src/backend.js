import { createApp } from "./app.js";
import { AUTH_JOBS } from "./auth/jobs.js";
import { BILLING_JOBS } from "./billing/jobs.js";
import { openContext } from "./context.js";
import { createScheduler } from "./core/scheduler.js";
import { NOTICE_JOBS } from "./notices/jobs.js";

/**
 * Builds the backend from { config, clock, logger, adapters }. The caller serves `app`, starts the
 * `scheduler`, and calls `close` once its HTTP server has closed.
 */
export function createBackend(dependencies) {
  const context = openContext(dependencies);
  const scheduler = createScheduler(context, [...AUTH_JOBS, ...BILLING_JOBS, ...NOTICE_JOBS]);
  return {
    app: createApp(context),
    context,
    scheduler,
    async close() {
      context.beginShutdown();
      await scheduler.stopPolling();
      context.close();
    }
  };
}
