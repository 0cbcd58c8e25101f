import { IsRestoringProvider, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { createQueryClient, deleteQueryCache, persistQueryCache } from "@/state/query-cache";
import { useSessionStore } from "@/state/session-store";

/** Gives each rider a new query client, so that no response of one reaches the next. */
export function QueryProvider({ children }) {
  const userId = useSessionStore((session) => session.userId);
  const cache = useMemo(() => ({ userId, queryClient: createQueryClient() }), [userId]);
  const [restoredCache, setRestoredCache] = useState(null);

  useEffect(() => {
    // The cache only repeats the server, so a storage failure leaves the app working without it.
    if (cache.userId === null) {
      deleteQueryCache().catch(() => {});
      return;
    }
    const [unsubscribe, restorePromise] = persistQueryCache(cache.queryClient, cache.userId);
    restorePromise.catch(() => {}).then(() => setRestoredCache(cache));
    return unsubscribe;
  }, [cache]);

  return (
    <QueryClientProvider client={cache.queryClient}>
      <IsRestoringProvider value={userId !== null && restoredCache !== cache}>
        {children}
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
