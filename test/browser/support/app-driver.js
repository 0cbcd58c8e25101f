import { DAY_MS } from "@kavli/rules/time";

import { createConnectionSwitch } from "../../../dev/server/connection-switch.js";
import { startHttpServer } from "../../../dev/server/http-server.js";
import { createOffsetClock } from "../../../dev/server/offset-clock.js";
import { createTestBackend } from "../../support/test-backend.js";
import { getLanguageEntries, getSessionEntries } from "./app-storage.js";

// Playwright truncates a jump to a 32-bit number of milliseconds, which is under 25 days.
const MAX_CLOCK_JUMP_MS = 24 * DAY_MS;

/** Like `createTestBackend`, but the clock starts at the ISO time `now` and keeps running. */
export function createRunningBackend({ now, ...options }) {
  const offsetMs = now ? Date.parse(now) - Date.now() : 0;
  return createTestBackend({ ...options, clock: createOffsetClock(offsetMs) });
}

/**
 * Connects the web build at `appUrl`, in `page`, to `backend`. Unless `usesSystemClock`, the page
 * runs on a fake clock that starts at the backend's time. The caller calls `close`.
 */
export async function createAppDriver({ page, backend, appUrl, usesSystemClock }) {
  const connection = createConnectionSwitch(backend.handleRequest);
  const apiServer = await startHttpServer(connection.handleRequest);
  const pageErrors = [];
  page.context().on("weberror", (webError) => pageErrors.push(webError.error()));
  await page.context().addInitScript((apiUrl) => {
    globalThis.KAVLI_API_URL = apiUrl;
  }, apiServer.url);
  if (!usesSystemClock) await page.clock.install({ time: backend.clock.now() });

  async function writeStorage(entries) {
    await page.goto(`${appUrl}/metadata.json`);
    await page.evaluate((values) => Object.assign(localStorage, values), entries);
  }

  async function open(route = "/", { language } = {}) {
    if (language) await writeStorage(getLanguageEntries(language));
    await page.goto(appUrl + route);
  }

  async function openSignedIn({ route, language, rider: existingRider, ...riderOptions } = {}) {
    const rider = existingRider ?? (await backend.createRider(riderOptions));
    await writeStorage(getSessionEntries(rider));
    await open(route, { language });
    return rider;
  }

  async function advanceClockBy(durationMs) {
    await backend.advanceClockBy(durationMs);
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_CLOCK_JUMP_MS) {
      await page.clock.fastForward(Math.min(remainingMs, MAX_CLOCK_JUMP_MS));
    }
  }

  return {
    url: appUrl,
    apiUrl: apiServer.url,
    pageErrors,
    open,
    openSignedIn,
    advanceClockBy,
    advanceClockTo: (isoTime) => advanceClockBy(Date.parse(isoTime) - backend.clock.now()),
    connection,
    setConnection: connection.setState,
    close: apiServer.close
  };
}
