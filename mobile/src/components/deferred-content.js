import { View } from "react-native";

import { useIsFirstRenderDone } from "@/hooks/use-is-first-render-done";

/**
 * Mounts `children` after the screen's first frame, while it slides in. Until then an empty view
 * with `placeholderStyle` reserves their space.
 */
export function DeferredContent({ placeholderStyle, children }) {
  return useIsFirstRenderDone() ? children : <View style={placeholderStyle} />;
}
