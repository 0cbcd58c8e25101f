import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { App } from "@/app";
import { useDirection } from "@/hooks/use-direction";
import { useLanguageStore } from "@/state/language-store";

import "./browser.css";
import { browserServices } from "./browser-services.js";
import { configureQrDecoder } from "./qr-decoder.js";

configureQrDecoder();

/** The app with the browser's device services. `dir` does what I18nManager does on a phone. */
export function BrowserRoot() {
  const language = useLanguageStore((state) => state.language);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <View dir={useDirection()} style={styles.root}>
      <App device={browserServices} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 }
});
