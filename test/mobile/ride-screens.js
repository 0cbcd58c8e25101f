/** Fixtures and steps for the tests of Home, Scan, Destination and the ticket. */
import { createTrip } from "@kavli/rules/destinations";
import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";
import { insertRide } from "@kavli/rules/ride-history";
import { serializeRide } from "@kavli/rules/ride-json";
import { createRide } from "@kavli/rules/ride-lifecycle";
import { formatIsoTimestamp } from "@kavli/rules/time";
import { randomUUID } from "expo-crypto";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { advanceTime, renderApp, TEST_SESSION } from "./render.js";

export { pressButton } from "./press-button.js";

/** Sunday, 10:00:05 in Israel. */
export const LAUNCH_TIME = Date.parse("2027-01-10T08:00:05Z");
export const FIRST_CODE = "100001";
/** The fake time that one call of `waitUntilSettled` takes. `renderRideApp` calls it once. */
export const SCREEN_SETTLING_MS = 40;

const KM_PER_DEGREE = 110.9;
const BIDI_ISOLATES = /[\u2066-\u2069]/g;

export const getPositionAtKm = (km) => ({ lat: 32 + km / KM_PER_DEGREE, lon: 34.8 });

/** Builds a bus line from [name, km north of the origin] pairs. Its codes count from FIRST_CODE. */
export function buildLine(stopEntries, overrides) {
  const stops = stopEntries.map(([name, km], index) => ({
    stopId: name,
    code: String(Number(overrides?.firstCode ?? FIRST_CODE) + index),
    visit: stopEntries.slice(0, index + 1).filter(([otherName]) => otherName === name).length,
    name: { he: name },
    town: null,
    ...getPositionAtKm(km),
    offsetSeconds: index * 600,
    canAlight: true
  }));
  const names = { number: "18", operatorName: { he: "Dan" }, headsign: stops.at(-1).name };
  return { id: "line", mode: "bus", ...names, stops, otherDirections: [], ...overrides };
}

/** "Museum" comes after "Market" on the line, but is nearer to "Depot". */
export const TEST_LINE = buildLine([
  ["Depot", 0],
  ["Market", 8],
  ["Museum", 5],
  ["Harbour", 20]
]);

/** Builds a ride on TEST_LINE from its first stop, started `ageMs` before LAUNCH_TIME. */
export function buildRide({ ageMs, toStopId = "Market", state = "completed" }) {
  const toStop = TEST_LINE.stops.find(({ stopId }) => stopId === toStopId);
  const startEvent = {
    rideId: randomUUID(),
    deviceId: TEST_SESSION.device.id,
    validatorCode: FIRST_CODE,
    inspectionSeed: "cd".repeat(32),
    timestamp: LAUNCH_TIME - ageMs,
    trip: createTrip({ line: TEST_LINE, stopIndex: 0 }, toStop)
  };
  const ride = createRide(startEvent, { pricing: INITIAL_PRICING, discountGrants: [] });
  return { ...ride, state, endedAt: state === "active" ? null : ride.startedAt + 1 };
}

export function buildValidatorRoutes(line, { enabled = true } = {}) {
  const buildRoute = ({ code }, stopIndex) => [
    `GET /validators/${code}`,
    { validator: { code, enabled }, line, stopIndex }
  ];
  return Object.fromEntries(line.stops.map(buildRoute));
}

function buildStandingRoute({ rides = [], ...overrides }) {
  let offsetMs;
  return () => {
    offsetMs ??= LAUNCH_TIME - Date.now();
    return {
      serverTime: formatIsoTimestamp(Date.now() + offsetMs),
      cardStatus: "active",
      profile: "regular",
      profileStatus: "none",
      discountGrants: [],
      pricing: INITIAL_PRICING,
      rides: rides.reduce(insertRide, []).map(serializeRide),
      ...overrides
    };
  };
}

const appStateListeners = new Set();

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Runs a new screen's first frame and its queries, and then the first frame of their results. */
export async function waitUntilSettled() {
  await advanceTime(SCREEN_SETTLING_MS / 2);
  await advanceTime(SCREEN_SETTLING_MS / 2);
}

/** Launches the app at LAUNCH_TIME. Ride events stay in the outbox unless `api` accepts them. */
export async function renderRideApp({ line = TEST_LINE, standing = {}, api, ...options } = {}) {
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const routes = {
    "GET /standing": buildStandingRoute(standing),
    ...buildValidatorRoutes(line),
    ...api
  };
  const result = await renderApp({ ...options, api: routes });
  await waitUntilSettled();
  return { ...result, routes };
}

/** Presses the last match, which is the one in the sheet if a sheet is open. */
export async function pressRadio(name) {
  fireEvent.press(screen.getAllByRole("radio", { name: new RegExp(`^\u2068?${name}`) }).at(-1));
  await advanceTime();
}

export const normalizeText = (text) => text.replace(BIDI_ISOLATES, "").replaceAll("\u00a0", " ");

export const queryText = (text) => screen.queryByText(text, { normalizer: normalizeText });

/** Returns "name, fare" for each row of the stop list. */
export function listStopRows() {
  return screen
    .queryAllByRole("radio")
    .map((row) => normalizeText(row.props.accessibilityLabel).split(", ", 2).join(", "));
}
