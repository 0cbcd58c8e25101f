import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { PrimaryGradient } from "@/components/primary-gradient";
import { Touchable } from "@/components/touchable";
import { colors, radii, shadows, sizes, spacing, withAlpha } from "@/design/tokens";

const LABEL_COLORS = { primary: "white", secondary: "text", ghost: "accent", danger: "danger" };

/** `variant` is "primary" (the screen's one gradient button), "secondary", "ghost" or "danger". */
export function Button({
  label,
  variant = "primary",
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      {variant === "primary" && (
        <PrimaryGradient style={[StyleSheet.absoluteFill, styles.button]} />
      )}
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {Icon && !isLoading && <Icon size={sizes.icon} color={colors[labelColor]} />}
        <AppText
          variant={isCompact ? "label" : "bodyStrong"}
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", borderRadius: radii.lg },
  primary: { boxShadow: shadows.primary },
  secondary: {
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surfacePressed
  },
  danger: { backgroundColor: withAlpha(colors.danger, 0.14) },
  disabled: { opacity: 0.5 },
  content: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  compactContent: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 }
});
