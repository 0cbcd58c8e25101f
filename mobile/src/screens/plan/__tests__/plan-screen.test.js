import { MINUTE_MS } from "@kavli/rules/time";
import * as Location from "expo-location";
import { fireEvent, screen } from "expo-router/testing-library";

import { PlanScreen } from "@/screens/plan/plan-screen";

import { respondWithError } from "../../../../../test/mobile/fake-api.js";
import { advanceTime, renderScreen } from "../../../../../test/mobile/render.js";
import { createJourney, STOPS } from "./plan-fixtures.js";

const BUSY_RESPONSE = respondWithError(503, "planner_busy", "Journey planning is busy");

async function renderPlanScreen(planResponse = { journeys: [createJourney()] }) {
  const api = { "GET /stops": { stops: STOPS }, "GET /plan": planResponse };
  const { requests } = await renderScreen(<PlanScreen />, { api });
  const getLastPlanParams = () => requests.findLast(({ path }) => path === "/plan")?.params;
  return { api, getLastPlanParams };
}

async function selectStop(fieldLabel, stopName) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), stopName);
  fireEvent.press(await screen.findByText(new RegExp(stopName)));
  await advanceTime();
}

async function selectEndpoints() {
  await selectStop("From", "Rabin Square");
  await selectStop("To", "Culture Hall");
}

test("without location access it asks for a typed origin", async () => {
  await renderPlanScreen();
  expect(screen.getByText(/Type the stop you start from/)).toBeOnTheScreen();
});

test("granting location access plans from the rider's position", async () => {
  const { getLastPlanParams } = await renderPlanScreen();
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 32.080123, longitude: 34.780234 }
  });
  fireEvent.press(screen.getByLabelText("Start from my location"));
  await selectStop("To", "Culture Hall");
  expect(getLastPlanParams()).toEqual({ from: "32.0801,34.7802", to: "119", mode: "now" });
});

test("swapping plans the opposite direction", async () => {
  const { getLastPlanParams } = await renderPlanScreen();
  await selectEndpoints();
  fireEvent.press(screen.getByLabelText("Swap origin and destination"));
  await advanceTime();
  expect(getLastPlanParams()).toMatchObject({ from: "119", to: "105" });
});

test("depart-at sends the picked time", async () => {
  const time = "2027-01-11T16:00:00.000Z";
  const { getLastPlanParams } = await renderPlanScreen();
  await selectEndpoints();
  fireEvent.press(screen.getByText("Depart at"));
  fireEvent(screen.getByTestId("date-time-picker"), "change", Date.parse(time));
  await advanceTime();
  expect(getLastPlanParams()).toMatchObject({ mode: "depart", time });
});

test("the same stop at both ends shows an error", async () => {
  await renderPlanScreen();
  await selectStop("From", "Rabin Square");
  await selectStop("To", "Rabin Square");
  expect(screen.getByText("The start and the destination are the same")).toBeOnTheScreen();
});

test("a timetable departure has no live marker", async () => {
  await renderPlanScreen({ journeys: [createJourney({ realtime: false })] });
  await selectEndpoints();
  expect(screen.getByText(/₪8\.00/)).toBeOnTheScreen();
  expect(screen.queryByText("Live")).toBeNull();
});

test("a journey that Kavli cannot pay for says so and shows no price", async () => {
  const journey = createJourney({ mode: "lightrail", isPayable: false, fareAgorot: null });
  await renderPlanScreen({ journeys: [journey] });
  await selectEndpoints();
  expect(screen.getByText(/Light rail: Kavli cannot pay/)).toBeOnTheScreen();
  expect(screen.queryByText(/₪/)).toBeNull();
});

test("an empty plan shows No journeys found", async () => {
  await renderPlanScreen({ journeys: [] });
  await selectEndpoints();
  expect(screen.getByText("No journeys found")).toBeOnTheScreen();
});

test("a failed refresh shows the saved plan without its live marker", async () => {
  const { api } = await renderPlanScreen();
  await selectEndpoints();
  expect(screen.getByText("Live")).toBeOnTheScreen();
  api["GET /plan"] = BUSY_RESPONSE;
  await advanceTime(MINUTE_MS);
  expect(await screen.findByText(/Saved plan from/)).toBeOnTheScreen();
  expect(screen.queryByText("Live")).toBeNull();
});

test("the saved plan of another pair is not shown", async () => {
  const { api } = await renderPlanScreen();
  await selectEndpoints();
  api["GET /plan"] = BUSY_RESPONSE;
  await selectStop("To", "Anne Frank");
  expect(screen.getByText("Planning unavailable")).toBeOnTheScreen();
});

test("retrying after a failure shows the journeys", async () => {
  const { api } = await renderPlanScreen(BUSY_RESPONSE);
  await selectEndpoints();
  api["GET /plan"] = { journeys: [createJourney()] };
  fireEvent.press(screen.getByText("Try again"));
  expect(await screen.findByText("Live")).toBeOnTheScreen();
});
