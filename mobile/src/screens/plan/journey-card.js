import { isolateText } from "@kavli/rules/languages";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { DirectionalIcon } from "@/components/directional-icon";
import { LineBadge } from "@/components/line-badge";
import { MODE_ICONS } from "@/components/mode-icons";
import { modeColors, sizes, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { JourneySummary } from "@/screens/plan/journey-summary";
import { LiveMarker } from "@/screens/plan/live-marker";

function LegSymbol({ leg, isFirst }) {
  const { t } = useTranslation();
  return (
    <View style={styles.leg}>
      {!isFirst && <DirectionalIcon icon={ChevronRight} size={sizes.iconSmall} />}
      {leg.mode === "walk" ? (
        <View accessible role="img" aria-label={t("common:modes.walk")}>
          <MODE_ICONS.walk size={sizes.iconSmall} color={modeColors.walk} />
        </View>
      ) : (
        <LineBadge mode={leg.mode} number={leg.lineNumber} size="small" />
      )}
    </View>
  );
}

export function JourneyCard({ journey, liveUntil, onPress }) {
  const { t } = useTranslation("plan");
  const { formatTime } = useFormat();
  const firstRideLeg = journey.legs.find((leg) => leg.mode !== "walk");
  const unpayableModes = new Set(
    journey.legs.filter((leg) => !leg.isPayable).map((leg) => leg.mode)
  );

  return (
    <Card onPress={onPress} accessibilityHint={t("openMapHint")}>
      <JourneySummary journey={journey} />
      <View style={styles.legs}>
        {journey.legs.map((leg, index) => (
          <LegSymbol key={index} leg={leg} isFirst={index === 0} />
        ))}
      </View>
      {firstRideLeg && (
        <View style={styles.departure}>
          <AppText variant="caption" color="textSoft" style={styles.departureText}>
            {t("firstDeparture", {
              time: formatTime(firstRideLeg.departure),
              stop: isolateText(firstRideLeg.fromName)
            })}
          </AppText>
          {firstRideLeg.realtime && <LiveMarker liveUntil={liveUntil} />}
        </View>
      )}
      {[...unpayableModes].map((mode) => (
        <AppText key={mode} variant="caption" color="warning">
          {t("unpayable", { mode: t(`common:modes.${mode}`) })}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legs: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: spacing.sm,
    columnGap: spacing.xxs
  },
  leg: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  departure: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  departureText: { flex: 1 }
});
