import { applyAutoClose, getValidUntil } from "@kavli/rules/ride-lifecycle";
import { MINUTE_MS } from "@kavli/rules/time";
import { useCallback, useContext, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { findActiveRide, findStartRefusal } from "./ride-actions.js";
import { RideContext } from "./ride-context.js";

export const useRideEngine = () => useContext(RideContext).engine;
export const useCatalogue = () => useContext(RideContext).catalogue;

const useEngineState = (selector) => useStore(useRideEngine().store, selector);

export const useAreRidesLoaded = () => useEngineState((state) => state.isLoaded);
export const useSyncStatus = () => useEngineState((state) => state.syncStatus);
export const useStanding = () => useEngineState((state) => state.standing);
export const usePricing = () => useEngineState((state) => state.standing.pricing);
export const useWaivers = () => useEngineState((state) => state.standing.waivers);
export const useUtcOffsets = () => useEngineState((state) => state.standing.pricing.utcOffsets);

export const useEarlierDestinationIds = () =>
  useEngineState((state) => state.standing.earlierDestinationIds);

export const usePendingEventCount = () =>
  useEngineState(({ entries }) => entries.filter(({ status }) => status === "pending").length);

/**
 * Returns `selectValue(state, now)`. It is evaluated again when the engine's state changes, after
 * `getDelayMs(state, now)`, and on foreground, since timers stop while the phone is locked.
 */
export function useTimedValue(selectValue, getDelayMs) {
  const { store, clock } = useRideEngine();
  const subscribe = useCallback(
    (notify) => {
      let timer;
      function update() {
        notify();
        clearTimeout(timer);
        timer = setTimeout(update, getDelayMs(store.getState(), clock.now()));
      }
      update();
      const unsubscribeFromStore = store.subscribe(update);
      const appStateSubscription = AppState.addEventListener("change", update);
      return () => {
        clearTimeout(timer);
        unsubscribeFromStore();
        appStateSubscription.remove();
      };
    },
    [store, clock, getDelayMs]
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState(), clock.now()));
}

/** Returns the corrected time rounded down to a multiple of `intervalMs`, and follows it. */
export function useNow(intervalMs) {
  const getDelayMs = useCallback((state, now) => intervalMs - (now % intervalMs), [intervalMs]);
  return useTimedValue((state, now) => now - (now % intervalMs), getDelayMs);
}

function getAutoCloseDelayMs({ rides }, now) {
  const activeRide = findActiveRide(rides, now);
  return Math.min(MINUTE_MS, activeRide ? getValidUntil(activeRide) - now : Infinity);
}

/** Returns the ride whose ticket is live, or null. */
export function useActiveRide() {
  return useTimedValue(({ rides }, now) => findActiveRide(rides, now), getAutoCloseDelayMs);
}

/**
 * Returns the rides from the day before this period opened, in time order, unsynced ones included.
 * Only the ride with a live ticket has the state "active".
 */
export function useRides() {
  const rides = useEngineState((state) => state.rides);
  const activeRide = useActiveRide();
  return useMemo(
    () => rides.map((ride) => (ride === activeRide ? ride : applyAutoClose(ride, Infinity))),
    [rides, activeRide]
  );
}

/** Returns the code of the refusal that a new ride would meet, or null while none is known. */
export function useStartRefusal({ isValidatorEnabled = true } = {}) {
  return useTimedValue((state, now) => {
    const isAwaitingStanding = state.standing.fetchedAt === null && state.syncStatus === "unknown";
    return isAwaitingStanding ? null : findStartRefusal(state, { isValidatorEnabled, now });
  }, getAutoCloseDelayMs);
}

/** Returns the refusals that came after their ticket: [{ eventId, code, isAccepted, ride }]. */
export function useRideNotices() {
  const entries = useEngineState((state) => state.entries);
  const rides = useEngineState((state) => state.rides);
  return entries
    .filter(({ noticeCode }) => noticeCode !== null)
    .map(({ event, status, noticeCode }) => ({
      eventId: event.eventId,
      code: noticeCode,
      isAccepted: status !== "refused",
      ride: rides.find(({ id }) => id === event.rideId)
    }));
}
