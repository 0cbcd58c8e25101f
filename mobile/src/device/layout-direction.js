import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { readRecord, writeRecord } from "@/state/record-storage";

const RELOAD_MARKER_KEY = "kavli.direction-reload";

/** Reloads at most once for `direction`, so a host that ignores `forceRTL` causes no loop. */
async function reloadOnce(direction) {
  const marker = await readRecord(RELOAD_MARKER_KEY);
  if (marker?.direction === direction) return;
  await writeRecord(RELOAD_MARKER_KEY, { direction });
  await reloadAppAsync("Layout direction changed");
}

export const layoutDirection = {
  /** Sets the native layout to `direction`, "ltr" or "rtl". A change needs a reload. */
  async apply(direction) {
    const isRightToLeft = direction === "rtl";
    // allowRTL(false) is what keeps English left-to-right on a phone set to Hebrew.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    try {
      if (I18nManager.isRTL === isRightToLeft) await AsyncStorage.removeItem(RELOAD_MARKER_KEY);
      else await reloadOnce(direction);
    } catch {
      // Without its marker a reload could loop, so the direction changes at the next launch.
    }
  }
};
