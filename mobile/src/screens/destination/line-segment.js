import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "@/design/tokens";

const LINE_WIDTH = 4;
const MARKER_SIZE = 14;
const MARKER_BORDER_WIDTH = 3;

/**
 * One row's part of the vertical line that joins stops. `marker` is "hollow", "filled", "checked"
 * or undefined. The line starts at the marker with `isFirst`, and ends there with `isLast`.
 */
export function LineSegment({ color, marker, isFirst = false, isLast = false }) {
  const backgroundColor = marker === "hollow" ? colors.background : color;
  return (
    <View aria-hidden style={styles.segment}>
      <View
        style={[
          styles.line,
          isFirst && styles.firstLine,
          isLast && styles.lastLine,
          { backgroundColor: color }
        ]}
      />
      {marker && (
        <View style={[styles.marker, styles[marker], { borderColor: color, backgroundColor }]}>
          {marker === "checked" && (
            <Check size={sizes.iconSmall} color={colors.onBright} strokeWidth={3} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    width: sizes.iconLarge,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center"
  },
  // The overlap hides the seam between rows whose heights are not whole pixels.
  line: { position: "absolute", top: 0, bottom: -sizes.hairline, width: LINE_WIDTH },
  firstLine: { top: "50%" },
  lastLine: { bottom: "50%" },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: MARKER_BORDER_WIDTH
  },
  checked: { width: sizes.iconLarge, height: sizes.iconLarge }
});
