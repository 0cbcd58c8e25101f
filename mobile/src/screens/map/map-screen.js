import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useSelectedJourney } from "@/hooks/use-plan";
import { JourneyMap } from "@/screens/map/journey-map";
import { LegRow } from "@/screens/map/leg-row";
import { JourneySummary } from "@/screens/plan/journey-summary";

export function MapScreen() {
  const { t } = useTranslation("plan");
  const selection = useSelectedJourney();
  const paddingBottom = useBottomClearance();
  if (!selection) return <Redirect href="/plan" />;

  const { journey, liveUntil } = selection;
  // The map stays outside the scroll view, so that panning it never scrolls the list.
  return (
    <Screen title={t("mapTitle")} isScrollable={false}>
      <JourneyMap legs={journey.legs} />
      <ScrollView
        tabIndex={0}
        indicatorStyle="white"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      >
        <JourneySummary journey={journey} />
        <Card isList>
          {journey.legs.map((leg, index) => (
            <LegRow key={index} leg={leg} liveUntil={liveUntil} />
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg }
});
