import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

const TICKET_TAG = "ticket";

let previousBrightness = null;
let pendingChange = Promise.resolve();

const maximizeBrightness = () => Brightness.setBrightnessAsync(1);

async function saveAndMaximizeBrightness() {
  previousBrightness ??= await Brightness.getBrightnessAsync();
  await maximizeBrightness();
}

async function restoreSavedBrightness() {
  if (previousBrightness === null) return;
  await Brightness.setBrightnessAsync(previousBrightness);
  previousBrightness = null;
}

const OPERATIONS_BY_PLATFORM = {
  // The override applies to this app only, so nothing is saved. Reading adaptive brightness can throw.
  android: {
    enable: [maximizeBrightness, activateKeepAwakeAsync, preventScreenCaptureAsync],
    disable: [Brightness.restoreSystemBrightnessAsync, deactivateKeepAwake, allowScreenCaptureAsync]
  },
  // iOS has no API that blocks screenshots. expo-screen-capture's substitute also hides the ticket
  // from the rider while the screen is recorded or mirrored.
  ios: {
    enable: [saveAndMaximizeBrightness, activateKeepAwakeAsync],
    disable: [restoreSavedBrightness, deactivateKeepAwake]
  }
};

/** Runs `operations` after earlier ones have finished. One that fails does not stop the others. */
function enqueueOperations(operations) {
  pendingChange = pendingChange.then(() =>
    Promise.allSettled(operations.map((operation) => operation(TICKET_TAG)))
  );
  return pendingChange;
}

export const screenControl = {
  enableTicketMode: () => enqueueOperations(OPERATIONS_BY_PLATFORM[Platform.OS].enable),
  disableTicketMode: () => enqueueOperations(OPERATIONS_BY_PLATFORM[Platform.OS].disable)
};
