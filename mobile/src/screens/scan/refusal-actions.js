import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { LineBadge } from "@/components/line-badge";
import { ListRow } from "@/components/list-row";
import { useFormat } from "@/hooks/use-format";
import { useActiveRide, useRideEngine, useSyncStatus } from "@/rides/ride-hooks";
import { openTicket } from "@/screens/ticket/open-ticket";
import { useRideAction } from "@/screens/ticket/use-ride-action";

export function AddCardAction() {
  const { t } = useTranslation();
  return (
    <Button label={t("common:actions.addCard")} onPress={() => router.navigate("/add-card")} />
  );
}

export function ScanAnotherAction({ onDismiss }) {
  const { t } = useTranslation();
  return <Button label={t("ride:refusal.scanAnother")} onPress={onDismiss} />;
}

export function ReconnectAction() {
  const { t } = useTranslation();
  const synchronization = useMutation({ mutationFn: useRideEngine().synchronize });
  const hasFailed = useSyncStatus() === "failed" && synchronization.isSuccess;
  return (
    <>
      <ErrorBanner error={hasFailed && t("common:errors.unreachable")} />
      <Button
        label={t("common:actions.retry")}
        isLoading={synchronization.isPending}
        onPress={() => synchronization.mutate()}
      />
    </>
  );
}

export function EndRideAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName, formatTime } = useFormat();
  const engine = useRideEngine();
  const { runAction, errorMessage } = useRideAction();
  const activeRide = useActiveRide();
  // The ended ride stays rendered while the sheet slides out.
  const [initialRide] = useState(activeRide);
  const ride = activeRide ?? initialRide;
  if (!ride) return null;
  return (
    <>
      <Card isList>
        <ListRow
          leading={<LineBadge mode={ride.mode} number={ride.lineNumber} />}
          title={formatName(ride.toStopName)}
          subtitle={`${t("ride:ticket.started")} ${formatTime(ride.startedAt)}`}
        />
      </Card>
      <ErrorBanner error={errorMessage} />
      <Button
        label={t("ride:refusal.endAndContinue")}
        disabled={!activeRide}
        onPress={() => runAction(() => engine.endRide(ride.id))}
      />
      <Button
        label={t("common:actions.showTicket")}
        variant="ghost"
        isCompact
        onPress={() => openTicket(navigation, ride.id)}
      />
    </>
  );
}
