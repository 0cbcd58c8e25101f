import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { BILLING_JOBS } from "../../backend/src/billing/jobs.js";
import { openContext } from "../../backend/src/context.js";
import { createLogger } from "../../backend/src/core/logger.js";
import { createScheduler } from "../../backend/src/core/scheduler.js";
import { startFakeServices } from "../../dev/server/fake-services.js";
import { startServerProcess } from "./server-process.js";

const PRELOAD_URL = new URL("crash-preload.js", import.meta.url).href;
const POLL_INTERVAL_MS = 50;

/**
 * Runs backend/server.js as a child process on a copy of the data of the idle test backend
 * `template`. The fakes and the returned `context` run in this process, on the same shifted clock.
 */
export async function startCrashableServer(template) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-crash-"));
  fs.cpSync(template.dataDirectory, dataDirectory, { recursive: true });
  const controlPath = path.join(dataDirectory, "controls.json");
  let clockOffsetMs;
  let server;
  let isRunning = false;

  function setTime(timestamp, killAfterWriteCount) {
    clockOffsetMs = timestamp - Date.now();
    // The rename is atomic, so the child never reads a partial file.
    fs.writeFileSync(`${controlPath}.new`, JSON.stringify({ clockOffsetMs, killAfterWriteCount }));
    fs.renameSync(`${controlPath}.new`, controlPath);
  }

  setTime(template.clock.now());
  const clock = { now: () => Date.now() + clockOffsetMs };
  const context = openContext({ config: { dataDirectory }, clock, logger: createLogger("error") });
  const services = await startFakeServices({ clock, dataDirectory });
  const scheduler = createScheduler(context, BILLING_JOBS);
  // One read transaction, because a commit can move due work from one job to another.
  const getNextDueAt = context.database.connection.transaction(scheduler.getNextDueAt);

  async function startProcess() {
    setTime(clock.now());
    server = await startServerProcess({
      dataDirectory,
      environment: { ...services.environment, CRASH_CONTROL_PATH: controlPath },
      nodeArguments: ["--import", PRELOAD_URL]
    });
    isRunning = true;
    server.exited.then(() => {
      isRunning = false;
    });
  }

  await startProcess();
  return {
    context,
    gateway: services.fakes.gateway,
    setTime,
    getNextDueAt,
    startProcess,
    killProcess: () => server.stop("SIGKILL"),
    readLog: () => fs.readFileSync(server.logPath, "utf8"),
    /** Resolves to "idle" once no billing job is due, or to "killed" once the process is dead. */
    async waitUntilIdle() {
      while (isRunning && getNextDueAt() <= clock.now()) await sleep(POLL_INTERVAL_MS);
      // Lets the gateway requests that are in flight arrive.
      await sleep(4 * POLL_INTERVAL_MS);
      return isRunning ? "idle" : "killed";
    },
    async close() {
      await server.stop("SIGKILL");
      await services.close();
      context.close();
      fs.rmSync(dataDirectory, { recursive: true, force: true });
    }
  };
}
