import Nfc from "lucide-react-native/icons/nfc";
import { StyleSheet, View } from "react-native";

import { PrimaryGradient } from "@/components/primary-gradient";
import { colors, radii, shadows, sizes, spacing, withAlpha } from "@/design/tokens";

const NUMBER_GROUP_COUNT = 4;

export function CardIllustration() {
  return (
    <PrimaryGradient aria-hidden style={styles.card}>
      <View style={styles.row}>
        <View style={styles.chip} />
        <Nfc size={sizes.iconLarge} color={colors.white} />
      </View>
      <View style={styles.row}>
        {Array.from({ length: NUMBER_GROUP_COUNT }, (_, index) => (
          <View key={index} style={styles.numberGroup} />
        ))}
      </View>
    </PrimaryGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 216,
    height: 136,
    alignSelf: "center",
    justifyContent: "space-between",
    marginVertical: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.lg,
    boxShadow: shadows.primary,
    transform: [{ rotate: "-5deg" }]
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm
  },
  chip: { width: 38, height: 28, borderRadius: radii.sm, backgroundColor: colors.warning },
  numberGroup: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.white, 0.6)
  }
});
