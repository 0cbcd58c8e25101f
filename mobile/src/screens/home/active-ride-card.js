import { getValidUntil } from "@kavli/rules/ride-lifecycle";
import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Divider } from "@/components/divider";
import { Touchable } from "@/components/touchable";
import { colors, radii, shadows, sizes, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { PassHeader } from "@/screens/ticket/pass-header";
import { RideRoute } from "@/screens/ticket/ride-route";

export function ActiveRideCard({ ride }) {
  const { t } = useTranslation("home");
  const { formatTime } = useFormat();
  const time = formatTime(getValidUntil(ride));
  return (
    <Touchable onPress={() => router.navigate(`/ticket/${ride.id}`)} style={styles.card}>
      <PassHeader ride={ride} />
      <View style={styles.body}>
        <RideRoute ride={ride} />
        <Divider />
        <View style={styles.footer}>
          <AppText variant="label" color="textSoft">
            {t("activeRide.validUntil", { time })}
          </AppText>
          <View style={styles.link}>
            <QrCode size={sizes.icon} color={colors.accent} />
            <AppText variant="bodyStrong" color="accent">
              {t("common:actions.showTicket")}
            </AppText>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceSolid,
    boxShadow: shadows.card
  },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm
  },
  link: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
});
