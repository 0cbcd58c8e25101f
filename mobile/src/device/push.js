import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// Expo's push service delivers to this channel when a message names none.
const CHANNEL_ID = "default";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false
};

async function requestToken({ channelName, shouldPrompt }) {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT
    });
  }
  const { granted } = shouldPrompt
    ? await Notifications.requestPermissionsAsync()
    : await Notifications.getPermissionsAsync();
  return granted ? (await Notifications.getExpoPushTokenAsync()).data : null;
}

export const push = {
  /** Resolves to "granted", "denied", "undetermined" or "unavailable". */
  getPermission: () =>
    Notifications.getPermissionsAsync().then(
      ({ status }) => status,
      () => "unavailable"
    ),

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
