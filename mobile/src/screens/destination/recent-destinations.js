import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes, spacing, withAlpha } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";

export function RecentDestinations({ destinations, selectedKey, onSelect }) {
  const { t } = useTranslation("ride");
  const { formatName, formatPrice } = useFormat();

  function renderShortcut({ key, stop, quote }) {
    const values = { stop: formatName(stop.name), price: formatPrice(quote.fareAgorot) };
    return (
      <Touchable
        key={key}
        aria-label={t("destination.recent", values)}
        onPress={() => onSelect(key)}
        style={[styles.shortcut, key === selectedKey && styles.selected]}
      >
        <History size={sizes.iconSmall} color={colors.accent} />
        <AppText variant="label">{values.stop}</AppText>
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
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selected: { backgroundColor: withAlpha(colors.accent, 0.18) }
});
