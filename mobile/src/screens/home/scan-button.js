import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import ScanQrCode from "lucide-react-native/icons/scan-qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { IconCircle } from "@/components/icon-circle";
import { Touchable } from "@/components/touchable";
import { colors, gradients, radii, shadows, sizes, spacing } from "@/design/tokens";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
// The button is pinned, so at the largest text sizes it must leave room for the content above it.
const MAX_FONT_SCALE = 1.2;

export function ScanButton() {
  const { t } = useTranslation("home");
  return (
    <Touchable
      aria-label={t("scan.title")}
      onPress={() => router.navigate("/scan")}
      style={styles.button}
    >
      <LinearGradient
        colors={gradients.primary}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.content}
      >
        <IconCircle icon={ScanQrCode} color={colors.white} size={sizes.control} />
        <AppText
          variant="heading"
          color="white"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {t("scan.title")}
        </AppText>
      </LinearGradient>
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
  label: { flexShrink: 1 }
});
