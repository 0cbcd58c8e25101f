import { test as baseTest, expect } from "@playwright/test";

import { DEFAULT_TEST_TIME } from "../support/test-backend.js";
import { createAppDriver, createRunningBackend } from "./support/app-driver.js";
import { getLaunchOptions } from "./support/chromium.js";
import { createFakeCamera } from "./support/fake-camera.js";
import { findAccessibilityViolations } from "./support/page-checks.js";
import { serveWebBuild } from "./support/web-build.js";

export { expect };
export { readQrCode } from "./support/page-checks.js";

// Playwright requires each fixture to destructure its first parameter, even if it needs nothing.
export const test = baseTest.extend({
  now: [DEFAULT_TEST_TIME, { option: true }],

  camera: [
    async ({ playwright: _playwright }, provide) => {
      const camera = createFakeCamera();
      await provide(camera);
      camera.close();
    },
    { scope: "worker" }
  ],

  launchOptions: [({ camera }, provide) => provide(getLaunchOptions(camera)), { scope: "worker" }],

  appUrl: [
    async ({ playwright: _playwright }, provide) => {
      const server = await serveWebBuild();
      await provide(server.url);
      await server.close();
    },
    { scope: "worker" }
  ],

  backend: async ({ now }, provide) => {
    const backend = await createRunningBackend({ now });
    await provide(backend);
    await backend.close();
  },

  app: async ({ page, backend, appUrl, camera, now }, provide) => {
    camera.clear();
    const app = await createAppDriver({ page, backend, appUrl, usesSystemClock: !now });
    await provide(app);
    await app.close();
    expect(app.pageErrors, "uncaught errors in the page").toEqual([]);
  }
});

export async function expectAccessiblePage(page) {
  expect(await findAccessibilityViolations(page), "serious axe violations").toEqual([]);
}
