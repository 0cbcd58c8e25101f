import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { fonts, radii, sizes, spacing, toneColors, withAlpha } from "@/design/tokens";

export function StatusPill({ label, tone = "neutral", icon: Icon, style }) {
  const color = toneColors[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: withAlpha(color, 0.14) }]}>
        {Icon && <Icon size={sizes.iconSmall} color={color} />}
        <AppText variant="caption" style={[styles.label, { color }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill as wide as its label inside a column.
  container: { flexDirection: "row", flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg
  },
  label: { flexShrink: 1, fontFamily: fonts.medium }
});
