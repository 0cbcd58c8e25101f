import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes, spacing, withAlpha } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";

// A long stop name is truncated, so that its shortcut still shows the fare.
const MAX_WIDTH_FRACTION = 0.76;

export function RecentDestinations({ destinations, selectedKey, onSelect }) {
  const { t } = useTranslation("ride");
  const { formatName, formatPrice } = useFormat();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_FRACTION;

  function renderShortcut({ key, stop, quote }) {
    const values = { stop: formatName(stop.name), price: formatPrice(quote.fareAgorot) };
    return (
      <Touchable
        key={key}
        aria-label={t("destination.recent", values)}
        onPress={() => onSelect(key)}
        style={[styles.shortcut, { maxWidth }, key === selectedKey && styles.selected]}
      >
        <History size={sizes.iconSmall} color={colors.accent} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {values.stop}
        </AppText>
        <AppText variant="caption" color="textSoft">
          {values.price}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.shortcuts}
    >
      {destinations.map(renderShortcut)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginEnd: -spacing.lg },
  shortcuts: { gap: spacing.sm, paddingEnd: spacing.lg },
  shortcut: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  name: { flexShrink: 1 },
  selected: { backgroundColor: withAlpha(colors.accent, 0.18) }
});
