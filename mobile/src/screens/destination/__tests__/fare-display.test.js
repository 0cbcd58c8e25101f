import { TRANSFER_WINDOW_MS } from "@kavli/rules/fares";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@kavli/rules/time";
import { screen } from "expo-router/testing-library";

import { advanceTime } from "../../../../../test/mobile/render.js";
import {
  buildRide,
  FIRST_CODE,
  listStopRows,
  pressButton,
  pressRadio,
  SCREEN_SETTLING_MS,
  queryText,
  renderRideApp
} from "../../../../../test/mobile/ride-screens.js";

const url = `/v/${FIRST_CODE}`;

async function selectStop(stopName, standing) {
  await renderRideApp({ url, standing });
  await pressRadio(stopName);
}

test("an approved discount lowers the fare and is named", async () => {
  const discountGrants = [{ profile: "student", validFrom: 0, validUntil: null }];
  await selectStop("Market", { discountGrants });
  expect(listStopRows()).toContain("Market, ₪5.36");
  expect(queryText("Up to 15 km: ₪8.00")).toBeOnTheScreen();
  expect(queryText("Student discount: 33%")).toBeOnTheScreen();
});

test("a pending discount leaves the full fare and says why", async () => {
  await selectStop("Market", { profile: "student", profileStatus: "pending" });
  expect(listStopRows()).toContain("Market, ₪8.00");
  expect(queryText("Discount awaiting approval")).toBeOnTheScreen();
});

test("a ride that reaches the day pass shows what it adds to the bill", async () => {
  const rides = [4, 2].map((hours) => buildRide({ ageMs: hours * HOUR_MS }));
  await selectStop("Market", { rides });
  expect(queryText("Day pass reached: adds ₪1.50")).toBeOnTheScreen();
});

describe("transfer window that lapses on screen", () => {
  const rides = [buildRide({ ageMs: TRANSFER_WINDOW_MS - 3 * SECOND_MS })];

  test("reprices the list at the first millisecond after it", async () => {
    await selectStop("Harbour", { rides });
    await advanceTime(3 * SECOND_MS - SCREEN_SETTLING_MS);
    expect(listStopRows()).toContain("Harbour, ₪6.50");
    expect(queryText("Transfer: you already paid ₪8.00")).toBeOnTheScreen();

    await advanceTime(1);
    expect(listStopRows()).toContain("Harbour, ₪14.50");
    expect(queryText("The transfer time has ended")).toBeOnTheScreen();
  });

  test("starts no ride at the outdated fare if the timer is late", async () => {
    await selectStop("Harbour", { rides });
    jest.setSystemTime(Date.now() + MINUTE_MS);
    await pressButton("Confirm");
    expect(screen).toHavePathname(url);
    expect(queryText(/The fare has just changed/)).toBeOnTheScreen();
    expect(listStopRows()).toContain("Harbour, ₪14.50");
  });
});
