/** Runs mobile/index.js with its real device services. Only the native modules are mocked. */

import { INITIAL_PRICING } from "@kavli/rules/initial-pricing";
import * as Brightness from "expo-brightness";
import { fireEvent, render, screen } from "expo-router/testing-library";
import { AppRegistry } from "react-native";

import { apiClient } from "@/services/api-client";

import { createFakeApi } from "./fake-api.js";
import { TEST_SESSION } from "./test-session.js";

// Only Metro implements require.context.
jest.mock("@/navigation/route-context", () => ({
  routeContext: jest
    .requireActual("expo-router/testing-library")
    .getMockContext(`${__dirname}/../../mobile/app`)
}));

jest.mock("expo-constants", () => {
  process.env.KAVLI_API_URL = "https://api.kavli.example";
  process.env.KAVLI_SUPPORT_EMAIL = "support@kavli.example";
  const expoConfig = jest.requireActual("../../mobile/app.config.cjs")();
  return { ...jest.requireActual("expo-constants"), __esModule: true, default: { expoConfig } };
});

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => secrets.set(key, value)
  };
});

jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  const permission = { status: "granted", granted: true };
  const getPermission = async () => permission;
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [permission, getPermission, getPermission]
  };
});

jest.mock("expo-notifications", () => ({
  getPermissionsAsync: async () => ({ status: "denied" }),
  setNotificationHandler() {},
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null
}));

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("expo-brightness");
jest.mock("expo-screen-capture");

function createStop(stopId, name, lat, offsetSeconds) {
  return {
    stopId,
    code: `10000${stopId}`,
    visit: 1,
    name: { en: name },
    town: null,
    lat,
    lon: 34.78,
    offsetSeconds,
    canAlight: true
  };
}

const API_ROUTES = {
  "POST /auth/otp": {},
  "POST /auth/verify": TEST_SESSION,
  "GET /standing": () => ({
    serverTime: new Date().toISOString(),
    cardStatus: "active",
    profile: "regular",
    profileStatus: "none",
    discountGrants: [],
    pricing: INITIAL_PRICING,
    rides: []
  }),
  "GET /validators/100001": {
    validator: {
      code: "100001",
      operatorId: "5",
      mode: "bus",
      lineId: "18",
      stopId: "1",
      enabled: true
    },
    stopIndex: 0,
    line: {
      id: "18",
      mode: "bus",
      number: "18",
      operatorName: { en: "Dan" },
      headsign: null,
      otherDirections: [],
      stops: [createStop("1", "First Stop", 32.08, 0), createStop("2", "Last Stop", 32.01, 900)]
    }
  }
};

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../mobile/index.js");
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === "main");
  return getComponent();
}

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test("the production entry signs a rider in and starts a ride", async () => {
  jest.useFakeTimers();
  apiClient.defaults.adapter = createFakeApi(API_ROUTES).adapter;
  const Root = loadRootComponent();
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText("Mobile number"), "0501234567");
  await pressByRole("button", "Send code");
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123456");
  await pressByRole("button", "Scan to ride");
  const camera = await screen.findByTestId("camera", { includeHiddenElements: true });
  fireEvent(camera, "barcodeScanned", { data: "kavli://v/100001" });
  await pressByRole("radio", /Last Stop/);
  await pressByRole("button", "Confirm");

  expect(await screen.findByLabelText("Inspection code")).toBeVisible();
  expect(apiClient.defaults.baseURL).toBe("https://api.kavli.example");
  expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(1);
});
