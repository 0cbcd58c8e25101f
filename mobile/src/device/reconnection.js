import { addNetworkStateListener } from "expo-network";

/**
 * Calls `onReconnect` when the phone connects or its connection changes, and returns a subscription.
 * Android repeats an unchanged state for every change of signal strength or bandwidth.
 */
export function addReconnectListener(onReconnect) {
  let previousStateKey;
  return addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const stateKey = [type, isConnected, isInternetReachable].join();
    if (isConnected && stateKey !== previousStateKey) onReconnect();
    previousStateKey = stateKey;
  });
}
