import { onlineManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { usePushRegistration } from "@/hooks/use-push-registration";
import { NoticeList } from "@/screens/notices/notice-list";

import { advanceTime, renderApp, renderScreen } from "../../../../../test/mobile/render.js";

const pushToken = "ExponentPushToken[test]";

function createNotice(kind) {
  return { id: kind, kind, title: { en: `${kind} title` }, body: { en: "Body" }, link: `/${kind}` };
}

/** Returns a push service whose permission changes to `answer` when it prompts. */
function createPushService({ permission, answer }) {
  let currentPermission = permission;
  return {
    getPermission: async () => currentPermission,
    getToken: jest.fn(async ({ shouldPrompt }) => {
      if (shouldPrompt) currentPermission = answer;
      return currentPermission === "granted" ? pushToken : null;
    }),
    subscribe: jest.fn(() => () => {})
  };
}

function RegisteredNoticeList() {
  usePushRegistration();
  return <NoticeList />;
}

async function renderNotices({ kinds = [], permission = "granted", answer } = {}) {
  const push = createPushService({ permission, answer });
  const api = { "GET /notices": { notices: kinds.map(createNotice) } };
  const { requests } = await renderScreen(<RegisteredNoticeList />, { api, device: { push } });
  await advanceTime(100);
  const listRegistrations = () =>
    requests.filter(({ path }) => path === "/devices").map(({ body }) => body);
  return { api, push, requests, listRegistrations, listeners: push.subscribe.mock.lastCall[0] };
}

test("card notices come first", async () => {
  await renderNotices({ kinds: ["reply", "card"] });

  expect(screen.getAllByText(/title/)[0]).toHaveTextContent("card title");
});

test("survey notices are left to the survey banner", async () => {
  await renderNotices({ kinds: ["survey", "reply"] });

  expect(screen.getByText(/title/)).toHaveTextContent("reply title");
});

test("a notice opens its link", async () => {
  await renderNotices({ kinds: ["reply"] });
  fireEvent.press(screen.getByRole("button", { name: "View details" }));

  expect(screen).toHavePathname("/reply");
});

test("dismissing a notice hides it and tells the server", async () => {
  const { requests } = await renderNotices({ kinds: ["reply"] });
  fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));
  await advanceTime(100);

  expect(screen.queryByText("reply title")).toBeNull();
  expect(requests.at(-1)).toMatchObject({ method: "DELETE", path: "/notices/reply" });
});

test("the token is registered once after the rider allows notifications", async () => {
  const { listRegistrations } = await renderNotices({
    permission: "undetermined",
    answer: "granted"
  });

  expect(listRegistrations()).toEqual([{ pushToken }]);
});

test("a rider who denied notifications is not prompted again", async () => {
  const { push } = await renderNotices({ permission: "denied" });

  expect(push.getToken).not.toHaveBeenCalled();
});

test("a failed registration is repeated when the network returns", async () => {
  const { listRegistrations } = await renderNotices();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await advanceTime(100);

  expect(listRegistrations()).toHaveLength(2);
});

test("a received push reloads the notices", async () => {
  const { api, listeners } = await renderNotices();
  api["GET /notices"] = { notices: [createNotice("card")] };
  act(() => listeners.onReceive());
  await advanceTime(100);

  expect(screen.getByText("card title")).toBeVisible();
});

test("a tapped notification opens its link", async () => {
  const { listeners } = await renderNotices();
  act(() => listeners.onOpen({ link: "/settings/cards" }));
  await advanceTime(100);

  expect(screen).toHavePathname("/settings/cards");
});

test("the notification that launched the app opens its link", async () => {
  const push = createPushService({ permission: "granted" });
  push.subscribe.mockImplementationOnce(({ onOpen }) => onOpen({ link: "/settings/cards" }));
  await renderApp({ device: { push } });

  expect(screen).toHavePathname("/settings/cards");
});

test("a notification's link to another host is ignored", async () => {
  const { listeners } = await renderNotices();
  const navigate = jest.spyOn(router, "navigate");
  act(() => listeners.onOpen({ link: "//other.example/page" }));
  await advanceTime(100);

  expect(navigate).not.toHaveBeenCalled();
});
