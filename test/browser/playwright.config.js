import path from "node:path";

import { defineConfig } from "@playwright/test";

import { PHONE_CONTEXT_OPTIONS } from "./support/chromium.js";
import { BUILD_DIRECTORY } from "./support/web-build.js";

export default defineConfig({
  testMatch: "*.spec.js",
  globalSetup: "./global-setup.js",
  outputDir: path.join(BUILD_DIRECTORY, "test-results"),
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 20_000, screenshot: "only-on-failure" }
});
