import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Each root is required only on its platform, since phone libraries throw on import in a browser.
const Root =
  Platform.OS === "web"
    ? require("./app/browser-root.js").BrowserRoot
    : require("./app/phone-root.js").PhoneRoot;

registerRootComponent(Root);
