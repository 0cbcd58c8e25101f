import { DAY_MS, HOUR_MS } from "@kavli/rules/time";
import { screen } from "expo-router/testing-library";

import { respondWithError } from "../../../../../test/mobile/fake-api.js";
import {
  buildRide,
  FIRST_CODE,
  pressButton,
  pressRadio,
  queryText,
  normalizeText,
  renderRideApp
} from "../../../../../test/mobile/ride-screens.js";

function expectTotals(pattern) {
  const card = screen.getByRole("button", { name: /This period/ });
  expect(card).toHaveTextContent(pattern, { normalizer: normalizeText });
}

async function startRideAndOpenHome(api) {
  const { routes } = await renderRideApp({ url: `/v/${FIRST_CODE}`, api });
  // The fixed standing would answer without the new ride.
  delete routes["GET /standing"];
  await pressRadio("Market");
  await pressButton("Confirm");
  await pressButton("Back");
}

function buildRefusingApi(code, syncResult) {
  return {
    "POST /rides": respondWithError(409, code, ""),
    "POST /rides/sync": ({ body }) => ({
      results: body.events.map(({ eventId }) => ({ eventId, ...syncResult }))
    })
  };
}

test("totals are at the best price, with the period's close date", async () => {
  const rides = [DAY_MS, 6 * HOUR_MS, 4 * HOUR_MS, 2 * HOUR_MS].map((ageMs) =>
    buildRide({ ageMs })
  );
  await renderRideApp({ standing: { rides } });
  expectTotals(/Today₪17\.503 ridesThis period₪25\.50Closes 25 Jan/);
  expect(queryText("The best price saves you ₪6.50")).toBeOnTheScreen();
});

test("the period's total excludes an amount waived after a dispute", async () => {
  const waivers = [{ start: "2026-12-26", waivedAgorot: 300 }];
  await renderRideApp({ standing: { rides: [buildRide({ ageMs: DAY_MS })], waivers } });
  expectTotals(/This period₪5\.00/);
});

test("a ride that has not been sent counts in the totals", async () => {
  await startRideAndOpenHome();
  expectTotals(/Today₪8\.00/);
  expect(queryText("Saved rides will be sent when you are back online")).toBeOnTheScreen();
});

test("the live ticket is one tap away", async () => {
  const ride = buildRide({ ageMs: 0, state: "active" });
  await renderRideApp({ standing: { rides: [ride] } });
  await pressButton(/Show ticket/);
  expect(screen).toHavePathname(`/ticket/${ride.id}`);
});

test("a card refusal after the ticket is a notice that can be dismissed", async () => {
  await startRideAndOpenHome(buildRefusingApi("card_declined", { status: "accepted" }));
  expect(queryText(/Your ride to Market .* stands/)).toBeOnTheScreen();
  await pressButton("Dismiss");
  expect(queryText(/Your card was declined/)).toBeNull();
});

test("a ride that the server refuses keeps its ticket and leaves the totals", async () => {
  const syncResult = { status: "refused", error: { code: "unknown_stop" } };
  await startRideAndOpenHome(buildRefusingApi("unknown_stop", syncResult));
  expect(queryText(/was not recorded, and you are not charged/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Show ticket/ })).toBeOnTheScreen();
  expectTotals(/Today₪0\.00/);
});

test("a rider who has never ridden sees the guide", async () => {
  await renderRideApp();
  expect(queryText("How it works")).toBeOnTheScreen();
});

test("the guide does not return when a new period opens", async () => {
  await renderRideApp({ standing: { earlierDestinationIds: ["Market"] } });
  expect(queryText("How it works")).toBeNull();
});
