import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { LOOPBACK_HOST } from "./http-server.js";

export const EXPO_PROJECT_ROOT = path.dirname(import.meta.dirname);
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Unless headless, Expo downloads a debugger and announces itself by Bonjour, even when offline.
  EXPO_UNSTABLE_HEADLESS: "1"
};

const RETRY_INTERVAL_MS = 500;

/** Requests the page and its script, which makes Metro build the web bundle. */
async function requestWebBundle(pageUrl) {
  const html = await (await fetch(pageUrl)).text();
  const [, scriptPath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(scriptPath, pageUrl))).arrayBuffer();
}

/** Starts Expo's bundler on `port`. `exited` resolves to its exit code. */
export function startExpo({ port, apiUrl, lanHost }) {
  const hostFlag = lanHost ? "--lan" : "--localhost";
  const child = spawn(process.execPath, [EXPO_CLI_PATH, "start", "--port", port, hostFlag], {
    cwd: EXPO_PROJECT_ROOT,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      // The caller's environment wins, because Expo Go on an iPhone needs EXPO_OFFLINE=0.
      ...EXPO_ENVIRONMENT,
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost
    }
  });
  // With a terminal as stdout, Expo would start its interactive menu and take over Ctrl-C.
  child.stdout.pipe(process.stdout);
  process.once("exit", () => child.kill());
  const exited = once(child, "exit").then(([exitCode]) => exitCode);
  let isReady = false;

  async function buildWebBundle() {
    while (!isReady && child.exitCode === null && child.signalCode === null) {
      try {
        await requestWebBundle(`http://${LOOPBACK_HOST}:${port}/`);
        isReady = true;
      } catch {
        await sleep(RETRY_INTERVAL_MS);
      }
    }
  }

  buildWebBundle();
  return {
    exited,
    getStatus: () => ({ port, isReady }),
    async close() {
      child.kill();
      await exited;
    }
  };
}
