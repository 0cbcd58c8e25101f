import { getTransferDeadline } from "@kavli/rules/fares";
import { isRideBillable } from "@kavli/rules/ride-history";
import Clock from "lucide-react-native/icons/clock";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { IconText } from "@/components/icon-text";
import { colors, radii, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { FareDetails } from "@/screens/ticket/fare-details";
import { InspectionCode } from "@/screens/ticket/inspection-code";
import { PassHeader } from "@/screens/ticket/pass-header";
import { Perforation } from "@/screens/ticket/perforation";
import { RideRoute } from "@/screens/ticket/ride-route";
import { TicketFacts } from "@/screens/ticket/ticket-facts";
import { useHasPassed } from "@/screens/ticket/use-has-passed";
import { useRecordedRides } from "@/screens/ticket/use-recorded-rides";

function TransferDeadline({ ride }) {
  const { t } = useTranslation("ride");
  const { formatTime } = useFormat();
  const deadline = getTransferDeadline(ride);
  if (useHasPassed(deadline)) return null;
  return <IconText icon={Clock} text={t("fare.transferUntil", { time: formatTime(deadline) })} />;
}

function TicketFareDetails({ ride }) {
  const rides = useRecordedRides();
  const isLatestRide = rides.findLast(isRideBillable)?.id === ride.id;
  return (
    <FareDetails ride={ride} rides={rides}>
      {isLatestRide && <TransferDeadline ride={ride} />}
    </FareDetails>
  );
}

export function BoardingPass({ ride, hasFareDetails }) {
  const { t } = useTranslation("ride");
  return (
    <View style={styles.pass}>
      <PassHeader ride={ride} />
      <View style={styles.route}>
        <RideRoute ride={ride} />
      </View>
      <Perforation />
      {ride.state === "active" ? (
        <InspectionCode ride={ride} />
      ) : (
        <EmptyState
          icon={TicketX}
          tone="neutral"
          title={ride.state === "cancelled" ? t("ticket.cancelledTitle") : t("ticket.endedTitle")}
          message={t("ticket.notValid")}
        />
      )}
      <View style={styles.details}>
        <TicketFacts ride={ride} />
        {hasFareDetails && ride.syncState !== "refused" && <TicketFareDetails ride={ride} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: { overflow: "hidden", borderRadius: radii.xl, backgroundColor: colors.surfaceSolid },
  route: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md }
});
