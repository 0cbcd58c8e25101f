import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import express from "express";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPO_PROJECT_ROOT } from "../../../dev/server/expo.js";
import { startHttpServer } from "../../../dev/server/http-server.js";

export const BUILD_DIRECTORY = path.resolve(
  process.env.KAVLI_BUILD_DIRECTORY ?? path.join(EXPO_PROJECT_ROOT, "../build")
);

const WEB_DIRECTORY = path.join(BUILD_DIRECTORY, "web");

/** Exports the dev entry for the web in production mode, unless KAVLI_REUSE_BUILD finds a build. */
export async function exportWebBuild() {
  const hasBuild = fs.existsSync(path.join(WEB_DIRECTORY, "index.html"));
  if (hasBuild && process.env.KAVLI_REUSE_BUILD === "1") return;
  // Metro caches inlined EXPO_PUBLIC_ values, so each page gets its API address at run time.
  const env = { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: undefined };
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, "export", "--platform", "web", "--output-dir", WEB_DIRECTORY],
    { cwd: EXPO_PROJECT_ROOT, env }
  );
}

/** Serves the build as a single-page app. Returns { url, close }. */
export function serveWebBuild() {
  const app = express()
    .use(express.static(WEB_DIRECTORY, { dotfiles: "allow" }))
    .use((request, response) => response.sendFile("index.html", { root: WEB_DIRECTORY }));
  return startHttpServer(app);
}
