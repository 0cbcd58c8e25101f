import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "@/app";
import { createPhoneServices } from "@/device/phone-services";

const device = createPhoneServices(Constants.expoConfig.extra.settings);

function PhoneApp() {
  return <App device={device} />;
}

registerRootComponent(PhoneApp);
