import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { getPermissionStatus } from "@/device/permission-status";
import { readRecord, writeRecord } from "@/state/record-storage";

// Expo's push service delivers to this channel when a message names none.
const CHANNEL_ID = "default";
const PROMPT_MARKER_KEY = "kavli.push-prompt";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false
};

/** Android 13 reports the same denial before the first prompt as after a refusal of it. */
async function readPermission() {
  const permission = await Notifications.getPermissionsAsync();
  const hasPrompted = (await readRecord(PROMPT_MARKER_KEY)) !== null;
  return hasPrompted ? permission.status : getPermissionStatus(permission);
}

async function requestPermission() {
  await writeRecord(PROMPT_MARKER_KEY, {});
  return Notifications.requestPermissionsAsync();
}

async function requestToken({ channelName, shouldPrompt }) {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT
    });
  }
  const { granted } = shouldPrompt
    ? await requestPermission()
    : await Notifications.getPermissionsAsync();
  return granted ? (await Notifications.getExpoPushTokenAsync()).data : null;
}

export const push = {
  /** Resolves to "granted", "denied", "undetermined" or "unavailable". */
  getPermission: () => readPermission().catch(() => "unavailable"),

  /** Resolves to the Expo push token, or to null when push is refused or unavailable. */
  getToken: (options) => requestToken(options).catch(() => null),

  /** `onOpen` gets the data of a tapped notification, including the one that launched the app. */
  subscribe({ onReceive, onOpen }) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onOpen(response.notification.request.content.data ?? {});
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onReceive()),
      Notifications.addNotificationResponseReceivedListener(handleResponse)
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }
};
