const MAX_RUNS_PER_TIMESTAMP = 100;

/** Moves `clock` forward to `targetTime`, stopping at each job's due time to run it. */
export async function advanceClock({ clock, scheduler }, targetTime) {
  let previousDueAt;
  let runCount = 0;
  for (;;) {
    await scheduler.runDueJobs();
    const dueAt = scheduler.getNextDueAt();
    if (dueAt > Math.max(targetTime, clock.now())) break;
    runCount = dueAt === previousDueAt ? runCount + 1 : 0;
    if (runCount > MAX_RUNS_PER_TIMESTAMP) {
      throw new Error(`A job is still due at ${dueAt} after ${MAX_RUNS_PER_TIMESTAMP} runs`);
    }
    previousDueAt = dueAt;
    if (dueAt > clock.now()) clock.setTime(dueAt);
  }
  if (targetTime > clock.now()) clock.setTime(targetTime);
}
