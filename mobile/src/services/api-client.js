import { createApiClient } from "@/services/create-api-client";
import { useLanguageStore } from "@/state/language-store";
import { expireSession, useSessionStore } from "@/state/session-store";

/** The app's API client. `startApp` sets its base URL from the device settings. */
export const apiClient = createApiClient({
  getToken: () => useSessionStore.getState().token,
  getLanguage: () => useLanguageStore.getState().language,
  onUnauthorized: expireSession
});
