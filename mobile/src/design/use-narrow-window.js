import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Returns whether a line holds little text, because the window is narrow or the text is large. */
export function useNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
