import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

import { DateTimePicker } from "@/device/date-time-picker";
import { files } from "@/device/files";
import { layoutDirection } from "@/device/layout-direction";
import { MapView } from "@/device/map-view";
import { push } from "@/device/push";
import { screenControl } from "@/device/screen-control";
import { secureStore } from "@/device/secure-store";

/** Returns the real device services. `settings` is { apiUrl, supportEmail }. */
export function createPhoneServices(settings) {
  const hasMapsKey = Constants.expoConfig.extra.hasMapsKey[Platform.OS];
  return {
    settings,
    secureStore,
    files,
    push,
    screen: screenControl,
    layoutDirection,
    openSystemSettings: () => Linking.openSettings(),
    // The Google Maps SDK crashes without a key.
    MapView: hasMapsKey ? MapView : null,
    DateTimePicker
  };
}
