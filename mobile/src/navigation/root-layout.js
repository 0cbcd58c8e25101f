import { DarkTheme, LocaleProvider, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";

import { colors } from "@/design/tokens";
import { useDirection } from "@/hooks/use-direction";
import { AppProviders } from "@/navigation/app-providers";
import { RootNavigator } from "@/navigation/root-navigator";

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const direction = useDirection();
  // The `direction` style also applies where I18nManager does not: before a reload, and in Expo Go.
  return (
    <View style={[styles.root, { direction }]}>
      <StatusBar style="light" />
      <ThemeProvider value={THEME}>
        <LocaleProvider direction={direction}>
          <AppProviders>
            <RootNavigator />
          </AppProviders>
        </LocaleProvider>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background }
});
