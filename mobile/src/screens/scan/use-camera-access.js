import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";

import { getPermissionStatus } from "@/device/permission-status";

/**
 * Asks for the camera once, and checks again whenever `isScreenActive` turns true, as on return from
 * Settings. `status` is "checking", "undetermined", "denied", "unavailable" or "granted".
 */
export function useCameraAccess({ isScreenActive, canPrompt }) {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);
  const permissionStatus = permission ? getPermissionStatus(permission) : "checking";
  const shouldPrompt = canPrompt && permissionStatus === "undetermined";

  useEffect(() => {
    if (isScreenActive) getPermission().catch(() => setHasFailed(true));
  }, [isScreenActive, getPermission]);

  useEffect(() => {
    if (shouldPrompt) requestPermission().catch(() => setHasFailed(true));
  }, [shouldPrompt, requestPermission]);

  function requestAccess() {
    setHasFailed(false);
    requestPermission().catch(() => setHasFailed(true));
  }

  return {
    status: hasFailed ? "unavailable" : permissionStatus,
    requestAccess,
    reportFailure: () => setHasFailed(true)
  };
}
