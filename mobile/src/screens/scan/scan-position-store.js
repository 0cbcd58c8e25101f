import { useEffect } from "react";
import { createStore } from "zustand/vanilla";

import { useCurrentPosition } from "@/hooks/use-current-position";

const store = createStore(() => ({ position: null }));

/** Returns the position that the open Scan screen has found, or null. */
export function getScanPosition() {
  return store.getState().position;
}

/** Locates the rider while they aim the camera, so that the stop list can open in its final order. */
export function useScanPosition() {
  const { position } = useCurrentPosition();
  useEffect(() => {
    store.setState({ position });
    return () => store.setState({ position: null });
  }, [position]);
}
