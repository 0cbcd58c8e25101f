import { SECOND_MS } from "@kavli/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { DEVICE_KEY, SESSION_KEY, useSessionStore } from "@/state/session-store";
import { signOut } from "@/state/sign-out";

import {
  failWithNetworkError,
  respondWithError,
  respondWithHtml
} from "../../../../test/mobile/fake-api.js";
import { createFakeDevice } from "../../../../test/mobile/fake-device.js";
import {
  advanceTime,
  relaunchApp,
  renderApp,
  TEST_SESSION,
  TEST_USER
} from "../../../../test/mobile/render.js";

const UNAUTHORIZED = respondWithError(401, "unauthorized", "Sign in again");

const getStatus = () => useSessionStore.getState().status;
const queryWelcome = () => screen.queryByLabelText("Mobile number");

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Returns a secure store whose first read waits for `beforeRead`. */
function createSecureStore(beforeRead) {
  const { secureStore } = createFakeDevice();
  const getItem = jest.fn(secureStore.getItem).mockImplementationOnce(async (key) => {
    await beforeRead();
    return secureStore.getItem(key);
  });
  return { ...secureStore, getItem };
}

describe("at launch", () => {
  test.each([
    ["a network error", failWithNetworkError],
    ["the API's 503", respondWithError(503, "unavailable", "Try later")],
    ["a proxy's 401", respondWithHtml(401)],
    ["a login page", respondWithHtml(200)]
  ])("%s leaves the rider signed in", async (_, response) => {
    await renderApp({ api: { "GET /me": response, "GET /standing": response } });

    expect(getStatus()).toBe("signedIn");
    expect(screen).toHavePathname("/");
  });

  test("the API's 401 returns to Welcome and keeps the rider's id", async () => {
    await renderApp({ api: { "GET /me": UNAUTHORIZED } });

    expect(screen.getByText(/You were signed out/)).toBeVisible();
    expect(useSessionStore.getState()).toMatchObject({
      status: "expired",
      token: null,
      userId: TEST_USER.id
    });
  });

  test("an expired session stays expired", async () => {
    const { device } = await renderApp({ api: { "GET /me": UNAUTHORIZED } });
    await relaunchApp({ device });

    expect(getStatus()).toBe("expired");
  });

  test("a session without its device key must sign in again", async () => {
    const { device } = await renderApp();
    await device.secureStore.deleteItem(DEVICE_KEY);
    await relaunchApp({ device });

    expect(getStatus()).toBe("expired");
  });
});

describe("with unreliable storage", () => {
  const failRead = () => Promise.reject(new Error("Read failed"));

  test("a slow read does not show Welcome", async () => {
    const secureStore = createSecureStore(
      () => new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS))
    );
    await renderApp({ device: { secureStore } });
    await advanceTime(4 * SECOND_MS);
    expect(queryWelcome()).toBeNull();

    await advanceTime(SECOND_MS);
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a failed read keeps the saved session for a retry", async () => {
    await renderApp({ device: { secureStore: createSecureStore(failRead) } });
    expect(queryWelcome()).toBeNull();

    fireEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a corrupt session offers sign-in and is not overwritten", async () => {
    await AsyncStorage.setItem(SESSION_KEY, "{corrupt");
    await renderApp({ session: null });

    fireEvent.press(screen.getByRole("button", { name: "Sign in again" }));

    expect(await screen.findByLabelText("Mobile number")).toBeVisible();
    expect(await AsyncStorage.getItem(SESSION_KEY)).toBe("{corrupt");
  });
});

test("the device key never reaches AsyncStorage", async () => {
  await renderApp({ api: { "GET /me": { user: TEST_USER } } });
  await advanceTime(2 * SECOND_MS);

  expect(await readAllStorage()).not.toContain(TEST_SESSION.device.key);
});

describe("signing out", () => {
  test("removes the token, the device key and the rider's details", async () => {
    const { device } = await renderApp({
      api: { "GET /me": { user: TEST_USER }, "POST /auth/sign-out": {} }
    });
    await act(signOut);
    await advanceTime(2 * SECOND_MS);

    expect(await readAllStorage()).not.toContain(TEST_SESSION.token);
    expect(await readAllStorage()).not.toContain(TEST_USER.nationalId);
    expect(await device.secureStore.getItem(DEVICE_KEY)).toBeNull();
  });

  test("offline revokes the token at the next launch", async () => {
    const { device } = await renderApp();
    await act(signOut);
    expect(screen).toHavePathname("/welcome");

    const { requests } = await relaunchApp({ device, api: { "POST /auth/sign-out": {} } });

    expect(requests).toMatchObject([
      { path: "/auth/sign-out", headers: { Authorization: `Bearer ${TEST_SESSION.token}` } }
    ]);
  });
});
