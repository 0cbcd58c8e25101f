import { chromium } from "@playwright/test";

import { createAppDriver, createRunningBackend } from "./app-driver.js";
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./chromium.js";
import { createFakeCamera } from "./fake-camera.js";
import { exportWebBuild, serveWebBuild } from "./web-build.js";

/**
 * Provides the objects of fixtures.js to a benchmark or script. Without `now`, both the backend and
 * the page use the system clock. The caller calls `close`.
 */
export async function launchApp({ now, importNetwork, contextOptions } = {}) {
  await exportWebBuild();
  const webServer = await serveWebBuild();
  const backend = await createRunningBackend({ now, importNetwork });
  const camera = createFakeCamera();
  const browser = await chromium.launch(getLaunchOptions(camera));
  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
  const page = await context.newPage();
  const app = await createAppDriver({
    page,
    backend,
    appUrl: webServer.url,
    usesSystemClock: !now
  });

  async function close() {
    for (const resource of [browser, app, camera, backend, webServer]) await resource.close();
  }

  return { app, page, backend, camera, close };
}
