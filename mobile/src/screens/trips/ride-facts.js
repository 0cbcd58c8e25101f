import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { LabelValueRow } from "@/components/label-value-row";
import { LineBadge } from "@/components/line-badge";
import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { FareReason } from "@/screens/ticket/fare-reason";
import { RideRoute } from "@/screens/ticket/ride-route";
import { RideStatusPills } from "@/screens/trips/ride-status-pills";

/** The line, stops and times of `ride`, and its fare with the reason for it. */
export function RideFacts({ ride, now }) {
  const { t } = useTranslation("trips");
  const { formatDistance, formatName, formatPrice, formatTime } = useFormat();
  return (
    <Card>
      <View style={styles.line}>
        <LineBadge mode={ride.mode} number={ride.lineNumber} />
        <AppText color="textSoft" style={styles.operator}>
          {formatName(ride.operatorName)}
        </AppText>
      </View>
      <RideStatusPills ride={ride} now={now} />
      <RideRoute ride={ride} />
      <Divider />
      <LabelValueRow label={t("ride.started")} value={formatTime(ride.startedAt)} />
      {ride.endedAt !== null && (
        <LabelValueRow label={t("ride.ended")} value={formatTime(ride.endedAt)} />
      )}
      <LabelValueRow label={t("ride.distance")} value={formatDistance(ride.distanceKm)} />
      {ride.syncState !== "refused" && (
        <>
          <Divider />
          <LabelValueRow label={t("ride.fare")} value={formatPrice(ride.fareAgorot)} isEmphasized />
          <FareReason ride={ride} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  operator: { flex: 1 }
});
