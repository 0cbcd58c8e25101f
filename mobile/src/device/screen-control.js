import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

const TICKET_TAG = "ticket";

let previousBrightness = null;
let pendingChange = Promise.resolve();

async function raiseBrightness() {
  previousBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (previousBrightness === null) return;
  // Android overrides the brightness for this app only. iOS changes the system's own setting.
  if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(previousBrightness);
  previousBrightness = null;
}

/** Runs `operations` after earlier ones have finished. One that fails does not stop the others. */
function enqueueOperations(operations) {
  pendingChange = pendingChange.then(() =>
    Promise.allSettled(operations.map((operation) => operation(TICKET_TAG)))
  );
  return pendingChange;
}

export const screenControl = {
  enableTicketMode: () =>
    enqueueOperations([raiseBrightness, activateKeepAwakeAsync, preventScreenCaptureAsync]),
  disableTicketMode: () =>
    enqueueOperations([restoreBrightness, deactivateKeepAwake, allowScreenCaptureAsync])
};
