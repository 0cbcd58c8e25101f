import { getValidUntil } from "@kavli/rules/ride-lifecycle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { fonts, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";

function Fact({ label, value }) {
  return (
    <View accessible>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function TicketFacts({ ride }) {
  const { t } = useTranslation("ride");
  const { formatTime, formatPrice } = useFormat();
  return (
    <View style={styles.facts}>
      <Fact label={t("ticket.started")} value={formatTime(ride.startedAt)} />
      {ride.state === "active" ? (
        <Fact label={t("ticket.validUntil")} value={formatTime(getValidUntil(ride))} />
      ) : (
        <Fact label={t("ticket.ended")} value={formatTime(ride.endedAt)} />
      )}
      <Fact label={t("fare.label")} value={formatPrice(ride.fareAgorot)} />
      <Fact label={t("ticket.profile")} value={t(`common:profiles.${ride.profile}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm
  },
  value: { fontFamily: fonts.bold }
});
