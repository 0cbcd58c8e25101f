import path from "node:path";

import { Stack } from "expo-router";
import { act, renderRouter, screen } from "expo-router/testing-library";

import { DeviceContext } from "@/device/device-context";
import { AppProviders } from "@/navigation/app-providers";
import { apiClient } from "@/services/api-client";
import { LANGUAGE_KEY, useLanguageStore } from "@/state/language-store";
import { writeRecord } from "@/state/record-storage";
import { DEVICE_KEY, SESSION_KEY, useSessionStore } from "@/state/session-store";

import { createFakeApi } from "./fake-api.js";
import { createFakeDevice } from "./fake-device.js";
import { TEST_SESSION } from "./test-session.js";

export { TEST_SESSION, TEST_USER } from "./test-session.js";

export const ROUTES_DIRECTORY = path.join(__dirname, "../../mobile/app");

/** Runs Jest's fake timers for `durationMs`, with the promises and renders that they cause. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Clears the in-memory stores, as a new process would. Storage keeps its contents. */
function resetStores() {
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useLanguageStore.setState(useLanguageStore.getInitialState(), true);
}

export async function saveSession({ status = "signedIn", ...overrides }, secureStore) {
  if (status === "signedOut") return;
  const { token, device, user } = { ...TEST_SESSION, ...overrides };
  await writeRecord(DEVICE_KEY, device, secureStore);
  await writeRecord(SESSION_KEY, {
    token: status === "expired" ? null : token,
    deviceId: device.id,
    user
  });
}

/**
 * Saves `session` and `language` to storage, unless they are null, and launches `routes`. `api` is
 * the route table of `createFakeApi`. Like `renderRouter`, it switches Jest to fake timers.
 */
async function renderRoutes(
  routes,
  { url = "/", language = "en", session = {}, device: deviceOverrides, api = {} }
) {
  const device = createFakeDevice(deviceOverrides);
  const { adapter, requests } = createFakeApi(api);
  apiClient.defaults.adapter = adapter;
  resetStores();
  if (session) await saveSession(session, device.secureStore);
  if (language) await writeRecord(LANGUAGE_KEY, { language });

  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  renderRouter(routes, { initialUrl: url, wrapper });
  // One pass each for the session, the query cache and the first responses.
  await advanceTime();
  await advanceTime();
  await advanceTime();
  return { device, requests };
}

/** Launches the app's real routes at `options.url`. */
export function renderApp(options = {}) {
  return renderRoutes(ROUTES_DIRECTORY, options);
}

/** Quits the app and launches it again on what storage holds. Pass the same `options.device`. */
export function relaunchApp(options) {
  screen.unmount();
  return renderApp({ session: null, language: null, ...options });
}

function TestLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/** Renders `element` at "/" inside the app's providers. Any other path is an empty screen. */
export function renderScreen(element, options = {}) {
  return renderRoutes(
    { _layout: TestLayout, index: () => element, "[...path]": () => null },
    options
  );
}
