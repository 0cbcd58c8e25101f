import { Worker } from "node:worker_threads";

import pLimit from "p-limit";

/**
 * Returns `callWorker(message)`, which resolves to the reply of the worker at `workerUrl`. Calls run
 * one at a time. The worker starts on the first call and ends when `shutdownSignal` aborts. If it
 * crashes, only the running call rejects, and the next call starts a new worker.
 */
export function createWorkerClient({ workerUrl, workerData, shutdownSignal }) {
  const runExclusively = pLimit(1);
  let worker = null;
  let runningCall;

  function startWorker() {
    let exitError;
    return new Worker(workerUrl, { workerData })
      .on("message", (reply) => runningCall.resolve(reply))
      .on("error", (error) => (exitError = error))
      .on("exit", (exitCode) => {
        worker = null;
        runningCall.reject(exitError ?? new Error(`The worker exited with code ${exitCode}`));
      });
  }

  function sendMessage(message) {
    return new Promise((resolve, reject) => {
      shutdownSignal.throwIfAborted();
      runningCall = { resolve, reject };
      worker ??= startWorker();
      worker.postMessage(message);
    });
  }

  shutdownSignal.addEventListener("abort", () => worker?.terminate());
  return (message) => runExclusively(sendMessage, message);
}
