import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { modeColors, radii, sizes, spacing, withAlpha } from "@/design/tokens";
import { LineOverlay } from "@/screens/destination/line-segment";
import { formatBandName } from "@/screens/ticket/fare-reason";

const MIN_NAME_WIDTH = 140;

/** Marks a fare step: the stops below it are in the band of `quote`. */
export const BandRow = memo(function BandRow({ quote, t, format }) {
  const color = modeColors[quote.mode];
  return (
    <View style={styles.row}>
      <LineOverlay color={color} style={styles.line} />
      <View style={styles.band}>
        <AppText role="heading" variant="label" style={[styles.bandName, { color }]}>
          {formatBandName(quote, t, format)}
        </AppText>
        <View style={[styles.bandRule, { backgroundColor: withAlpha(color, 0.36) }]} />
      </View>
    </View>
  );
});

export const StopRow = memo(function StopRow(props) {
  const { destination, isSelected, isCurrent, isLast, onSelect, t, format } = props;
  const { key, stop, trip, quote } = destination;
  const color = modeColors[trip.mode];
  const name = format.formatName(stop.name);
  const price = format.formatPrice(quote.fareAgorot);
  const details = [
    isCurrent && t("ride:destination.current"),
    stop.visit > 1 && t("ride:destination.laterVisit"),
    format.formatDistance(trip.distanceKm),
    stop.town && stop.town.he !== stop.name.he && format.formatName(stop.town)
  ].filter(Boolean);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, price, ...details].join(", ")}
      onPress={() => onSelect(key)}
      style={[styles.row, isSelected && { backgroundColor: withAlpha(color, 0.16) }]}
    >
      <LineOverlay
        color={color}
        marker={isSelected ? "checked" : "hollow"}
        isLast={isLast}
        style={styles.line}
      />
      <View style={styles.stop}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color={isCurrent ? "accent" : "textMuted"}>
            {details.join(" · ")}
          </AppText>
        </View>
        <AppText variant="bodyStrong" color={isSelected ? "text" : "textSoft"}>
          {price}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    marginHorizontal: spacing.lg,
    paddingStart: spacing.lg + sizes.iconLarge + spacing.md,
    paddingEnd: spacing.lg,
    borderRadius: radii.lg
  },
  line: { marginStart: spacing.lg },
  // With large text the fare wraps below the name.
  stop: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm
  },
  texts: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  band: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs
  },
  bandName: { flexShrink: 1 },
  bandRule: { flex: 1, height: sizes.hairline }
});
