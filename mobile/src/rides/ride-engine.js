import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { createEventSender } from "./event-sender.js";
import { createOutbox } from "./outbox.js";
import { createRideActions } from "./ride-actions.js";
import { projectRides } from "./ride-projection.js";
import { createRideSynchronizer } from "./ride-synchronizer.js";
import { createStandingCache, UNKNOWN_STANDING } from "./standing.js";

/**
 * Creates the ride state of the rider `userId`, with no dependency on React or on the platform.
 *
 * @param storage An object with AsyncStorage's methods.
 * @param getSession Returns the current { userId, token, device }, which may be another rider's.
 */
export function createRideEngine({ userId, storage, clock, apiClient, getSession, generateUuid }) {
  const store = createStore(() => ({
    isLoaded: false,
    // "unknown" until the first request has succeeded or failed.
    syncStatus: "unknown",
    standing: UNKNOWN_STANDING,
    entries: [],
    rides: []
  }));
  let hasUnreadStorage = true;

  /** Unchanged values keep their identity, so that a refresh re-renders only what it changed. */
  function updateSources(sources) {
    const state = { ...store.getState(), ...sources };
    const rides = projectRides(state.standing, state.entries);
    store.setState(replaceEqualDeep(store.getState(), { ...state, rides }));
  }

  function getOwnSession() {
    const session = getSession();
    return session.userId === userId ? session : null;
  }

  async function sendRequest(config) {
    if (!getOwnSession()?.token) throw new Error(`No token for user ${userId}`);
    return (await apiClient.request(config)).data;
  }

  const outbox = createOutbox({
    storage,
    userId,
    onChange: (entries) => updateSources({ entries })
  });
  const standingCache = createStandingCache({
    storage,
    userId,
    clock,
    sendRequest,
    onChange: (standing) => updateSources({ standing })
  });
  const sender = createEventSender({ outbox, sendRequest });
  const synchronizer = createRideSynchronizer({ store, outbox, sender, standingCache, clock });
  const actions = createRideActions({
    store,
    outbox,
    clock,
    generateUuid,
    getDevice: () => getOwnSession()?.device,
    onEventSaved: synchronizer.sendFreshEvent
  });

  /** Reads what storage holds. Whatever fails is read again at the next synchronization. */
  async function loadStoredState() {
    const loads = [clock.loadState(), standingCache.loadStanding(), outbox.loadEntries()];
    const results = await Promise.allSettled(loads);
    hasUnreadStorage = results.some(({ status }) => status === "rejected");
    store.setState({ isLoaded: true });
  }

  /** Loads storage if needed, sends the outbox and refreshes the standing. Never rejects. */
  async function synchronize() {
    if (hasUnreadStorage) await loadStoredState();
    await synchronizer.synchronize();
  }

  function needsRetry() {
    const { syncStatus, entries } = store.getState();
    const hasPendingEntry = entries.some(({ status }) => status === "pending");
    return hasUnreadStorage || hasPendingEntry || syncStatus === "failed";
  }

  function dismissNotice(eventId) {
    const entries = outbox.listEntries().filter(({ event }) => event.eventId === eventId);
    return outbox.updateEntries(entries.map((entry) => ({ ...entry, noticeCode: null })));
  }

  /** Erases this rider's data from the phone, after the account has been deleted. */
  async function eraseStoredState() {
    await Promise.all([outbox.removeEntries(outbox.listEntries()), standingCache.eraseStanding()]);
  }

  return {
    store,
    clock,
    ...actions,
    synchronize,
    refreshStanding: synchronizer.refreshStanding,
    needsRetry,
    dismissNotice,
    eraseStoredState
  };
}
