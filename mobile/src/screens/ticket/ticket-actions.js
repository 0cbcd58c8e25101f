import { canCancelRide, getCancellationDeadline } from "@kavli/rules/ride-lifecycle";
import { SECOND_MS } from "@kavli/rules/time";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import TicketX from "lucide-react-native/icons/ticket-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { goBack } from "@/navigation/go-back";
import { useNow, useRideEngine } from "@/rides/ride-hooks";
import { useHasPassed } from "@/screens/ticket/use-has-passed";
import { useRideAction } from "@/screens/ticket/use-ride-action";
import { useSessionStore } from "@/state/session-store";

function CancelButton({ ride, onPress }) {
  const { t } = useTranslation("ride");
  const { formatCountdown } = useFormat();
  // Measured from the end of the current second, so that it never shows more time than is left.
  const remainingMs = getCancellationDeadline(ride) - (useNow(SECOND_MS) + SECOND_MS);
  return (
    <Button
      label={`${t("ticket.cancel")} · ${formatCountdown(remainingMs)}`}
      icon={Undo2}
      variant="secondary"
      isCompact
      onPress={onPress}
    />
  );
}

/** Asks before `action`, an engine call that takes the ticket away. */
function CloseRideSheet({ action, ...sheetProps }) {
  const { t } = useTranslation("ride");
  const { runAction, errorMessage } = useRideAction();
  return (
    <ConfirmSheet
      cancelLabel={t("ticket.keep")}
      onConfirm={() => runAction(action)}
      error={errorMessage}
      isDestructive
      {...sheetProps}
    />
  );
}

export function TicketActions({ ride }) {
  const { t } = useTranslation("ride");
  const { formatPrice } = useFormat();
  const engine = useRideEngine();
  const isSignedIn = useSessionStore((session) => session.status === "signedIn");
  const isActive = ride.state === "active";
  const cancellationDeadline = getCancellationDeadline(ride);
  const canCancel =
    !useHasPassed(cancellationDeadline) && canCancelRide(ride, cancellationDeadline);
  // Null until a sheet is first opened, and then { name, isOpen }.
  const [sheet, setSheet] = useState(null);
  const openSheet = (name) => setSheet({ name, isOpen: true });
  const sheetProps = {
    isVisible: isActive && sheet?.isOpen,
    onClose: () => setSheet({ ...sheet, isOpen: false })
  };

  return (
    <View style={styles.actions}>
      {isActive && canCancel && <CancelButton ride={ride} onPress={() => openSheet("cancel")} />}
      {isActive ? (
        <View style={styles.row}>
          {isSignedIn && (
            <Button
              label={t("destination.changeTitle")}
              variant="secondary"
              onPress={() => router.navigate(`/change-destination/${ride.id}`)}
              style={styles.button}
            />
          )}
          <Button
            label={t("ticket.end")}
            variant="secondary"
            onPress={() => openSheet("end")}
            style={styles.button}
          />
        </View>
      ) : (
        <Button label={t("common:actions.done")} onPress={goBack} />
      )}
      {sheet?.name === "end" && (
        <CloseRideSheet
          {...sheetProps}
          icon={Flag}
          title={t("ticket.endTitle")}
          message={t("ticket.endMessage", { price: formatPrice(ride.fareAgorot) })}
          confirmLabel={t("ticket.endConfirm")}
          action={() => engine.endRide(ride.id)}
        />
      )}
      {sheet?.name === "cancel" && (
        <CloseRideSheet
          {...sheetProps}
          icon={TicketX}
          title={t("ticket.cancelTitle")}
          message={t("ticket.cancelMessage")}
          confirmLabel={t("ticket.cancelConfirm")}
          action={() => engine.cancelRide(ride.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: "auto", gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 }
});
