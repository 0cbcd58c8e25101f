import { createContext, use } from "react";

/** The device services that an entry point hands to the app. docs/phone-app.md lists them. */
export const DeviceContext = createContext(null);

export function useDevice() {
  return use(DeviceContext);
}
