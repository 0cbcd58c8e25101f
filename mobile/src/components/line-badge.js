import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { MODE_ICONS } from "@/components/mode-icons";
import { colors, fonts, modeColors, radii, sizes, spacing } from "@/design/tokens";

const ICON_SIZES = { small: sizes.iconSmall, medium: sizes.icon, large: sizes.iconLarge };
const TEXT_VARIANTS = { small: "label", medium: "bodyStrong", large: "heading" };

/**
 * The mode's icon and the line `number`, if it has one, on the mode's colour. The number follows
 * the direction of the rider's language, so that its digits come before a Hebrew letter suffix.
 */
export function LineBadge({ mode, number, size = "medium", isMuted = false, style }) {
  const { t } = useTranslation();
  const Icon = MODE_ICONS[mode];
  const modeName = t(`modes.${mode}`);
  const backgroundColor = isMuted ? colors.neutral : modeColors[mode];
  return (
    <View
      accessible
      role="img"
      aria-label={number ? `${modeName} ${number}` : modeName}
      style={[styles.badge, styles[size], { backgroundColor }, style]}
    >
      <Icon size={ICON_SIZES[size]} color={colors.onBright} />
      {Boolean(number) && (
        <AppText variant={TEXT_VARIANTS[size]} color="onBright" style={styles.number}>
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
  small: { minHeight: 26, paddingHorizontal: spacing.sm, borderRadius: radii.sm },
  medium: { minHeight: 36, paddingHorizontal: spacing.sm, borderRadius: radii.md },
  large: { minHeight: 48, gap: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.md },
  number: { fontFamily: fonts.bold }
});
