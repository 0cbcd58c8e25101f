import { fireEvent, screen } from "expo-router/testing-library";
import { openAuthSessionAsync } from "expo-web-browser";

import { advanceTime, renderApp } from "../../../../../test/mobile/render.js";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

/** Returns the paths requested after "Add card" was pressed. */
async function addCard({ browserResult, serverState }) {
  openAuthSessionAsync.mockResolvedValue({ type: browserResult });
  const api = {
    "POST /cards/session": { id: "1", url: "https://gateway.example/page" },
    "GET /cards/session/1": { state: serverState }
  };
  const { requests } = await renderApp({ url: "/add-card", api });
  const previousCount = requests.length;
  fireEvent.press(screen.getByRole("button", { name: "Add card" }));
  await advanceTime(100);
  return requests.slice(previousCount).map(({ path }) => path);
}

test("a card that the server confirms counts, also when the redirect was lost", async () => {
  await addCard({ browserResult: "dismiss", serverState: "succeeded" });

  expect(screen).toHavePathname("/");
});

test("a redirect that the server does not confirm adds no card", async () => {
  await addCard({ browserResult: "success", serverState: "failed" });

  expect(screen.getByText(/No card was added/)).toBeVisible();
});

test("a new card refreshes the standing that permits rides", async () => {
  const paths = await addCard({ browserResult: "success", serverState: "succeeded" });

  expect(paths).toContain("/standing");
});
