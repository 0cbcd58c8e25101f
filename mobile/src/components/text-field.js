import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { Field, FieldBox } from "@/components/field";
import { IconButton } from "@/components/icon-button";
import { colors, sizes, spacing, typography } from "@/design/tokens";
import { useDirection } from "@/hooks/use-direction";

/**
 * `action` is the { icon, label, onPress } of a button at the end of the field.
 * `isLeftToRight` keeps the character order of numbers and addresses in a right-to-left form.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  action,
  isLeftToRight = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const direction = useDirection();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint}>
      <FieldBox icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            styles[direction],
            isLeftToRight && styles.leftToRightContent,
            inputProps.multiline && styles.multiline,
            style
          ]}
          {...inputProps}
        />
        {action && <IconButton {...action} style={styles.action} />}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize
  },
  // Unlike Text, TextInput does not swap "left" and "right" in a right-to-left layout.
  ltr: { textAlign: "left", writingDirection: "ltr" },
  rtl: { textAlign: "right", writingDirection: "rtl" },
  leftToRightContent: { writingDirection: "ltr" },
  action: { marginEnd: -spacing.md, borderWidth: 0, backgroundColor: "transparent" },
  multiline: { minHeight: sizes.control * 2.5, textAlignVertical: "top" }
});
