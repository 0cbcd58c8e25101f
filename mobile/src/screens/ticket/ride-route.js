import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { colors, modeColors, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { LineSegment } from "@/screens/destination/line-segment";

/** The boarding stop above the destination, joined by the line. */
export function RideRoute({ ride }) {
  const { t } = useTranslation("ride");
  const { formatName } = useFormat();
  const isActive = ride.state === "active";
  const color = isActive ? modeColors[ride.mode] : colors.neutral;
  const from = formatName(ride.fromStopName);
  const to = formatName(ride.toStopName);
  return (
    <View accessible role="group" aria-label={t("ticket.route", { from, to })}>
      <View style={styles.stop}>
        <LineSegment color={color} marker="hollow" isFirst />
        <AppText color="textSoft" style={styles.name}>
          {from}
        </AppText>
      </View>
      <View style={styles.stop}>
        <LineSegment color={color} marker="filled" isLast />
        <AppText variant="heading" color={isActive ? "text" : "textSoft"} style={styles.name}>
          {to}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: spacing.sm },
  name: { flex: 1, paddingVertical: spacing.xs }
});
