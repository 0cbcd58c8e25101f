import { getIsraelDate, MINUTE_MS } from "@kavli/rules/time";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { StatusPill } from "@/components/status-pill";
import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { useNow, useUtcOffsets } from "@/rides/ride-hooks";

/** The times, duration, transfers and fare of `journey`. */
export function JourneySummary({ journey }) {
  const { t } = useTranslation("plan");
  const { formatDuration, formatPrice, formatTime, formatWeekdayDate } = useFormat();
  const now = useNow(MINUTE_MS);
  const utcOffsets = useUtcOffsets();
  const departureAt = Date.parse(journey.departure);
  const isToday = getIsraelDate(departureAt, utcOffsets) === getIsraelDate(now, utcOffsets);
  const rideLegs = journey.legs.filter((leg) => leg.mode !== "walk");

  function describeTransfers() {
    if (rideLegs.length === 0) return t("common:modes.walk");
    return journey.transfers === 0 ? t("direct") : t("transferCount", { count: journey.transfers });
  }

  return (
    <View style={styles.summary}>
      {!isToday && <StatusPill tone="warning" label={formatWeekdayDate(departureAt)} />}
      {departureAt < now && rideLegs.length > 0 && <StatusPill label={t("departurePassed")} />}
      <View style={styles.row}>
        <AppText variant="heading">
          {formatTime(journey.departure)} – {formatTime(journey.arrival)}
        </AppText>
        {rideLegs.some((leg) => leg.isPayable) && (
          <AppText variant="bodyStrong">{formatPrice(journey.fareAgorot)}</AppText>
        )}
      </View>
      <AppText variant="label" color="textSoft">
        {formatDuration(journey.durationMin)} · {describeTransfers()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md
  }
});
