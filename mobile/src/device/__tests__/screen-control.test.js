import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import { screenControl } from "@/device/screen-control";

jest.mock("expo-brightness");
jest.mock("expo-keep-awake");
jest.mock("expo-screen-capture");

let brightness;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "ios");
  brightness = 0.3;
  Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (value) => {
    brightness = value;
  });
});

afterEach(() => screenControl.disableTicketMode());

test("iOS gets its brightness back when a ticket closes before it was raised", async () => {
  screenControl.enableTicketMode();
  await screenControl.disableTicketMode();

  expect(brightness).toBe(0.3);
});

test("enabling twice does not record full brightness as the rider's own", async () => {
  await screenControl.enableTicketMode();
  await screenControl.enableTicketMode();
  await screenControl.disableTicketMode();

  expect(brightness).toBe(0.3);
});

test("Android returns to the system's brightness", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await screenControl.enableTicketMode();
  await screenControl.disableTicketMode();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test("Android raises the brightness even if it cannot be read", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Brightness.getBrightnessAsync.mockRejectedValue(new Error("SettingNotFoundException"));
  await screenControl.enableTicketMode();

  expect(brightness).toBe(1);
});

test("iOS does not block screen capture, which could hide the ticket", async () => {
  await screenControl.enableTicketMode();

  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});

test("a failure to keep the screen awake stops nothing else", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error("No activity"));
  await screenControl.enableTicketMode();

  expect(brightness).toBe(1);
  expect(preventScreenCaptureAsync).toHaveBeenCalled();
});
