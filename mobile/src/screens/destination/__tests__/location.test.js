import * as Location from "expo-location";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { advanceTime } from "../../../../../test/mobile/render.js";
import {
  FIRST_CODE,
  getPositionAtKm,
  listStopRows,
  pressButton,
  queryText,
  renderRideApp,
  waitUntilSettled
} from "../../../../../test/mobile/ride-screens.js";

const url = `/v/${FIRST_CODE}`;
const BEIRUT = { lat: 33.82, lon: 35.49 };
const LINE_ORDER = ["Market, ₪8.00", "Museum, ₪8.00", "Harbour, ₪14.50"];
const NEAREST_FIRST = ["Museum, ₪8.00", "Market, ₪8.00", "Harbour, ₪14.50"];

let resolvePosition;

async function deliverPosition({ lat, lon }) {
  resolvePosition({ coords: { latitude: lat, longitude: lon } });
  await advanceTime();
}

async function openAfterScanAt(position) {
  await renderRideApp({ url: "/scan" });
  await deliverPosition(position);
  act(() => router.push(url));
  await waitUntilSettled();
}

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockClear();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => {
      resolvePosition = resolve;
    })
  );
});

test("paying never prompts for location", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  await openAfterScanAt(getPositionAtKm(0));
  expect(listStopRows()).toEqual(LINE_ORDER);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("the rider can turn location on from the stop list", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
  await renderRideApp({ url });
  await pressButton("Use my location");
  await deliverPosition(getPositionAtKm(8));
  expect(queryText("You seem to be at Market")).toBeOnTheScreen();
});

test("stops show in line order while location has not answered", async () => {
  await renderRideApp({ url });
  expect(listStopRows()).toEqual(LINE_ORDER);
});

test("a position found while scanning lists the nearest stop first", async () => {
  await openAfterScanAt(getPositionAtKm(0));
  expect(listStopRows()).toEqual(NEAREST_FIRST);
});

test("a late position moves no row until the rider asks", async () => {
  await renderRideApp({ url });
  await deliverPosition(getPositionAtKm(0));
  expect(listStopRows()).toEqual(LINE_ORDER);
  await pressButton("Show nearest first");
  expect(listStopRows()).toEqual(NEAREST_FIRST);
});

test("a position far from the line is ignored", async () => {
  await openAfterScanAt(BEIRUT);
  expect(listStopRows()).toEqual(LINE_ORDER);
  expect(screen.queryByRole("button", { name: "Board from here" })).toBeNull();
});

test("a position at a later stop offers it, and accepting lowers the fare", async () => {
  await openAfterScanAt(getPositionAtKm(8.1));
  expect(queryText("You seem to be at Market")).toBeOnTheScreen();
  expect(listStopRows()).toEqual(LINE_ORDER);
  await pressButton("Board from here");
  expect(listStopRows()).toEqual(["Museum, ₪8.00", "Harbour, ₪8.00"]);
});
