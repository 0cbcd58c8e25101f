import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef } from "react";
import { Keyboard } from "react-native";

import { usePrefetchBoarding } from "@/hooks/use-boarding";

/** Returns a function that opens Destination for a code, once each time this screen has focus. */
export function useOpenDestination() {
  const navigation = useNavigation();
  const prefetchBoarding = usePrefetchBoarding();
  // A ref, because the camera reports the same sticker again before React can render.
  const hasOpened = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasOpened.current = false;
    }, [])
  );

  return async function openDestination(code) {
    if (hasOpened.current) return;
    hasOpened.current = true;
    // A phone without a vibration motor rejects, which needs no handling.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
    Keyboard.dismiss();
    await prefetchBoarding(code);
    // `router.push` would first render the root and parse a URL.
    navigation.push("v/[code]", { code });
  };
}
