import fs from "node:fs";
import path from "node:path";

import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { RIDER_ROUTES } from "@/navigation/route-names";
import { redirectSystemPath } from "@/navigation/system-links";

import {
  advanceTime,
  renderApp,
  ROUTES_DIRECTORY,
  TEST_USER
} from "../../../../test/mobile/render.js";

const ROUTES_WITH_OWN_GUARD = ["profile-setup", "ticket/[id]", "verify", "welcome"];

test("every route file is guarded", () => {
  const unlistedRoutes = fs
    .readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((fileName) => /^[^_+].*\.js$/.test(path.basename(fileName)))
    .map((fileName) => fileName.replace(/\.js$/, "").replaceAll(path.sep, "/"))
    .filter((route) => !RIDER_ROUTES.includes(route) && !/^(\(tabs\)|settings)\//.test(route));

  expect(unlistedRoutes.sort()).toEqual(ROUTES_WITH_OWN_GUARD);
});

test.each(["/", "/v/123456", "/ticket/1", "/settings/cards", "/profile-setup"])(
  "%s opens Welcome when signed out",
  async (url) => {
    await renderApp({ url, session: { status: "signedOut" } });

    expect(screen).toHavePathname("/welcome");
  }
);

test("a rider without a profile gets Profile setup", async () => {
  await renderApp({ url: "/trips", session: { user: { ...TEST_USER, firstName: null } } });

  expect(screen).toHavePathname("/profile-setup");
});

test("an expired session can open a ticket", async () => {
  await renderApp({ url: "/ticket/1", session: { status: "expired" } });

  expect(screen).toHavePathname("/ticket/1");
});

test("a sticker link from a cold start has Home behind it", async () => {
  await renderApp({ url: "/v/123456" });
  expect(screen).toHavePathname("/v/123456");

  act(() => router.back());
  await advanceTime();

  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

test.each([
  ["signedIn", "/"],
  ["signedOut", "/welcome"]
])("an unknown link leads on when %s", async (status, expectedPath) => {
  await renderApp({ url: "/no/such/screen", session: { status } });

  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
  await advanceTime();

  expect(screen).toHavePathname(expectedPath);
});

test.each([
  ["kavli://v/123456", true, "kavli://v/123456"],
  ["kavli://card-return?session=1&state=succeeded", false, null],
  ["kavli://card-return?session=1&state=succeeded", true, "/"]
])("the system link %s, initial: %s, becomes %s", (link, initial, expectedPath) => {
  expect(redirectSystemPath({ path: link, initial })).toBe(expectedPath);
});
