import assert from "node:assert/strict";
import { test } from "node:test";

import { createWorkerClient } from "../worker-client.js";

function createEchoClient(testContext) {
  const shutdownController = new AbortController();
  testContext.after(() => shutdownController.abort());
  const callWorker = createWorkerClient({
    workerUrl: new URL("echo-worker.js", import.meta.url),
    shutdownSignal: shutdownController.signal
  });
  return { callWorker, shutdownController };
}

test("concurrent calls get their own replies from one worker", async (testContext) => {
  const { callWorker } = createEchoClient(testContext);
  const [first, second] = await Promise.all([callWorker("first"), callWorker("second")]);
  assert.deepEqual([first.message, second.message], ["first", "second"]);
  assert.equal(first.threadId, second.threadId);
});

test("a crash rejects only the running call", async (testContext) => {
  const { callWorker } = createEchoClient(testContext);
  const crashingCall = callWorker("crash");
  const queuedCall = callWorker("queued");
  await assert.rejects(crashingCall, /Requested crash/);
  assert.equal((await queuedCall).message, "queued");
});

test("shutdown rejects the running call and the queued calls", async (testContext) => {
  const { callWorker, shutdownController } = createEchoClient(testContext);
  const [firstCall, ...remainingCalls] = ["first", "hang", "queued"].map(callWorker);
  await firstCall;
  setImmediate(() => shutdownController.abort());
  const results = await Promise.allSettled(remainingCalls);
  assert.deepEqual(
    results.map((result) => result.status),
    ["rejected", "rejected"]
  );
});
