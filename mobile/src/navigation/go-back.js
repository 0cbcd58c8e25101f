import { router } from "expo-router";

import { selectAccessLevel, START_ROUTES } from "@/navigation/access-level";
import { useSessionStore } from "@/state/session-store";

/** Returns to the previous screen. Without one, opens Home, or Welcome when signed out. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace(START_ROUTES[selectAccessLevel(useSessionStore.getState())]);
}
