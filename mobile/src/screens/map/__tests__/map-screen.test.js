import { MINUTE_MS } from "@kavli/rules/time";
import { fireEvent, screen } from "expo-router/testing-library";
import { useState } from "react";
import { Button } from "react-native";

import { MapView } from "@/device/map-view";
import { useSelectJourney } from "@/hooks/use-plan";
import { TILE_TIMEOUT_MS } from "@/screens/map/journey-map";
import { MapScreen } from "@/screens/map/map-screen";

import { advanceTime, renderScreen } from "../../../../../test/mobile/render.js";
import { createJourney } from "../../plan/__tests__/plan-fixtures.js";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "NativeMapView",
  Circle: "Circle",
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google"
}));

function JourneyOpener() {
  const selectJourney = useSelectJourney();
  const [isOpen, setIsOpen] = useState(false);
  function openJourney() {
    selectJourney({ journey: createJourney(), liveUntil: Date.now() + MINUTE_MS });
    setIsOpen(true);
  }
  return isOpen ? <MapScreen /> : <Button title="Open" onPress={openJourney} />;
}

async function renderMapScreen(device = { MapView }) {
  await renderScreen(<JourneyOpener />, { device });
  fireEvent.press(screen.getByText("Open"));
  await advanceTime();
}

const queryMap = () => screen.UNSAFE_queryByType("NativeMapView");

test("the Google map marks the boarding and alighting stops", async () => {
  await renderMapScreen();
  expect(queryMap().props.provider).toBe("google");
  expect(
    queryMap()
      .findAllByType("Marker")
      .map((marker) => marker.props)
  ).toMatchObject([
    { title: "Rabin Square", coordinate: { latitude: 32.0796, longitude: 34.7807 } },
    { title: "Culture Hall", coordinate: { latitude: 32.021, longitude: 34.7582 } }
  ]);
});

test("a map whose tiles loaded stays after the timeout", async () => {
  await renderMapScreen();
  fireEvent(queryMap(), "mapLoaded");
  await advanceTime(TILE_TIMEOUT_MS);
  expect(queryMap()).not.toBeNull();
});

test("when no tiles load, the leg list shows alone", async () => {
  await renderMapScreen();
  await advanceTime(TILE_TIMEOUT_MS);
  expect(queryMap()).toBeNull();
  expect(screen.getByText(/Towards .HaKomemiyut/)).toBeOnTheScreen();
});

test("with no map key, the leg list shows alone", async () => {
  await renderMapScreen({ MapView: null });
  expect(queryMap()).toBeNull();
  expect(screen.getByText(/Towards .HaKomemiyut/)).toBeOnTheScreen();
});

test("the live marker disappears when its prediction is out of date", async () => {
  await renderMapScreen();
  expect(screen.getByText("Live")).toBeOnTheScreen();
  await advanceTime(2 * MINUTE_MS);
  expect(screen.queryByText("Live")).toBeNull();
});
