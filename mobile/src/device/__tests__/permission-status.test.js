import { Platform } from "react-native";

import { getPermissionStatus } from "@/device/permission-status";

test.each([
  ["android", { status: "denied", canAskAgain: true }, "undetermined"],
  ["android", { status: "denied", canAskAgain: false }, "denied"],
  ["android", { status: "granted", canAskAgain: true }, "granted"],
  ["ios", { status: "denied", canAskAgain: false }, "denied"]
])("on %s, %j is %s", (platform, permission, expectedStatus) => {
  jest.replaceProperty(Platform, "OS", platform);

  expect(getPermissionStatus(permission)).toBe(expectedStatus);
});
