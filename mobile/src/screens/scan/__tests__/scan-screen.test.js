import { impactAsync } from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { cameraPermission } from "../../../../../test/mobile/fake-camera.js";
import { advanceTime } from "../../../../../test/mobile/render.js";
import {
  FIRST_CODE,
  pressButton,
  queryText,
  renderRideApp,
  setAppState
} from "../../../../../test/mobile/ride-screens.js";

jest.mock("expo-camera", () => jest.requireActual("../../../../../test/mobile/fake-camera.js"));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {})
}));

const STICKER_PAYLOAD = `kavli://v/${FIRST_CODE}`;

const queryCamera = () => screen.queryByTestId("camera", { includeHiddenElements: true });

function setCameraPermission(status) {
  cameraPermission.getMethod.mockResolvedValue({ status });
  cameraPermission.requestMethod.mockResolvedValue({ status });
}

async function emitCameraEvents(data, eventCount = 1) {
  const { onBarcodeScanned } = queryCamera().props;
  await act(async () => {
    for (let index = 0; index < eventCount; index += 1) onBarcodeScanned({ data });
  });
  await advanceTime();
}

async function typeCode(text) {
  await pressButton("Enter code");
  fireEvent.changeText(screen.getByLabelText("6-digit code"), text);
  await advanceTime();
}

beforeEach(() => {
  jest.clearAllMocks();
  setCameraPermission("granted");
});

describe("camera", () => {
  test("30 events for one sticker give one haptic tick and one navigation", async () => {
    await renderRideApp({ url: "/scan" });
    await emitCameraEvents(STICKER_PAYLOAD, 30);
    expect(screen).toHavePathname(`/v/${FIRST_CODE}`);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    await pressButton("Back");
    expect(screen).toHavePathname("/scan");
  });

  test("is off while Destination is open, and scans again after Back", async () => {
    await renderRideApp({ url: "/scan" });
    await emitCameraEvents(STICKER_PAYLOAD);
    expect(queryCamera()).toBeNull();
    await pressButton("Back");
    await emitCameraEvents(STICKER_PAYLOAD);
    expect(screen).toHavePathname(`/v/${FIRST_CODE}`);
  });

  test("is off while the app is in the background", async () => {
    await renderRideApp({ url: "/scan" });
    await setAppState("background");
    expect(queryCamera()).toBeNull();
  });

  test("lights the torch on request", async () => {
    await renderRideApp({ url: "/scan" });
    await pressButton("Turn torch on");
    expect(queryCamera()).toHaveProp("enableTorch", true);
  });

  test.each([
    ["a URL", `https://example.com/v/${FIRST_CODE}`],
    ["a Wi-Fi code", "WIFI:S:Bus;T:WPA;P:secret;;"],
    ["3 KB of text", "x".repeat(3000)]
  ])("reports %s once and goes on scanning", async (_name, payload) => {
    await renderRideApp({ url: "/scan" });
    await emitCameraEvents(payload, 30);
    expect(queryText("Not a Kavli code")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname("/scan");
    await emitCameraEvents(STICKER_PAYLOAD);
    expect(screen).toHavePathname(`/v/${FIRST_CODE}`);
  });

  test("offers the typed code when it fails to start", async () => {
    await renderRideApp({ url: "/scan" });
    act(() => queryCamera().props.onMountError({ message: "In use" }));
    expect(queryText("The camera did not start")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Enter code" })).toBeEnabled();
  });
});

describe("camera permission", () => {
  test("is requested once when undetermined", async () => {
    setCameraPermission("undetermined");
    await renderRideApp({ url: "/scan" });
    await setAppState("inactive");
    await setAppState("active");
    expect(cameraPermission.requestMethod).toHaveBeenCalledTimes(1);
  });

  test("allowed in Settings starts the camera on return", async () => {
    setCameraPermission("denied");
    const { device } = await renderRideApp({ url: "/scan" });
    await pressButton("Open settings");
    expect(device.openSystemSettings).toHaveBeenCalled();
    expect(queryCamera()).toBeNull();

    await setAppState("background");
    setCameraPermission("granted");
    await setAppState("active");
    expect(queryCamera()).not.toBeNull();
  });

  test.each(["undetermined", "denied"])("%s still allows a typed code", async (status) => {
    setCameraPermission(status);
    await renderRideApp({ url: "/scan" });
    await typeCode(FIRST_CODE);
    expect(screen).toHavePathname(`/v/${FIRST_CODE}`);
  });
});

describe("typed code", () => {
  test.each(["١٠٠٠٠١", " \u200f100-001\u200e "])("%j is read as its digits", async (text) => {
    await renderRideApp({ url: "/scan" });
    await typeCode(text);
    expect(screen).toHavePathname(`/v/${FIRST_CODE}`);
  });

  test("with too few digits shows an error", async () => {
    await renderRideApp({ url: "/scan" });
    await typeCode("1000");
    await pressButton("Continue");
    expect(queryText("Enter the 6 digits under the QR code")).toBeOnTheScreen();
  });
});

describe("refusal", () => {
  test("a declined card keeps the camera off and leads to Add card", async () => {
    await renderRideApp({ url: "/scan", standing: { cardStatus: "declined" } });
    expect(queryText("Your card was declined. Add another card to ride")).toBeOnTheScreen();
    expect(queryCamera()).toBeNull();
    await pressButton("Add card");
    expect(screen).toHavePathname("/add-card");
  });

  test("a phone that has never reached the server asks for a connection", async () => {
    await renderRideApp({ url: "/scan", api: { "GET /standing": undefined } });
    expect(queryText("Connect to the internet once before your next ride")).toBeOnTheScreen();
  });
});
