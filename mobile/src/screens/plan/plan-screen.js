import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleDot from "lucide-react-native/icons/circle-dot";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { EndpointField } from "@/screens/plan/endpoint-field";
import { JourneyResults } from "@/screens/plan/journey-results";
import { TimeFields } from "@/screens/plan/time-fields";
import { useEndpoints } from "@/screens/plan/use-endpoints";

const POSITION_STATUSES_WITH_HINT = ["locating", "denied", "unavailable"];

export function PlanScreen() {
  const { t } = useTranslation("plan");
  const { origin, destination, positionStatus, selectCurrentPosition, swapEndpoints } =
    useEndpoints();
  const [time, setTime] = useState({ mode: "now", timestamp: null });
  const hasEndpoints = origin.endpoint !== null && destination.endpoint !== null;
  const areEndpointsEqual = hasEndpoints && origin.endpoint.id === destination.endpoint.id;
  const isTyping = Boolean(origin.input.text || destination.input.text);
  const hasPositionHint = !origin.endpoint && POSITION_STATUSES_WITH_HINT.includes(positionStatus);

  return (
    <Screen isTab title={t("title")} contentStyle={styles.content}>
      <EndpointField
        field={origin}
        label={t("origin")}
        icon={CircleDot}
        hint={hasPositionHint && t(`position.${positionStatus}`)}
        action={{ icon: LocateFixed, label: t("position.use"), onPress: selectCurrentPosition }}
      />
      <EndpointField
        field={destination}
        label={t("destination")}
        icon={MapPin}
        error={areEndpointsEqual && t("sameEndpoints")}
        action={{ icon: ArrowUpDown, label: t("swap"), onPress: swapEndpoints }}
      />
      <TimeFields value={time} onChange={setTime} />
      {hasEndpoints && !areEndpointsEqual && (
        <JourneyResults from={origin.endpoint} to={destination.endpoint} time={time} />
      )}
      {!hasEndpoints && !isTyping && (
        <EmptyState icon={Route} title={t("start.title")} message={t("start.message")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md }
});
