import { Cron } from "croner";

/**
 * A job is { name, getNextDueAt(context), run(context) }. `getNextDueAt` reads the database and
 * returns a timestamp, or null if nothing is pending. `run` processes what is due and leaves
 * `getNextDueAt` in the future. Jobs run concurrently, but a job never overlaps itself.
 */
export function createScheduler(context, jobs) {
  const promisesByJob = new Map();
  let timer;

  async function runIfDue(job) {
    try {
      const dueAt = job.getNextDueAt(context);
      if (dueAt !== null && dueAt <= context.clock.now()) await job.run(context);
    } catch (error) {
      context.logger.error({ job: job.name, error }, "job failed");
    }
  }

  function startJob(job) {
    if (!promisesByJob.has(job)) {
      const promise = runIfDue(job).finally(() => promisesByJob.delete(job));
      promisesByJob.set(job, promise);
    }
    return promisesByJob.get(job);
  }

  /** Starts every due job and resolves when all running jobs have finished. */
  async function runDueJobs() {
    await Promise.all(jobs.map(startJob));
  }

  /** Returns the earliest due timestamp among all jobs, or Infinity. */
  function getNextDueAt() {
    return Math.min(...jobs.map((job) => job.getNextDueAt(context) ?? Infinity));
  }

  function startPolling() {
    timer = new Cron("* * * * * *", runDueJobs);
  }

  async function stopPolling() {
    timer?.stop();
    await Promise.all(promisesByJob.values());
  }

  return { runDueJobs, getNextDueAt, startPolling, stopPolling };
}
