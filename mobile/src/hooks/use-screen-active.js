import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const HIDDEN_APP_STATES = ["background", "inactive"];

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

// The state can be unknown at launch, which counts as the foreground.
const isAppInForeground = () => !HIDDEN_APP_STATES.includes(AppState.currentState);

/** Returns whether this screen is focused and the app is in the foreground. */
export function useScreenActive() {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return isFocused && isInForeground;
}
