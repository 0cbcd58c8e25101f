import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { push } from "@/device/push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));

const TOKEN_OPTIONS = { channelName: "Notices", shouldPrompt: true };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: "ExponentPushToken[a]" });
});

test("Android gets its channel before the permission prompt", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  expect(await push.getToken(TOKEN_OPTIONS)).toBe("ExponentPushToken[a]");
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]
  );
});

describe("when Android 13 reports a denial that can be asked again", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    const permission = { status: "denied", granted: false, canAskAgain: true };
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    Notifications.requestPermissionsAsync.mockResolvedValue(permission);
  });

  test("the permission is undetermined before the first prompt", async () => {
    expect(await push.getPermission()).toBe("undetermined");
  });

  test("the permission is denied after a prompt", async () => {
    await push.getToken(TOKEN_OPTIONS);

    expect(await push.getPermission()).toBe("denied");
  });
});

test("a refused permission gives no token", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.getToken(TOKEN_OPTIONS)).toBeNull();
});

test("a failing push service gives no token", async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error("No project id"));

  expect(await push.getToken(TOKEN_OPTIONS)).toBeNull();
});

test("the notification that launched the app is opened and then cleared", () => {
  const response = { notification: { request: { content: { data: { link: "/surveys" } } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const onOpen = jest.fn();

  push.subscribe({ onReceive: jest.fn(), onOpen });

  expect(onOpen.mock.calls).toEqual([[{ link: "/surveys" }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
