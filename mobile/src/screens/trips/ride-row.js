import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { LineBadge } from "@/components/line-badge";
import { Touchable } from "@/components/touchable";
import { radii, spacing } from "@/design/tokens";
import { RideStatusPills } from "@/screens/trips/ride-status-pills";

/** The line, time, fare and stops of `ride`. `format` is the result of `useFormat`. */
export function RideSummary({ ride, format }) {
  const { t } = useTranslation("trips");
  const isBilled = ride.state !== "cancelled" && ride.syncState !== "refused";
  return (
    <>
      <View style={styles.heading}>
        <LineBadge mode={ride.mode} number={ride.lineNumber} size="small" isMuted={!isBilled} />
        <AppText variant="caption" color="textMuted" style={styles.time}>
          {format.formatWeekdayDate(ride.startedAt)} · {format.formatTime(ride.startedAt)}
        </AppText>
        <AppText variant="bodyStrong" color={isBilled ? "text" : "textMuted"}>
          {format.formatPrice(isBilled ? ride.fareAgorot : 0)}
        </AppText>
      </View>
      <View>
        <AppText variant="bodyStrong">{format.formatName(ride.toStopName)}</AppText>
        <AppText variant="caption" color="textMuted">
          {t("ride.fromStop", { stop: format.formatName(ride.fromStopName) })}
        </AppText>
      </View>
    </>
  );
}

export function RideRow({ ride, format, now }) {
  return (
    <Touchable onPress={() => router.push(`/rides/${ride.id}`)} style={styles.row}>
      <RideSummary ride={ride} format={format} />
      <RideStatusPills ride={ride} now={now} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  time: { flex: 1 }
});
