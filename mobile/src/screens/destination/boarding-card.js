import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { LineBadge } from "@/components/line-badge";
import { modeColors, sizes, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { LineSegment } from "@/screens/destination/line-segment";

const MIN_OPERATOR_WIDTH = 150;
const MIN_STOP_NAME_WIDTH = 120;

/** The line and the boarding stop, from which the stop list hangs. `onChange` is optional. */
export const BoardingCard = memo(function BoardingCard({ boarding, isConnected, onChange }) {
  const { line, stopIndex } = boarding;
  const { t } = useTranslation("ride");
  const { formatName } = useFormat();
  return (
    <Card isList>
      <View style={styles.line}>
        <LineBadge mode={line.mode} number={line.number} size="large" />
        <View style={styles.operator}>
          <AppText variant="bodyStrong">{formatName(line.operatorName)}</AppText>
          <AppText variant="caption" color="textMuted">
            {line.headsign
              ? t("common:towards", { headsign: formatName(line.headsign) })
              : t(`common:modes.${line.mode}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.boarding}>
        <LineSegment color={modeColors[line.mode]} marker="filled" isFirst isLast={!isConnected} />
        <View style={styles.stop}>
          <View accessible style={styles.stopName}>
            <AppText variant="caption" color="textMuted">
              {t("destination.boardingAt")}
            </AppText>
            <AppText variant="bodyStrong">{formatName(line.stops[stopIndex].name)}</AppText>
          </View>
          {onChange && (
            <Button
              label={t("destination.change")}
              aria-label={t("destination.changeBoarding")}
              variant="secondary"
              isCompact
              onPress={onChange}
            />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md
  },
  // The card's border is subtracted, so that the line meets the one in the stop list.
  boarding: { flexDirection: "row", gap: spacing.md, paddingStart: spacing.lg - sizes.hairline },
  stop: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingEnd: spacing.md
  },
  operator: { flexGrow: 1, flexBasis: MIN_OPERATOR_WIDTH },
  stopName: { flexGrow: 1, flexBasis: MIN_STOP_NAME_WIDTH }
});
