import { parseValidatorCode } from "@kavli/rules/sticker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { TextField } from "@/components/text-field";
import { colors, spacing, typography } from "@/design/tokens";
import { StickerIllustration } from "@/screens/scan/sticker-illustration";

const MAX_DIGIT_FONT_SCALE = 1.3;

/** The typed alternative to the camera. It calls `onCode` as soon as the text is a whole code. */
export function CodeEntry({ onCode, onClose }) {
  const { t } = useTranslation("ride");
  const [text, setText] = useState("");
  const [hasError, setHasError] = useState(false);

  function handleChange(nextText) {
    setText(nextText);
    setHasError(false);
    const code = parseValidatorCode(nextText);
    if (code) onCode(code);
  }

  function handleSubmit() {
    const code = parseValidatorCode(text);
    if (code) onCode(code);
    else setHasError(true);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <StickerIllustration />
      <Card style={styles.card}>
        <TextField
          label={t("scan.codeLabel")}
          hint={t("scan.codeHint")}
          error={hasError && t("scan.codeError")}
          value={text}
          onChangeText={handleChange}
          onSubmitEditing={handleSubmit}
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          isLeftToRight
          maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
          style={styles.input}
        />
        <Button label={t("common:actions.continue")} onPress={handleSubmit} />
        <Button label={t("scan.useCamera")} variant="ghost" isCompact onPress={onClose} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "flex-end", paddingHorizontal: spacing.lg },
  card: { paddingBottom: spacing.sm, backgroundColor: colors.surfaceSolid },
  input: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center"
  }
});
