import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, SECOND_MS } from "@kavli/rules/time";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { persistQueryClient, removeOldestQuery } from "@tanstack/react-query-persist-client";

import { useSessionStore } from "@/state/session-store";

export const QUERY_CACHE_KEY = "kavli.query-cache";

const CACHE_VERSION = 1;
// Android reads at most 2 MB a value and stores 6 MB in all, which unsynced rides also need.
const MAX_CACHE_LENGTH = 600_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline request fails instead of pausing, so that screens mark cached data as stale.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: 30 * SECOND_MS,
        gcTime: 21 * DAY_MS
      },
      mutations: { networkMode: "always" }
    }
  });
}

function shouldDehydrateQuery(query) {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

/** Saves only the first page of an infinite query, so that a long history fits. */
function serializeData(data) {
  if (!data?.pages) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function createRiderStorage(userId) {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, text) {
      // Writes are throttled, so one can still be due after the rider has signed out.
      if (useSessionStore.getState().userId !== userId) return;
      if (text.length > MAX_CACHE_LENGTH) throw new Error(`${key} has ${text.length} characters`);
      await AsyncStorage.setItem(key, text);
    }
  };
}

/**
 * Restores `queryClient` from storage and then saves its changes. A cache that another rider saved
 * is deleted instead. Returns [unsubscribe, restorePromise].
 */
export function persistQueryCache(queryClient, userId) {
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage: createRiderStorage(userId),
      retry: removeOldestQuery
    }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, serializeData }
  });
}

export function deleteQueryCache() {
  return AsyncStorage.removeItem(QUERY_CACHE_KEY);
}
