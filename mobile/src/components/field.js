import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { colors, radii, sizes, spacing } from "@/design/tokens";
import { useAnnouncement } from "@/hooks/use-announcement";

/** The label above a form control, and its error or hint below. */
export function Field({ label, isLabelHidden = false, error, hint, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {Boolean(label) && !isLabelHidden && (
        <AppText variant="label" color="textSoft" style={styles.text}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="danger" style={styles.text}>
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The outlined box around a text input or picker. */
export function FieldBox({ icon: Icon, isFocused = false, hasError = false, style, children }) {
  return (
    <View
      style={[styles.box, style, isFocused && styles.focusedBox, hasError && styles.invalidBox]}
    >
      {Icon && <Icon size={sizes.icon} color={isFocused ? colors.accent : colors.textMuted} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceInset
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger }
});
