import { Stack } from "expo-router";

import { useStackOptions } from "@/navigation/stack-options";

export function SettingsNavigator() {
  return <Stack screenOptions={useStackOptions()} />;
}
