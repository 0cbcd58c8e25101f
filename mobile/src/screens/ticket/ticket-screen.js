import { useLocalSearchParams } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { Screen } from "@/components/screen";
import { StatusPill } from "@/components/status-pill";
import { spacing } from "@/design/tokens";
import { useAreRidesLoaded, useRides, useSyncStatus } from "@/rides/ride-hooks";
import { BoardingPass } from "@/screens/ticket/boarding-pass";
import { TicketActions } from "@/screens/ticket/ticket-actions";

const SYNC_PILL_PROPS = {
  pending: { tone: "info", icon: Smartphone },
  synced: { tone: "success", icon: CloudCheck },
  refused: { tone: "warning", icon: CloudAlert }
};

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
  const syncPill = ride && (
    <StatusPill
      label={t(`ticket.syncStates.${ride.syncState}`)}
      style={styles.syncPill}
      {...SYNC_PILL_PROPS[ride.syncState]}
    />
  );
  return (
    <Screen title={t("ticket.title")} headerAction={syncPill} contentStyle={styles.content}>
      {ride ? (
        <>
          <BoardingPass ride={ride} />
          <TicketActions ride={ride} />
        </>
      ) : (
        <MissingTicket />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  syncPill: { maxWidth: "50%" }
});
