import { serializeRide } from "@kavli/rules/ride-json";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";

import { createOutbox } from "@/rides/outbox";

import { pressButton } from "../../../../../test/mobile/press-button.js";
import { renderApp, TEST_USER } from "../../../../../test/mobile/render.js";
import {
  BUS_TRIP,
  createClockRoute,
  createCompletedRide,
  createPeriod,
  createTripsResponse
} from "../../../../../test/mobile/trip-fixtures.js";

const RIDE = createCompletedRide("ride-1", "2027-01-10T08:00:00Z");

function savePendingRide() {
  const outbox = createOutbox({ storage: AsyncStorage, userId: TEST_USER.id, onChange() {} });
  const occurredAt = new Date().toISOString();
  const event = { eventId: "event-1", rideId: "ride-2", type: "start", occurredAt };
  return outbox.addEntry({ event, trip: BUS_TRIP, status: "pending", noticeCode: null });
}

describe("Trips", () => {
  test("a rider with no rides is invited to start one", async () => {
    await renderApp({ url: "/trips", api: { "GET /trips": createTripsResponse([]) } });
    expect(await screen.findByRole("button", { name: "Start a ride" })).toBeOnTheScreen();
  });

  test("earlier periods load when the end of the list is visible", async () => {
    const earlierPeriod = createPeriod([createCompletedRide("ride-0", "2026-12-01T08:00:00Z")]);
    const respondWithPage = ({ params }) =>
      params.before === "2026-12-26"
        ? createTripsResponse([earlierPeriod])
        : createTripsResponse([createPeriod([RIDE])], "2026-12-26");
    await renderApp({ url: "/trips", api: { "GET /trips": respondWithPage } });
    expect(await screen.findByText(/26 Nov – 25 Dec/)).toBeOnTheScreen();
    expect(screen.getByText(/26 Dec – 25 Jan/)).toBeOnTheScreen();
  });

  test("an unsynced ride is listed and marked with no server and no cache", async () => {
    await savePendingRide();
    await renderApp({ url: "/trips" });
    const row = await screen.findByRole("button", { name: /Balfour/ });
    expect(row).toHaveTextContent(/₪8\.00.*Saved on this phone/);
    expect(await screen.findByText(/We could not load your history/)).toBeOnTheScreen();
  });
});

describe("Ride detail", () => {
  function renderRide(serverTime) {
    const api = {
      ...createClockRoute(serverTime),
      "GET /rides/ride-1": { ride: serializeRide(RIDE) }
    };
    return renderApp({ url: "/rides/ride-1", api });
  }

  test("a listed ride opens, marked as stale, when the server is unreachable", async () => {
    const api = { "GET /trips": createTripsResponse([createPeriod([RIDE])]) };
    await renderApp({ url: "/trips", api });
    await pressButton(/Balfour/);
    expect(await screen.findByText(/Up to 15 km/)).toBeOnTheScreen();
    expect(await screen.findByText("May be out of date")).toBeOnTheScreen();
  });

  test("an unsynced ride cannot be reported yet", async () => {
    await savePendingRide();
    await renderApp({ url: "/rides/ride-2" });
    expect(await screen.findByRole("button", { name: "Report a problem" })).toBeDisabled();
  });

  test("a recent ride states its dispute deadline", async () => {
    await renderRide("2027-02-09T09:00:00Z");
    expect(await screen.findByText(/dispute this fare until 9 Feb, .11:30/)).toBeOnTheScreen();
  });

  test("a ride past its deadline states that it is locked", async () => {
    await renderRide("2027-02-09T09:31:00Z");
    expect(await screen.findByText(/can no longer be disputed/)).toBeOnTheScreen();
  });
});

describe("Period detail", () => {
  const CHARGE = {
    id: "charge-1",
    kind: "daily",
    amountAgorot: 800,
    createdAt: "2027-01-10T21:59:00Z"
  };

  function renderPeriod({ state = "open", ...overrides }) {
    const { rides, ...period } = createPeriod([RIDE], { state });
    const detail = {
      period,
      rides: rides.map(serializeRide),
      charges: [],
      bestPass: null,
      balanceAgorot: 800
    };
    return renderApp({ url: "/periods/1", api: { "GET /periods/1": { ...detail, ...overrides } } });
  }

  test("a pass that costs more than the rides is shown as not applied", async () => {
    const scope = { maxKm: 15, railMaxKm: 0 };
    const pass = {
      id: "day-15",
      scope,
      days: 1,
      startsOn: "2027-01-10",
      discountPercent: 0,
      agorot: 1750
    };
    await renderPeriod({ bestPass: { agorot: 1750, passes: [pass], uncoveredAgorot: 0 } });
    expect(await screen.findByText("Best pass alternative (not applied)")).toBeOnTheScreen();
    expect(screen.queryByText("You save")).toBeNull();
  });

  test("a failed charge states the date of its retry", async () => {
    const charge = { ...CHARGE, state: "failed", nextAttemptAt: "2027-01-11T21:59:00Z" };
    await renderPeriod({ charges: [charge] });
    expect(await screen.findByText("Failed, next try 11 Jan")).toBeOnTheScreen();
  });

  test("a voided charge is shown as cancelled", async () => {
    await renderPeriod({ charges: [{ ...CHARGE, state: "failed", isVoided: true }] });
    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  });

  test("a negative balance is a refund due", async () => {
    await renderPeriod({ balanceAgorot: -800 });
    expect(await screen.findByText("Refund due")).toBeOnTheScreen();
  });

  test("a charge with no retry left leads to Add card while the period is open", async () => {
    await renderPeriod({ charges: [{ ...CHARGE, state: "failed" }] });
    await pressButton("Add card");
    expect(screen).toHavePathname("/add-card");
  });

  test("an unpaid period leads to Add card", async () => {
    await renderPeriod({ state: "failed" });
    await pressButton("Add card");
    expect(screen).toHavePathname("/add-card");
  });
});
