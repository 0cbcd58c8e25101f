import { SECOND_MS } from "@kavli/rules/time";
import * as Location from "expo-location";
import { useCallback, useEffect, useRef, useState } from "react";

import { getPermissionStatus } from "@/device/permission-status";

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
// A bus passes a stop in under a minute, so an older fix would name the wrong one.
const CACHED_POSITION_OPTIONS = { maxAge: 20 * SECOND_MS, requiredAccuracy: 100 };

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync(CACHED_POSITION_OPTIONS)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Resolves to the position, or to null after an error or POSITION_TIMEOUT_MS. */
function readPositionWithTimeout() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Reports each step of locating to `onChange`, and resolves to the position or null. */
async function locateRider(getPermission, onChange) {
  const status = await getPermission().then(getPermissionStatus, () => "unavailable");
  const isGranted = status === "granted";
  onChange({ status: isGranted ? "locating" : status, position: null });
  if (!isGranted) return null;
  const position = await readPositionWithTimeout();
  onChange({ status: position ? "ready" : "unavailable", position });
  return position;
}

/**
 * Reads the position once, if permission was already given. `status` is "checking",
 * "undetermined", "denied", "locating", "ready" or "unavailable". Only `requestPosition` prompts.
 */
export function useCurrentPosition({ isEnabled = true } = {}) {
  const [state, setState] = useState({ status: "checking", position: null });
  const latestRequestId = useRef(0);

  const updatePosition = useCallback((getPermission) => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    return locateRider(getPermission, (nextState) => {
      if (requestId === latestRequestId.current) setState(nextState);
    });
  }, []);

  useEffect(() => {
    if (isEnabled) updatePosition(Location.getForegroundPermissionsAsync);
  }, [isEnabled, updatePosition]);

  const requestPosition = useCallback(
    () => updatePosition(Location.requestForegroundPermissionsAsync),
    [updatePosition]
  );
  return { ...state, requestPosition };
}
