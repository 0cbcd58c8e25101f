export { RootLayout as default } from "@/navigation/root-layout";
export { CrashScreen as ErrorBoundary } from "@/screens/errors/crash-screen";

// Puts Home behind a screen that a deep link opens.
export const unstable_settings = { anchor: "(tabs)" };
