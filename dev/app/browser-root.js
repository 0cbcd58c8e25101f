import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { App } from "@/app";
import { getDirection } from "@/i18n/languages";
import { CARD_RETURN_PATH } from "@/navigation/system-links";
import { useLanguageStore } from "@/state/language-store";

import { connectToDesk } from "../desk/app-bridge.js";
import "./browser.css";
import { browserServices } from "./browser-services.js";
import { configureQrDecoder } from "./qr-decoder.js";

// The card page returns in a popup, which only reports to its opener and runs no second app.
const isCardReturnPopup = window.location.pathname === `/${CARD_RETURN_PATH}`;

maybeCompleteAuthSession();
configureQrDecoder();
connectToDesk();

/** The app with the browser's device services. `dir` does what I18nManager does on a phone. */
export function BrowserRoot() {
  const language = useLanguageStore((state) => state.language);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  if (isCardReturnPopup) return null;
  return (
    <View dir={getDirection(language)} style={styles.root}>
      <App device={browserServices} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
