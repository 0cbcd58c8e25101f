import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { colors, modeColors, radii, sizes } from "@/design/tokens";

const LINE_WIDTH = 4;
const MARKER_SIZE = 14;
const MARKER_BORDER_WIDTH = 3;

/**
 * One row's part of the vertical line that joins stops. `marker` is "hollow", "filled", "checked"
 * or undefined. The line starts at the marker with `isFirst`, and ends there with `isLast`.
 * `color` is a value of `modeColors`. It is drawn over the start edge of its parent.
 */
export function LineOverlay({ color, marker, isFirst = false, isLast = false, style }) {
  return (
    <>
      <View
        style={[
          styles.line,
          isFirst && styles.firstLine,
          isLast && styles.lastLine,
          colorStyles[color],
          style
        ]}
      />
      {marker && (
        <View aria-hidden style={[styles.marker, colorStyles[color], styles[marker], style]}>
          {marker === "checked" && (
            <Check size={sizes.iconSmall} color={colors.onBright} strokeWidth={3} />
          )}
        </View>
      )}
    </>
  );
}

/** A LineOverlay that takes its own column in a row. */
export function LineSegment(overlayProps) {
  return (
    <View style={styles.segment}>
      <LineOverlay {...overlayProps} />
    </View>
  );
}

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.values(modeColors).map((color) => [
      color,
      { borderColor: color, backgroundColor: color }
    ])
  )
);

const styles = StyleSheet.create({
  segment: {
    width: sizes.iconLarge,
    alignSelf: "stretch"
  },
  // The overlap hides the seam between rows whose heights are not whole pixels.
  line: {
    position: "absolute",
    start: (sizes.iconLarge - LINE_WIDTH) / 2,
    top: 0,
    bottom: -sizes.hairline,
    width: LINE_WIDTH
  },
  firstLine: { top: "50%" },
  lastLine: { bottom: "50%" },
  marker: {
    position: "absolute",
    start: (sizes.iconLarge - MARKER_SIZE) / 2,
    top: "50%",
    marginTop: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: MARKER_BORDER_WIDTH
  },
  hollow: { backgroundColor: colors.background },
  checked: {
    start: 0,
    marginTop: -sizes.iconLarge / 2,
    width: sizes.iconLarge,
    height: sizes.iconLarge
  }
});
