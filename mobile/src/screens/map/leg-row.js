import { isolateText } from "@kavli/rules/languages";
import { MINUTE_MS } from "@kavli/rules/time";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { LineBadge } from "@/components/line-badge";
import { ListRow } from "@/components/list-row";
import { MODE_ICONS } from "@/components/mode-icons";
import { modeColors, radii, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { LiveMarker } from "@/screens/plan/live-marker";

const getDurationMinutes = ({ departure, arrival }) =>
  Math.max(1, Math.round((Date.parse(arrival) - Date.parse(departure)) / MINUTE_MS));

function WalkRow({ leg }) {
  const { t } = useTranslation("plan");
  const { formatDistance, formatDuration } = useFormat();
  return (
    <ListRow
      accessible
      icon={MODE_ICONS.walk}
      iconColor={modeColors.walk}
      title={
        leg.toName
          ? t("leg.walkToStop", { stop: isolateText(leg.toName) })
          : t("leg.walkToDestination")
      }
      subtitle={`${formatDuration(getDurationMinutes(leg))} · ${formatDistance(leg.distanceKm)}`}
    />
  );
}

function StopTime({ time, name }) {
  const { formatTime } = useFormat();
  return (
    <View accessible style={styles.stopTime}>
      <AppText variant="bodyStrong">{formatTime(time)}</AppText>
      <AppText style={styles.fill}>{isolateText(name)}</AppText>
    </View>
  );
}

function RideRow({ leg, liveUntil }) {
  const { t } = useTranslation("plan");
  const { formatDuration, formatPrice } = useFormat();
  const modeName = t(`common:modes.${leg.mode}`);
  const details = [
    leg.fromStopCode && t("stopCode", { code: leg.fromStopCode }),
    t("common:stopCount", { count: leg.path.length - 1 }),
    formatDuration(getDurationMinutes(leg))
  ];
  return (
    <View style={styles.ride}>
      <ListRow
        leading={<LineBadge mode={leg.mode} number={leg.lineNumber} />}
        title={
          leg.headsign ? t("common:towards", { headsign: isolateText(leg.headsign) }) : modeName
        }
        subtitle={isolateText(leg.operatorName)}
        style={styles.rideHeader}
      />
      <View style={styles.stopTime}>
        <View style={[styles.line, { backgroundColor: modeColors[leg.mode] }]} />
        <View style={[styles.fill, styles.stops]}>
          {leg.realtime && <LiveMarker liveUntil={liveUntil} />}
          <StopTime time={leg.departure} name={leg.fromName} />
          <AppText variant="caption" color="textMuted">
            {details.filter(Boolean).join(" · ")}
          </AppText>
          <StopTime time={leg.arrival} name={leg.toName} />
        </View>
      </View>
      {leg.isPayable ? (
        <AppText variant="label" color="textSoft">
          {t(leg.transferCreditAgorot ? "leg.transferFare" : "leg.fare", {
            fare: formatPrice(leg.fareAgorot)
          })}
        </AppText>
      ) : (
        <AppText variant="label" color="warning">
          {t("unpayable", { mode: modeName })}
        </AppText>
      )}
    </View>
  );
}

export function LegRow({ leg, liveUntil }) {
  return leg.mode === "walk" ? <WalkRow leg={leg} /> : <RideRow leg={leg} liveUntil={liveUntil} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ride: { gap: spacing.md, padding: spacing.lg },
  rideHeader: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  line: { width: spacing.xs, borderRadius: radii.pill },
  stops: { gap: spacing.sm },
  stopTime: { flexDirection: "row", gap: spacing.md }
});
