import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { DirectionalIcon } from "@/components/directional-icon";
import { IconCircle } from "@/components/icon-circle";
import { Touchable } from "@/components/touchable";
import { colors, sizes, spacing } from "@/design/tokens";

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive = false,
  style,
  ...viewProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...viewProps}>
      {icon && <IconCircle icon={icon} color={isDestructive ? colors.danger : iconColor} />}
      {leading}
      <View style={styles.titles}>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="bodyStrong" color="textSoft" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <DirectionalIcon icon={ChevronRight} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  titles: { flex: 1 },
  value: { maxWidth: "45%" }
});
