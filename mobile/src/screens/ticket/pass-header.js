import { SECOND_MS } from "@kavli/rules/time";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { LineBadge } from "@/components/line-badge";
import { colors, modeColors, sizes, spacing, withAlpha } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/rides/ride-hooks";
import { MovingBand } from "@/screens/ticket/moving-band";

function RunningClock({ format }) {
  return (
    <AppText
      aria-hidden
      variant="title"
      color="onBright"
      allowFontScaling={false}
      style={styles.clock}
    >
      {format.formatTimeWithSeconds(useNow(SECOND_MS))}
    </AppText>
  );
}

/** The top of a ticket: in the mode's colour and in motion while `ride` is active, then grey. */
export function PassHeader({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isActive = ride.state === "active";
  const color = isActive ? modeColors[ride.mode] : colors.neutral;
  return (
    <View>
      <View style={[styles.header, { backgroundColor: color }]}>
        <View style={styles.row}>
          <LineBadge mode={ride.mode} number={ride.lineNumber} size="large" style={styles.badge} />
          {isActive && <RunningClock format={format} />}
        </View>
        <View style={styles.row}>
          <AppText variant="label" color="onBright" style={styles.operator}>
            {t(`modes.${ride.mode}`)} · {format.formatName(ride.operatorName)}
          </AppText>
          <AppText variant="label" color="onBright">
            {format.formatDateWithYear(ride.startedAt)}
          </AppText>
        </View>
      </View>
      {isActive && <MovingBand color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm
  },
  badge: { minHeight: sizes.iconCircle, backgroundColor: withAlpha(colors.white, 0.55) },
  operator: { flexShrink: 1 },
  clock: { fontVariant: ["tabular-nums"] }
});
