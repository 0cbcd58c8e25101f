import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { colors, radii, spacing } from "@/design/tokens";

const WINDOW_WIDTH_FRACTION = 0.68;
const WINDOW_HEIGHT_FRACTION = 0.36;
const STROKE_WIDTH = 5;
const ARM_LENGTH = 24;

/** Returns the SVG path of the four corner brackets of a rounded square with sides of `size`. */
function createCornerPath(size) {
  const radius = radii.xl - STROKE_WIDTH / 2;
  const near = STROKE_WIDTH / 2;
  const far = size - near;
  const length = radius + ARM_LENGTH;
  const drawArc = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  return [
    `M${near} ${near + length} v${-ARM_LENGTH} ${drawArc(radius, -radius)} h${ARM_LENGTH}`,
    `M${far - length} ${near} h${ARM_LENGTH} ${drawArc(radius, radius)} v${ARM_LENGTH}`,
    `M${far} ${far - length} v${ARM_LENGTH} ${drawArc(-radius, radius)} h${-ARM_LENGTH}`,
    `M${near + length} ${far} h${-ARM_LENGTH} ${drawArc(-radius, -radius)} v${-ARM_LENGTH}`
  ].join(" ");
}

/** The framed window over the camera. Its shadow dims the rest of the picture. */
export function Viewfinder({ hasForeignCode }) {
  const { t } = useTranslation("ride");
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * WINDOW_WIDTH_FRACTION, height * WINDOW_HEIGHT_FRACTION));
  const colorName = hasForeignCode ? "warning" : "accent";
  return (
    <View style={styles.viewfinder}>
      <View aria-hidden style={[styles.window, { boxShadow: `0 0 0 ${height}px ${colors.scrim}` }]}>
        <Svg width={size} height={size}>
          <Path
            d={createCornerPath(size)}
            fill="none"
            stroke={colors[colorName]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.messageArea}>
        <View style={[styles.message, hasForeignCode && styles.warning]}>
          <AppText variant="bodyStrong" color={hasForeignCode ? "onBright" : "text"} isCentered>
            {hasForeignCode ? t("scan.foreignCode") : t("scan.hint")}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl },
  window: { marginTop: spacing.xxl, borderRadius: radii.xl },
  // The fixed minimum keeps the window still when the message changes.
  messageArea: { minHeight: spacing.xxxl * 2, paddingHorizontal: spacing.lg },
  message: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.scrim
  },
  warning: { backgroundColor: colors.warning }
});
