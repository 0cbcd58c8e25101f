import { MINUTE_MS } from "@kavli/rules/time";
import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Divider } from "@/components/divider";
import { EmptyState } from "@/components/empty-state";
import { QueryState } from "@/components/query-state";
import { RefreshableList } from "@/components/refreshable-list";
import { Screen } from "@/components/screen";
import { StaleBanner } from "@/components/stale-banner";
import { spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useFormat } from "@/hooks/use-format";
import { listLoadedPeriods, useTrips } from "@/hooks/use-trips";
import { useNow, usePricing, useRideEngine, useRides } from "@/rides/ride-hooks";
import { mergeLocalRides } from "@/screens/trips/merge-local-rides";
import { PeriodCard } from "@/screens/trips/period-card";
import { RideRow } from "@/screens/trips/ride-row";

const getItemType = ({ ride }) => (ride ? "ride" : "period");
const getItemKey = ({ ride, period }) => ride?.id ?? period.start;

/** Returns the list's items: each { period } followed by a { ride } for each of its rides. */
function useTripItems({ data, isError: isStale }, now) {
  const localRides = useRides();
  const pricing = usePricing();
  return useMemo(() => {
    const periods = mergeLocalRides({
      periods: listLoadedPeriods(data),
      isStale,
      localRides,
      pricing,
      now
    });
    return periods.flatMap((period) => [{ period }, ...period.rides.map((ride) => ({ ride }))]);
  }, [data, isStale, localRides, pricing, now]);
}

function ItemSeparator({ leadingItem, trailingItem }) {
  if (leadingItem.ride && trailingItem.ride) return <Divider style={styles.divider} />;
  return <View style={styles.spacer} />;
}

function TripList({ items, query, now }) {
  const { t } = useTranslation("trips");
  const format = useFormat();
  const engine = useRideEngine();
  const paddingBottom = useBottomClearance({ isTab: true });
  const refreshTrips = () => Promise.all([engine.synchronize(), query.refetch()]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderItem({ item: { period, ride } }) {
    if (period) return <PeriodCard period={period} format={format} />;
    return <RideRow ride={ride} format={format} now={now} />;
  }

  const footer = query.hasNextPage ? (
    <Button
      label={t("loadEarlier")}
      variant="ghost"
      isLoading={query.isFetching}
      onPress={loadNextPage}
    />
  ) : null;
  return (
    <RefreshableList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={footer}
      onEndReached={query.isError ? undefined : loadNextPage}
      onRefresh={refreshTrips}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function TripsContent() {
  const { t } = useTranslation("trips");
  const query = useTrips();
  const now = useNow(MINUTE_MS);
  const items = useTripItems(query, now);

  if (items.length === 0) {
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Ticket}
            title={t("empty.title")}
            message={t("empty.message")}
            actionLabel={t("empty.action")}
            onAction={() => router.push("/scan")}
          />
        )}
      </QueryState>
    );
  }
  return (
    <>
      <StaleBanner query={query} />
      {query.isLoadingError && (
        <Banner
          tone="warning"
          message={t("localRidesOnly")}
          actionLabel={t("common:actions.retry")}
          onAction={() => query.refetch()}
        />
      )}
      <TripList items={items} query={query} now={now} />
    </>
  );
}

export function TripsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.trips")} isTab isScrollable={false}>
      <TripsContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.lg },
  spacer: { height: spacing.sm }
});
