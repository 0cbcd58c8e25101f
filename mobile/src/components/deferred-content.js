import { View } from "react-native";

import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";

/**
 * Mounts `children` after the screen's first frame, while it slides in. Until then an empty view
 * with `placeholderStyle` reserves their space.
 */
export function DeferredContent({ placeholderStyle, children }) {
  return useIsFirstFrameDrawn() ? children : <View style={placeholderStyle} />;
}
