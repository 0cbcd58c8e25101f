import { VALIDATOR_CODE_LENGTH } from "@kavli/rules/sticker";
import QrCode from "lucide-react-native/icons/qr-code";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, spacing } from "@/design/tokens";

const QR_ICON_SIZE = 80;
// A shorter screen needs all the space above the keyboard for the form.
const MIN_WINDOW_HEIGHT = 800;

/** A sticker with the position of its printed digits highlighted. */
export function StickerIllustration() {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.sticker}>
        <QrCode size={QR_ICON_SIZE} color={colors.onBright} strokeWidth={1.5} />
        <View style={styles.digits}>
          {Array.from({ length: VALIDATOR_CODE_LENGTH }, (_, index) => (
            <View key={index} style={styles.digit} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.sm },
  sticker: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text
  },
  digits: {
    flexDirection: "row",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent
  },
  digit: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.onBright
  }
});
