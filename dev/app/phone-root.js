import { App } from "@/app";
import { createPhoneServices } from "@/device/phone-services";

import { settings } from "./settings.js";

const device = createPhoneServices(settings);

/** The app with its real device services, against the dev backend. */
export function PhoneRoot() {
  return <App device={device} />;
}
