import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { colors, radii, spacing } from "@/design/tokens";

const NOTCH_SIZE = 22;
const DASH_THICKNESS = 2;

/** The tear line of a boarding pass. Its parent must clip it. */
export function Perforation() {
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={DASH_THICKNESS}>
          <Line
            x2="100%"
            y1={DASH_THICKNESS / 2}
            y2={DASH_THICKNESS / 2}
            stroke={colors.border}
            strokeWidth={DASH_THICKNESS}
            strokeDasharray={[spacing.sm, spacing.sm]}
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  perforation: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background
  },
  dashes: { flex: 1 }
});
