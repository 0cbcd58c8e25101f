import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_700Bold } from "@expo-google-fonts/rubik/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { RideProvider } from "@/rides/ride-provider";
import { StorageFailureScreen } from "@/screens/errors/storage-failure-screen";
import { QueryProvider } from "@/state/query-provider";
import { useSessionStore } from "@/state/session-store";
import { useAppStartup } from "@/state/use-app-startup";

const FONT_FILES = { Rubik_400Regular, Rubik_500Medium, Rubik_700Bold };

/** Keeps the splash screen until the fonts, language and session are known, then renders the app. */
export function AppProviders({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = useAppStartup() && (areFontsLoaded || fontError !== null);
  const hasLoadFailed = useSessionStore((session) => session.hasLoadFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (hasLoadFailed) return <StorageFailureScreen />;
  return (
    <QueryProvider>
      <RideProvider>{children}</RideProvider>
    </QueryProvider>
  );
}
