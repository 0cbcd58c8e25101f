import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

import { LOOPBACK_HOST, startHttpServer } from "../../dev/server/http-server.js";
import { loadSecretKey } from "../../dev/server/stack.js";

const SERVER_PATH = fileURLToPath(new URL("../../backend/server.js", import.meta.url));

const POLL_INTERVAL_MS = 25;

async function findFreePort() {
  const server = await startHttpServer();
  await server.close();
  return server.port;
}

/** Resolves once GET `url`/health returns 200. Throws if the `child` process exits first. */
export async function waitUntilHealthy(url, child) {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited with ${child.exitCode ?? child.signalCode} during start-up`);
}

/**
 * Runs backend/server.js, or the script at `entryPath`, as a child process. `environment` comes
 * from `startFakeServices`. The log is appended to the returned `logPath`.
 */
export async function startServerProcess({
  dataDirectory,
  environment,
  entryPath = SERVER_PATH,
  nodeArguments = []
}) {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const logPath = path.join(dataDirectory, "server.log");
  const logDescriptor = fs.openSync(logPath, "a");
  const child = spawn(process.execPath, [...nodeArguments, entryPath], {
    // The server reads .env from its working directory, and the developer's must not apply.
    cwd: dataDirectory,
    stdio: ["ignore", logDescriptor, "inherit"],
    env: {
      DATA_DIRECTORY: dataDirectory,
      PORT: port,
      PUBLIC_URL: url,
      SECRET_KEY: loadSecretKey(dataDirectory),
      ...environment
    }
  });
  fs.closeSync(logDescriptor);
  const exited = once(child, "exit");
  await waitUntilHealthy(url, child);
  return {
    url,
    pid: child.pid,
    logPath,
    exited,
    /** Sends `signal` and resolves to the exit code, which is null if the signal killed it. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    }
  };
}
