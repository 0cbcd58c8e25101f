import { MINUTE_MS, SECOND_MS } from "@kavli/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { AppText } from "@/components/app-text";
import { QueryState } from "@/components/query-state";
import { useCards } from "@/hooks/use-cards";
import { QUERY_CACHE_KEY } from "@/state/query-cache";
import { startSession, useSessionStore } from "@/state/session-store";

import {
  advanceTime,
  renderScreen,
  TEST_SESSION,
  TEST_USER
} from "../../../../test/mobile/render.js";

const CARDS_API = { "GET /cards": { cards: [{ brandLast4: "Visa 4242" }] } };
const OTHER_SESSION = { ...TEST_SESSION, user: { ...TEST_USER, id: "other-rider" } };

function CardList() {
  return (
    <QueryState query={useCards()}>{([card]) => <AppText>{card.brandLast4}</AppText>}</QueryState>
  );
}

/** Mounts the list again for each rider, as the route guards do. */
function RiderCardList() {
  return <CardList key={useSessionStore((session) => session.userId)} />;
}

async function cacheCardsAndQuit(api = CARDS_API) {
  await renderScreen(<CardList />, { api });
  await advanceTime(MINUTE_MS);
  screen.unmount();
}

test("a cached list is shown and marked stale when the server is unreachable", async () => {
  await cacheCardsAndQuit();
  await renderScreen(<CardList />);

  expect(await screen.findByText("May be out of date")).toBeVisible();
  expect(screen.getByText("Visa 4242")).toBeVisible();
});

test("another rider does not get the saved cache", async () => {
  await cacheCardsAndQuit();
  await renderScreen(<CardList />, { session: OTHER_SESSION });

  expect(await screen.findByText("Could not load this")).toBeVisible();
});

test("another rider does not get the cache in memory", async () => {
  const api = { ...CARDS_API };
  await renderScreen(<RiderCardList />, { api });
  await screen.findByText("Visa 4242");
  delete api["GET /cards"];

  await act(() => startSession(OTHER_SESSION));

  expect(screen.queryByText("Visa 4242")).toBeNull();
});

test("a response too large for AsyncStorage is not saved", async () => {
  await cacheCardsAndQuit({ "GET /cards": { cards: [{ brandLast4: "x".repeat(1_000_000) }] } });

  expect((await AsyncStorage.getItem(QUERY_CACHE_KEY)).length).toBeLessThan(1000);
});

test("a failed first load can be retried", async () => {
  const api = {};
  await renderScreen(<CardList />, { api });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  Object.assign(api, CARDS_API);

  fireEvent.press(retryButton);

  expect(await screen.findByText("Visa 4242")).toBeVisible();
});

test("a slow request says so", async () => {
  await renderScreen(<CardList />, { api: { "GET /cards": () => new Promise(() => {}) } });
  expect(screen.queryByText(/taking longer/)).toBeNull();

  await advanceTime(3 * SECOND_MS);

  expect(screen.getByText(/taking longer/)).toBeVisible();
});
