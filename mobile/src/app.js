import { ExpoRoot } from "expo-router";

import { DeviceContext } from "@/device/device-context";
import { routeContext } from "@/navigation/route-context";

/** The whole app. An entry point hands in `device`, its implementation of the device services. */
export function App({ device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routeContext} />
    </DeviceContext>
  );
}
