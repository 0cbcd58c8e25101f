import { formatInspectionCode, getInspectionSlot } from "@kavli/rules/inspection-code";
import { getValidUntil } from "@kavli/rules/ride-lifecycle";
import { MINUTE_MS, SECOND_MS } from "@kavli/rules/time";
import { screen } from "expo-router/testing-library";
import QRCode from "react-native-qrcode-svg";

import { advanceTime } from "../../../../../test/mobile/render.js";
import {
  buildRide,
  LAUNCH_TIME,
  pressButton,
  pressRadio,
  queryText,
  renderRideApp,
  setAppState,
  waitUntilSettled
} from "../../../../../test/mobile/ride-screens.js";

const queryCode = () => screen.queryByLabelText("Inspection code");
const queryCancelButton = () => screen.queryByRole("button", { name: /^Cancel for free/ });
const readCode = () => screen.UNSAFE_getByType(QRCode).props.value;
const getCodeAt = (ride, isoTime) =>
  formatInspectionCode(ride, getInspectionSlot(Date.parse(isoTime)));

async function renderTicket({ ageMs = 0, ...overrides } = {}) {
  const ride = { ...buildRide({ ageMs, state: "active" }), ...overrides };
  const app = await renderRideApp({ url: `/ticket/${ride.id}`, standing: { rides: [ride] } });
  return { ...app, ride };
}

/** Moves the clock without running timers, as on a locked phone. */
async function lockPhoneUntil(timestamp) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + timestamp - LAUNCH_TIME);
  await setAppState("active");
}

describe("inspection code", () => {
  test("changes every 30 seconds", async () => {
    const { ride } = await renderTicket();
    expect(readCode()).toBe(getCodeAt(ride, "2027-01-10T10:00:00+02:00"));
    await advanceTime(25 * SECOND_MS);
    expect(readCode()).toBe(getCodeAt(ride, "2027-01-10T10:00:30+02:00"));
  });

  test("unlocking at 10:07:40 shows the 10:07:30 code with 20 s on the ring", async () => {
    const { ride } = await renderTicket();
    await lockPhoneUntil(Date.parse("2027-01-10T10:07:40+02:00"));
    expect(readCode()).toBe(getCodeAt(ride, "2027-01-10T10:07:30+02:00"));
    expect(screen.getByText("20", { includeHiddenElements: true })).toBeTruthy();
  });

  test("the ring is hidden from screen readers", async () => {
    await renderTicket();
    expect(screen.getByText("25", { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByText("25")).toBeNull();
  });

  test("disappears when the ticket's validity has passed", async () => {
    const { ride } = await renderTicket();
    await lockPhoneUntil(getValidUntil(ride));
    expect(queryText("Ride ended")).toBeOnTheScreen();
    expect(queryCode()).toBeNull();
  });
});

describe("ticket mode", () => {
  test.each([
    ["the app goes to the background", () => setAppState("background")],
    ["another screen opens", () => pressButton("Change destination")],
    ["the rider goes back", () => pressButton("Back")]
  ])("is on until %s", async (_name, leaveTicket) => {
    const { device } = await renderTicket();
    expect(device.screen.enableTicketMode).toHaveBeenCalledTimes(1);
    expect(device.screen.disableTicketMode).not.toHaveBeenCalled();
    await leaveTicket();
    expect(device.screen.disableTicketMode).toHaveBeenCalledTimes(1);
  });
});

describe("free cancellation", () => {
  test("counts down and disappears after two minutes", async () => {
    await renderTicket({ ageMs: 2 * MINUTE_MS - 3 * SECOND_MS });
    expect(queryText("Cancel for free · 0:02")).toBeOnTheScreen();
    await advanceTime(3 * SECOND_MS + 1);
    expect(queryCancelButton()).toBeNull();
  });

  test("leaves a ticket with no code and nothing to pay", async () => {
    await renderTicket();
    await pressButton(/^Cancel for free/);
    await pressButton("Cancel ride");
    await advanceTime(SECOND_MS);
    expect(queryText("Cancelled: nothing to pay")).toBeOnTheScreen();
    expect(queryCode()).toBeNull();
  });

  test("confirmed after the deadline is refused, and the ticket stays", async () => {
    await renderTicket({ ageMs: 2 * MINUTE_MS - SECOND_MS });
    await pressButton(/^Cancel for free/);
    await advanceTime(2 * SECOND_MS);
    await pressButton("Cancel ride");
    expect(queryText("This ride can no longer be cancelled for free")).toBeOnTheScreen();
    expect(readCode()).toMatch(/^K1:/);
  });

  test("is not offered for an inspected ride", async () => {
    await renderTicket({ inspectedDistanceKm: 8 });
    expect(queryCode()).toBeOnTheScreen();
    expect(queryCancelButton()).toBeNull();
  });
});

test("a change of destination shows the new fare before it is confirmed", async () => {
  const { ride } = await renderTicket();
  await pressButton("Change destination");
  await waitUntilSettled();
  await pressRadio("Harbour");
  expect(queryText("New fare, instead of ₪8.00")).toBeOnTheScreen();

  await pressButton("Confirm");
  expect(screen).toHavePathname(`/ticket/${ride.id}`);
  expect(queryText("₪14.50")).toBeOnTheScreen();
});

test("a change that would close the ticket warns before it is confirmed", async () => {
  await renderTicket({ ageMs: 75 * MINUTE_MS, toStopId: "Harbour", durationSeconds: 1800 });
  await pressButton("Change destination");
  await waitUntilSettled();
  await pressRadio("Museum");
  expect(queryText(/your ticket ends at once/)).toBeNull();
  await pressRadio("Market");
  expect(queryText(/your ticket ends at once/)).toBeOnTheScreen();
});
