import { router } from "expo-router";
import ScanQrCode from "lucide-react-native/icons/scan-qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { IconCircle } from "@/components/icon-circle";
import { PrimaryGradient } from "@/components/primary-gradient";
import { Touchable } from "@/components/touchable";
import { colors, radii, shadows, sizes, spacing } from "@/design/tokens";
import { useNarrowWindow } from "@/design/use-narrow-window";

// The button is pinned, so at the largest text sizes it must leave room for the content above it.
const MAX_FONT_SCALE = 1.2;

export function ScanButton() {
  const { t } = useTranslation("home");
  const isNarrow = useNarrowWindow();
  return (
    <Touchable
      aria-label={t("scan.title")}
      onPress={() => router.navigate("/scan")}
      style={styles.button}
    >
      <PrimaryGradient style={[styles.content, isNarrow && styles.narrowContent]}>
        <IconCircle icon={ScanQrCode} color={colors.white} size={sizes.control} />
        <AppText
          variant="heading"
          color="white"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {t("scan.title")}
        </AppText>
      </PrimaryGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.xl, boxShadow: shadows.primary },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl
  },
  narrowContent: { paddingVertical: spacing.sm },
  label: { flexShrink: 1 }
});
