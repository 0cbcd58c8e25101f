import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { createLogger } from "../../backend/src/core/logger.js";
import { importSampleNetwork } from "../../dev/network/sample-network.js";
import { advanceClock } from "../../dev/server/advance-clock.js";
import { createApiClient, signUpRider } from "../../dev/server/api-client.js";
import { createManualClock } from "../../dev/server/manual-clock.js";
import { runOffice } from "../../dev/server/run-office.js";
import { startStack } from "../../dev/server/stack.js";

/** Sunday, 10:00 in Israel. */
export const DEFAULT_TEST_TIME = "2027-01-10T08:00:00Z";

/**
 * Starts the real backend over HTTP, with a temporary database, the sample network and fake outside
 * services. Jobs run only when the clock is advanced. The caller calls `close`.
 */
export async function createTestBackend({
  now = DEFAULT_TEST_TIME,
  clock = createManualClock(now),
  logger = createLogger("error"),
  importNetwork = importSampleNetwork
} = {}) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-test-"));
  let stack = await startStack({ dataDirectory, clock, logger });
  await importNetwork(stack.context);
  let riderCount = 0;

  return {
    dataDirectory,
    clock,
    url: stack.url,
    api: createApiClient(stack.url),
    get app() {
      return stack.app;
    },
    get context() {
      return stack.context;
    },
    get fakes() {
      return stack.fakes;
    },
    get scheduler() {
      return stack.scheduler;
    },
    handleRequest: (request, response) => stack.handleRequest(request, response),
    /** Returns { api, token, device, user, phone }. See `signUpRider` for `options`. */
    createRider(options) {
      riderCount += 1;
      return signUpRider(stack, { phone: `052${String(riderCount).padStart(7, "0")}`, ...options });
    },
    advanceClockTo: (isoTime) => advanceClock(stack, Date.parse(isoTime)),
    advanceClockBy: (durationMs) => advanceClock(stack, clock.now() + durationMs),
    runOffice: (...commandArguments) => runOffice(stack.context, commandArguments),
    /** Stops the backend and the fakes, and starts them again on the same data and port. */
    async restart() {
      await stack.close();
      // One turn of the event loop lets fetch discard its closed keep-alive connections.
      await sleep(10);
      stack = await startStack({ dataDirectory, clock, logger, port: stack.port });
    },
    async close() {
      await stack.close();
      fs.rmSync(dataDirectory, { recursive: true, force: true });
    }
  };
}

/** Like `createTestBackend`, but closes the backend when the node:test `testContext` ends. */
export async function startTestBackend(testContext, options) {
  const backend = await createTestBackend(options);
  testContext.after(() => backend.close());
  return backend;
}
