import { addNetworkStateListener } from "expo-network";

import { addReconnectListener } from "@/device/reconnection";

const OFFLINE = { type: "NONE", isConnected: false, isInternetReachable: false };
const CELLULAR = { type: "CELLULAR", isConnected: true, isInternetReachable: true };
const WIFI = { ...CELLULAR, type: "WIFI" };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };

test.each([
  ["a repeated state", CELLULAR, CELLULAR, 0],
  ["a lost connection", CELLULAR, OFFLINE, 0],
  ["a restored connection", OFFLINE, CELLULAR, 1],
  ["a change of network", WIFI, CELLULAR, 1],
  ["a completed Wi-Fi login", CAPTIVE_WIFI, WIFI, 1]
])("the reconnect listener's calls after %s", (_, firstState, secondState, expectedCallCount) => {
  const onReconnect = jest.fn();
  addReconnectListener(onReconnect);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  emitState(firstState);
  onReconnect.mockClear();

  emitState(secondState);

  expect(onReconnect).toHaveBeenCalledTimes(expectedCallCount);
});
