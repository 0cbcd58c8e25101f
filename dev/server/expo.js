import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export const EXPO_PROJECT_ROOT = path.dirname(import.meta.dirname);
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Starts Expo's bundler on `port`. Returns { exited, close }. */
export function startExpo({ port, apiUrl, deskPort, lanHost }) {
  const hostFlag = lanHost ? "--lan" : "--localhost";
  const child = spawn(process.execPath, [EXPO_CLI_PATH, "start", "--port", port, hostFlag], {
    cwd: EXPO_PROJECT_ROOT,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DESK_PORT: deskPort,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost
    }
  });
  // With a terminal as stdout, Expo would start its interactive menu and take over Ctrl-C.
  child.stdout.pipe(process.stdout);
  const exited = once(child, "exit");
  return {
    exited,
    async close() {
      child.kill();
      await exited;
    }
  };
}
