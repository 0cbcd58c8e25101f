import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";

import { assertPortsAreFree } from "../../dev/server/addresses.js";
import { createApiClient, getSuccessBody } from "../../dev/server/api-client.js";
import { StartupError } from "../../dev/server/errors.js";
import { LOOPBACK_HOST } from "../../dev/server/http-server.js";
import { getProjectPath } from "./run-script.js";
import { waitUntilHealthy } from "./server-process.js";

/** Returns the first of three free ports, below the range that the system assigns by itself. */
export async function findFreePortRange() {
  const port = randomInt(20_000, 30_000);
  try {
    await assertPortsAreFree([port, port + 1, port + 2]);
    return port;
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    return findFreePortRange();
  }
}

/** Runs the script of `npm run dev` with `flags`, and resolves once its API is healthy. */
export async function startDevProcess(dataDirectory, flags) {
  const port = await findFreePortRange();
  const scriptArguments = ["--port", port, "--data", dataDirectory, ...flags];
  const child = spawn(
    process.execPath,
    [getProjectPath("dev/server/main.js"), ...scriptArguments],
    {
      stdio: ["ignore", "pipe", "inherit"]
    }
  );
  let stdout = "";
  child.stdout.setEncoding("utf8").on("data", (text) => (stdout += text));
  const closed = once(child, "close");
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const deskUrl = `http://${LOOPBACK_HOST}:${port + 1}`;
  const api = createApiClient(apiUrl);
  const desk = createApiClient(deskUrl);
  await waitUntilHealthy(apiUrl, child);

  return {
    port,
    deskUrl,
    api,
    desk,
    /** Signs in with the code from the desk's inbox, and returns that rider's API client. */
    async signIn(phone) {
      getSuccessBody(await api.post("/auth/otp", { phone }));
      const { messages } = getSuccessBody(await desk.get("/sms"));
      const [code] = messages.at(-1).text.match(/\d{6}/);
      const { token } = getSuccessBody(await api.post("/auth/verify", { phone, code }));
      return createApiClient(apiUrl, token);
    },
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await closed;
      return { exitCode, stdout };
    }
  };
}
