import { useEffect, useState } from "react";

/**
 * Returns false until the component's first frame is drawn, to keep work out of that frame.
 * `useDeferredValue` is unsuitable: each tap restarts its render, which then delays a later tap.
 */
export function useIsFirstFrameDrawn() {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    let timer;
    // An animation frame callback runs before its frame is drawn, and the timer after it.
    const frameRequest = requestAnimationFrame(() => {
      timer = setTimeout(() => setIsDrawn(true), 0);
    });
    return () => {
      cancelAnimationFrame(frameRequest);
      clearTimeout(timer);
    };
  }, []);
  return isDrawn;
}
