import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "@/design/tokens";

/** Returns the `refreshControl` of a list, which spins until the async `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    return Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.accent} />
  );
}
