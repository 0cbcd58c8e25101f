import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { readRecord, writeRecord } from "@/state/record-storage";

export const SESSION_KEY = "kavli.session";
export const DEVICE_KEY = "kavli.device";

const EMPTY_SESSION = { userId: null, token: null, device: null, user: null, hasLoadFailed: false };

let secureStore;

/**
 * `status` is "loading", "signedOut", "expired" or "signedIn". An expired session has no token but
 * keeps its rider, whose live ticket stays available.
 */
export const useSessionStore = create(() => ({ ...EMPTY_SESSION, status: "loading" }));

function setSession({ token, device, user }) {
  const status = token ? "signedIn" : "expired";
  useSessionStore.setState({ status, userId: user.id, token, device, user, hasLoadFailed: false });
}

function writeSession({ token, device, user }) {
  return writeRecord(SESSION_KEY, { token, deviceId: device?.id ?? null, user });
}

/** A failed write is harmless here: the server repeats a 401 or a profile after the next launch. */
function updateSession(changes) {
  const session = { ...useSessionStore.getState(), ...changes };
  setSession(session);
  writeSession(session).catch(() => {});
}

/** Signs out in memory only, leaving storage as it is. */
export function resetSession() {
  useSessionStore.setState({ ...EMPTY_SESSION, status: "signedOut" });
}

/** Restores the saved session. If storage is unreadable, sets `hasLoadFailed` and writes nothing. */
export async function loadSession(deviceSecureStore) {
  secureStore = deviceSecureStore;
  try {
    const saved = await readRecord(SESSION_KEY);
    if (!saved) return resetSession();
    const savedDevice = await readRecord(DEVICE_KEY, secureStore);
    // A backup restored to another phone has the token but not the key, so it cannot sign rides.
    const device = savedDevice?.id === saved.deviceId ? savedDevice : null;
    setSession({ token: device ? saved.token : null, device, user: saved.user });
  } catch {
    useSessionStore.setState({ hasLoadFailed: true });
  }
}

/** Saves and activates a new session. Rejects with StorageWriteError if it cannot be saved. */
export async function startSession({ token, device, user }) {
  await writeRecord(DEVICE_KEY, device, secureStore);
  await writeSession({ token, device, user });
  setSession({ token, device, user });
}

/** Replaces the session's copy of `user`. A late response for another rider is ignored. */
export function setSessionUser(user) {
  if (user.id === useSessionStore.getState().userId) updateSession({ user });
}

export function expireSession() {
  updateSession({ token: null });
}

/** Removes the session from memory and storage. Removing either record is enough to end it. */
export async function clearSession() {
  await Promise.allSettled([
    AsyncStorage.removeItem(SESSION_KEY),
    secureStore.deleteItem(DEVICE_KEY)
  ]);
  resetSession();
}
