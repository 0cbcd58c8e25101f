import { useEffect } from "react";

import { useMe, useSaveSettings } from "@/hooks/use-me";
import { useLanguageStore } from "@/state/language-store";

/**
 * Saves the app's language on the server, which writes notices and mail in it. It compares after
 * every fetch of the user, so a change made offline or just before a reload also arrives.
 */
export function useLanguageSync() {
  const language = useLanguageStore((state) => state.language);
  const { data: user, dataUpdatedAt } = useMe();
  const { mutate: saveSettings } = useSaveSettings();
  const serverLanguage = user?.language;

  useEffect(() => {
    if (serverLanguage && serverLanguage !== language) saveSettings({ language });
  }, [language, serverLanguage, dataUpdatedAt, saveSettings]);
}
