import { SECOND_MS } from "@kavli/rules/time";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { LineBadge } from "@/components/line-badge";
import { colors, modeColors, spacing, withAlpha } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/rides/ride-hooks";
import { MovingBand } from "@/screens/ticket/moving-band";

const MIN_OPERATOR_WIDTH = 64;

function RunningClock({ format }) {
  return (
    <AppText variant="title" color="onBright" style={styles.clock}>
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
        <LineBadge mode={ride.mode} number={ride.lineNumber} size="large" style={styles.badge} />
        <View style={styles.operator}>
          <AppText variant="label" color="onBright">
            {format.formatName(ride.operatorName)}
          </AppText>
          <AppText aria-hidden variant="caption" color="onBright">
            {t(`modes.${ride.mode}`)}
          </AppText>
        </View>
        <View style={styles.time}>
          {isActive && <RunningClock format={format} />}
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
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
    padding: spacing.md
  },
  badge: { backgroundColor: withAlpha(colors.white, 0.55) },
  operator: { flexGrow: 1, flexBasis: MIN_OPERATOR_WIDTH },
  time: { alignItems: "flex-end", paddingEnd: spacing.xs },
  clock: { fontVariant: ["tabular-nums"], marginBottom: -spacing.xs }
});
