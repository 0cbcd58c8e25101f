import { Worker } from "node:worker_threads";

const MAX_LOG_PAGES = 10_000;

/**
 * Moves WAL checkpoints to a worker thread, because their scattered writes would stall requests. The
 * main connection copies only the remainder, so that the log restarts at MAX_LOG_PAGES. Returns a
 * function that stops the worker.
 */
export function startBackgroundCheckpoints({ database: { connection }, logger }) {
  const worker = new Worker(new URL("checkpoint-worker.js", import.meta.url), {
    workerData: { databasePath: connection.name }
  });
  worker.on("error", (error) => logger.error({ error }, "background checkpoints stopped"));
  const exited = new Promise((resolve) => worker.once("exit", resolve));
  connection.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGES}`);

  return function stopBackgroundCheckpoints() {
    worker.postMessage("stop");
    return exited;
  };
}
