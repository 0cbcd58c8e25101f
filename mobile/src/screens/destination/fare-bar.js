import { getValidUntil } from "@kavli/rules/ride-lifecycle";
import { MINUTE_MS } from "@kavli/rules/time";
import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { colors, durations, radii, shadows, spacing } from "@/design/tokens";
import { useNarrowWindow } from "@/design/use-narrow-window";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useFormat } from "@/hooks/use-format";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { FareDetails } from "@/screens/ticket/fare-details";
import { useHasPassed } from "@/screens/ticket/use-has-passed";

const MIN_NAME_WIDTH = 150;
const ENTRANCE_OFFSET = 120;
const EXPIRY_MARGIN_MS = MINUTE_MS;

function useEntranceOffset() {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(ENTRANCE_OFFSET));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: isMotionReduced ? 0 : durations.short,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, offset]);
  return offset;
}

function getFareLabel({ quote, currentFareAgorot }, t, { formatPrice }) {
  if (currentFareAgorot === undefined) return t("ride:fare.label");
  if (currentFareAgorot === quote.fareAgorot) return t("ride:fare.sameLabel");
  return t("ride:fare.newLabel", { price: formatPrice(currentFareAgorot) });
}

/** A ticket's validity follows its destination, so a change to a stop long passed closes it. */
function ExpiryWarning({ quote }) {
  const { t } = useTranslation("ride");
  const hasExpired = useHasPassed(getValidUntil(quote) - EXPIRY_MARGIN_MS);
  return hasExpired ? <Banner tone="warning" message={t("destination.closesTicket")} /> : null;
}

const FareSummary = memo(function FareSummary({ quote, rides, currentFareAgorot }) {
  const { t } = useTranslation("ride");
  const format = useFormat();
  const isNarrow = useNarrowWindow();
  return (
    <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.details}>
      <View style={styles.summary}>
        <View accessible style={styles.destination}>
          <AppText variant="caption" color="textMuted">
            {t("destination.to")}
          </AppText>
          <AppText variant={isNarrow ? "bodyStrong" : "heading"}>
            {format.formatName(quote.toStopName)}
          </AppText>
        </View>
        <View accessible style={styles.fare}>
          <AppText variant="caption" color="textMuted">
            {getFareLabel({ quote, currentFareAgorot }, t, format)}
          </AppText>
          <AppText variant="title">{format.formatPrice(quote.fareAgorot)}</AppText>
        </View>
      </View>
      <FareDetails ride={quote} rides={rides} />
    </ScrollView>
  );
});

/** The fare of `quote` with its reason, above Confirm. `currentFareAgorot` is the fare it replaces. */
export const FareBar = memo(function FareBar(props) {
  const { quote, rides, currentFareAgorot, errorMessage, onConfirm } = props;
  const { t } = useTranslation("ride");
  const paddingBottom = useBottomClearance();
  const translateY = useEntranceOffset();
  return (
    <Animated.View style={[styles.bar, { paddingBottom, transform: [{ translateY }] }]}>
      <FareSummary quote={quote} rides={rides} currentFareAgorot={currentFareAgorot} />
      {currentFareAgorot !== undefined && <ExpiryWarning quote={quote} />}
      <ErrorBanner error={errorMessage} />
      <Button label={t("destination.confirm")} onPress={onConfirm} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  bar: {
    maxHeight: "72%",
    gap: spacing.md,
    padding: spacing.lg,
    borderTopStartRadius: radii.xl,
    borderTopEndRadius: radii.xl,
    backgroundColor: colors.surfaceSolid,
    boxShadow: shadows.floating
  },
  details: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  summary: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  destination: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  fare: { flexShrink: 1 }
});
