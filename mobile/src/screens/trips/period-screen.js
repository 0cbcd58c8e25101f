import { getPeriodAt } from "@kavli/rules/periods";
import { MINUTE_MS } from "@kavli/rules/time";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/banner";
import { Divider } from "@/components/divider";
import { QueryState } from "@/components/query-state";
import { RefreshableList } from "@/components/refreshable-list";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useFormat } from "@/hooks/use-format";
import { usePeriodDetail } from "@/hooks/use-trips";
import { useNow, useRides, useUtcOffsets } from "@/rides/ride-hooks";
import { getChargeStatus } from "@/screens/trips/charge-status";
import { PeriodBill } from "@/screens/trips/period-bill";
import { PeriodCharges } from "@/screens/trips/period-charges";
import { RideRow } from "@/screens/trips/ride-row";

const RideSeparator = () => <Divider style={styles.divider} />;

function useHasPendingRides(period) {
  const utcOffsets = useUtcOffsets();
  return useRides().some(
    ({ syncState, startedAt }) =>
      syncState === "pending" && getPeriodAt(startedAt, utcOffsets).start === period.start
  );
}

function PeriodHeader({ detail: { period, rides, charges, bestPass, balanceAgorot } }) {
  const { t } = useTranslation("trips");
  const hasPendingRides = useHasPendingRides(period);
  const hasFailedPayment =
    period.state === "failed" || charges.some((charge) => getChargeStatus(charge) === "failed");
  return (
    <View style={styles.header}>
      {hasFailedPayment && balanceAgorot > 0 && (
        <Banner
          tone="danger"
          message={t("period.paymentFailed")}
          actionLabel={t("common:actions.addCard")}
          onAction={() => router.push("/add-card")}
        />
      )}
      {hasPendingRides && <Banner tone="warning" message={t("period.pendingRides")} />}
      <PeriodBill period={period} bestPass={bestPass} />
      <PeriodCharges period={period} charges={charges} balanceAgorot={balanceAgorot} />
      <Section title={t("common:rideCount", { count: rides.length })} />
    </View>
  );
}

export function PeriodScreen() {
  const { t } = useTranslation("trips");
  const { id } = useLocalSearchParams();
  const query = usePeriodDetail(id);
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const paddingBottom = useBottomClearance();
  const period = query.data?.period;
  return (
    <Screen
      title={t("period.title")}
      subtitle={period && format.formatDateRange(period.start, period.end)}
      isScrollable={false}
    >
      <QueryState query={query}>
        {(detail) => (
          <RefreshableList
            data={detail.rides}
            renderItem={({ item }) => <RideRow ride={item} format={format} now={now} />}
            keyExtractor={(ride) => ride.id}
            ItemSeparatorComponent={RideSeparator}
            ListHeaderComponent={<PeriodHeader detail={detail} />}
            onRefresh={query.refetch}
            contentContainerStyle={{ paddingBottom }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  divider: { marginHorizontal: spacing.lg }
});
