import { normalizeDigits } from "@kavli/rules/digits";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { OtpInput } from "react-native-otp-entry";

import { colors, radii, sizes, spacing, typography } from "@/design/tokens";

// Digits read left to right in every language.
const LEFT_TO_RIGHT = { direction: "ltr" };

/** One box for each of `length` digits. `onChange` receives Latin digits only. */
export function CodeInput({
  label,
  length,
  value,
  onChange,
  hasError = false,
  isDisabled = false
}) {
  const inputRef = useRef(null);

  // OtpInput draws its boxes from its own copy of the text, and has no `value` prop.
  useEffect(() => inputRef.current.setValue(value), [value]);

  // The library's handler drops Arabic-Indic digits, and its maxLength truncates "123 456".
  const textInputProps = {
    "aria-label": label,
    caretHidden: true,
    // OtpInput ignores `setValue` while its own `disabled` prop is set.
    editable: !isDisabled,
    keyboardAppearance: "dark",
    maxLength: undefined,
    style: styles.input,
    value,
    onChangeText: (text) => onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, length))
  };
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={length}
      focusColor={colors.accent}
      textInputProps={textInputProps}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      theme={{
        containerStyle: [styles.row, LEFT_TO_RIGHT],
        pinCodeContainerStyle: [
          styles.box,
          hasError && styles.invalidBox,
          isDisabled && styles.disabledBox
        ],
        pinCodeTextStyle: styles.digit
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The library's Android input has an opacity of 0, which TalkBack skips.
  input: { opacity: 0.02, color: "transparent" },
  row: { gap: spacing.sm },
  box: {
    flex: 1,
    height: sizes.control + spacing.sm,
    borderRadius: radii.md,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceInset
  },
  invalidBox: { borderColor: colors.danger },
  disabledBox: { opacity: 0.5 },
  digit: { ...typography.title, color: colors.text }
});
