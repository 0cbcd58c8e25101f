import { useLocalSearchParams } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";
import { useAreRidesLoaded, useRides, useSyncStatus } from "@/rides/ride-hooks";
import { BoardingPass } from "@/screens/ticket/boarding-pass";
import { TicketActions } from "@/screens/ticket/ticket-actions";
import { TicketHeader } from "@/screens/ticket/ticket-header";

function MissingTicket() {
  const { t } = useTranslation("ride");
  const areRidesLoaded = useAreRidesLoaded();
  const isAwaitingServer = useSyncStatus() === "unknown";
  if (!areRidesLoaded || isAwaitingServer) return <LoadingState />;
  return (
    <EmptyState
      icon={Ticket}
      title={t("ticket.missingTitle")}
      message={t("ticket.missingMessage")}
    />
  );
}

export function TicketScreen() {
  const { t } = useTranslation("ride");
  const { id: rideId } = useLocalSearchParams();
  const ride = useRides().find(({ id }) => id === rideId);
  // What an inspector needs is drawn first. The rest follows while the screen slides in.
  const hasDetails = useIsFirstFrameDrawn();
  if (!ride) {
    return (
      <Screen title={t("ticket.title")}>
        <MissingTicket />
      </Screen>
    );
  }
  return (
    <Screen hasBack={false} contentStyle={styles.content}>
      <TicketHeader syncState={ride.syncState} />
      <BoardingPass ride={ride} hasFareDetails={hasDetails} />
      {hasDetails && <TicketActions ride={ride} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
});
