import { useDeferredValue } from "react";

/** Returns false in the first render and then true, to keep work out of a screen's first frame. */
export function useIsFirstRenderDone() {
  return useDeferredValue(true, false);
}
