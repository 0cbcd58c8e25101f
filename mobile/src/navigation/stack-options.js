import { useReducedMotion } from "@/hooks/use-reduced-motion";

/** Returns the screen options of every stack. Screens draw their own headers. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? "none" : "default" };
}
