import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/design/tokens";

const KEYBOARD_EVENTS = ["keyboardDidShow", "keyboardDidHide"];

function subscribeToKeyboard(onChange) {
  const subscriptions = KEYBOARD_EVENTS.map((event) => Keyboard.addListener(event, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const isKeyboardVisible = () => Keyboard.isVisible();

/** Returns the padding that clears the home indicator and, with `isTab`, the floating tab bar. */
export function useBottomClearance({ isTab = false } = {}) {
  const insets = useSafeAreaInsets();
  const isCoveredByKeyboard = useSyncExternalStore(subscribeToKeyboard, isKeyboardVisible);
  if (isCoveredByKeyboard) return spacing.md;
  const clearance = Math.max(insets.bottom + spacing.xs, spacing.lg);
  return isTab ? clearance + sizes.tabBar + spacing.lg : clearance;
}
