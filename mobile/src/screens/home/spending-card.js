import { summarizeSpending } from "@kavli/rules/spending";
import { HOUR_MS } from "@kavli/rules/time";
import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { useNow, usePricing, useWaivers } from "@/rides/ride-hooks";
import { IconText } from "@/components/icon-text";

function Total({ label, price, detail }) {
  return (
    <View style={styles.total}>
      <AppText variant="label" color="textSoft">
        {label}
      </AppText>
      <AppText variant="title">{price}</AppText>
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    </View>
  );
}

/** Today's and this period's totals, calculated on the phone so that unsynced rides count. */
export function SpendingCard({ rides }) {
  const { t } = useTranslation("home");
  const { formatPrice, formatDate } = useFormat();
  const pricing = usePricing();
  const waivers = useWaivers();
  const now = useNow(HOUR_MS);
  const spending = useMemo(
    () => summarizeSpending(rides, now, pricing, waivers),
    [rides, now, pricing, waivers]
  );
  const count = spending.todayRideCount;
  return (
    <Card onPress={() => router.navigate("/trips")}>
      <View style={styles.totals}>
        <Total
          label={t("spending.today")}
          price={formatPrice(spending.todayAgorot)}
          detail={count > 0 ? t("common:rideCount", { count }) : t("spending.noRides")}
        />
        <Total
          label={t("spending.period")}
          price={formatPrice(spending.periodAgorot)}
          detail={t("spending.closes", { date: formatDate(spending.closesOn) })}
        />
      </View>
      {spending.savingAgorot > 0 && (
        <IconText
          icon={Wallet}
          color="success"
          text={t("spending.saving", { price: formatPrice(spending.savingAgorot) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  total: { flexGrow: 1, minWidth: "44%" }
});
