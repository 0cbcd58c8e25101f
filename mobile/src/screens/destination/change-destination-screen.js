import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";
import { useLocalSearchParams } from "expo-router";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { Screen } from "@/components/screen";
import { useBoarding } from "@/hooks/use-boarding";
import { useFormat } from "@/hooks/use-format";
import { goBack } from "@/navigation/go-back";
import { useActiveRide, useAreRidesLoaded, useRideEngine } from "@/rides/ride-hooks";
import { DestinationPicker } from "@/screens/destination/destination-picker";
import { getDestinationKey } from "@/screens/destination/stop-list-items";
import { UnresolvedCode } from "@/screens/destination/unresolved-code";

function ActiveRideDestinations({ ride }) {
  const engine = useRideEngine();
  const { boarding, status, retry } = useBoarding(ride.boardingCode);

  async function changeDestination(trip) {
    const isChanged = getDestinationKey(trip) !== getDestinationKey(ride);
    if (isChanged) await engine.changeDestination(ride.id, trip);
    goBack();
  }

  if (!boarding) return <UnresolvedCode status={status} hasTicket onRetry={retry} />;
  return <DestinationPicker boarding={boarding} activeRide={ride} onConfirm={changeDestination} />;
}

function EndedRide() {
  const { getName } = useFormat();
  if (!useAreRidesLoaded()) return <LoadingState />;
  return (
    <EmptyState icon={TicketX} tone="neutral" title={getName(RIDE_REFUSAL_MESSAGES.ride_ended)} />
  );
}

export function ChangeDestinationScreen() {
  const { t } = useTranslation("ride");
  const { id: rideId } = useLocalSearchParams();
  const activeRide = useActiveRide();
  return (
    <Screen title={t("destination.changeTitle")} isScrollable={false}>
      {activeRide?.id === rideId ? <ActiveRideDestinations ride={activeRide} /> : <EndedRide />}
    </Screen>
  );
}
