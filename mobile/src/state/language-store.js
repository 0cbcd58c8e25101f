import { getLocales } from "expo-localization";
import { create } from "zustand";

import { i18n } from "@/i18n/i18n";
import { DEFAULT_LANGUAGE, getDirection, selectLanguage } from "@/i18n/languages";
import { readRecord, writeRecord } from "@/state/record-storage";

export const LANGUAGE_KEY = "kavli.language";

export const useLanguageStore = create(() => ({ language: DEFAULT_LANGUAGE, isLoaded: false }));

async function activateLanguage(language) {
  await i18n.changeLanguage(language);
  useLanguageStore.setState({ language, isLoaded: true });
}

/** Activates the saved language, or the phone's if the rider has not chosen one. */
export async function loadLanguage(layoutDirection) {
  const systemLanguage = selectLanguage(getLocales().map(({ languageCode }) => languageCode));
  let saved;
  try {
    saved = await readRecord(LANGUAGE_KEY);
  } catch {
    // The rider's choice is unknown, so the layout direction stays as it is.
    return activateLanguage(systemLanguage);
  }
  const language = saved?.language ?? systemLanguage;
  await layoutDirection.apply(getDirection(language));
  await activateLanguage(language);
}

/** Saves `language` first, because a change of direction reloads the app on a phone. */
export async function changeLanguage(language, layoutDirection) {
  await writeRecord(LANGUAGE_KEY, { language });
  await activateLanguage(language);
  await layoutDirection.apply(getDirection(language));
}
