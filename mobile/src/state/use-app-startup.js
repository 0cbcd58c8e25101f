import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useDevice } from "@/device/device-context";
import { apiClient } from "@/services/api-client";
import { useLanguageStore, loadLanguage } from "@/state/language-store";
import { loadSession, useSessionStore } from "@/state/session-store";
import { revokePendingTokens } from "@/state/sign-out";

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === "active");
  if (appState === "active") revokePendingTokens();
}

function handleNetworkChange({ isConnected }) {
  onlineManager.setOnline(Boolean(isConnected));
  if (isConnected) revokePendingTokens();
}

/** Loads the language and the session. Returns true once both reads have succeeded or failed. */
export function useAppStartup() {
  const { settings, secureStore, layoutDirection } = useDevice();
  const isLanguageLoaded = useLanguageStore((state) => state.isLoaded);
  const isSessionRead = useSessionStore(
    (session) => session.status !== "loading" || session.hasLoadFailed
  );

  useEffect(() => {
    apiClient.defaults.baseURL = settings.apiUrl;
    loadLanguage(layoutDirection);
    loadSession(secureStore);
    revokePendingTokens();
    const subscriptions = [
      AppState.addEventListener("change", handleAppStateChange),
      addNetworkStateListener(handleNetworkChange)
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [settings, secureStore, layoutDirection]);

  return isLanguageLoaded && isSessionRead;
}
