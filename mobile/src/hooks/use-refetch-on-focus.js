import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Refetches `query` each time its screen gains focus. Tabs stay mounted, so mounting is not enough. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch])
  );
}
