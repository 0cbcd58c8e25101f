import { Platform } from "react-native";

/**
 * Returns the status of an Expo permission response: "granted", "denied", or "undetermined" if a
 * request can show the prompt. Android reports an expired "Only this time" grant as denied.
 */
export function getPermissionStatus({ status, canAskAgain }) {
  const canPrompt = Platform.OS === "android" && status === "denied" && canAskAgain;
  return canPrompt ? "undetermined" : status;
}
