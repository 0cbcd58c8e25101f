import { FlashList } from "@shopify/flash-list";
import Flag from "lucide-react-native/icons/flag";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useFormat } from "@/hooks/use-format";
import { BoardingCard } from "@/screens/destination/boarding-card";
import { RecentDestinations } from "@/screens/destination/recent-destinations";
import { createListItems, listRecentDestinations } from "@/screens/destination/stop-list-items";
import { BandRow, StopRow } from "@/screens/destination/stop-rows";
import { StopSearch } from "@/screens/destination/stop-search";

const MIN_SEARCHABLE_STOP_COUNT = 7;
// Search results must start at the top instead of following the row that was visible before.
const SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

function EmptyList({ isLastStop }) {
  const { t } = useTranslation("ride");
  return (
    <EmptyState
      icon={isLastStop ? Flag : SearchX}
      title={isLastStop ? t("destination.lastStopTitle") : t("destination.noMatchTitle")}
      message={isLastStop ? t("destination.lastStopMessage") : t("destination.noMatchMessage")}
    />
  );
}

/** The quoted `destinations` of `boarding`, with shortcuts to those that `rides` went to. */
export const StopList = memo(function StopList({
  boarding,
  destinations,
  rides,
  isNearestFirst,
  selectedKey,
  currentKey,
  onSelect,
  onChangeBoarding
}) {
  const { t } = useTranslation("ride");
  const format = useFormat();
  const paddingBottom = useBottomClearance();
  const [query, setQuery] = useState("");
  // Rides that sync later add no shortcut, which would push the rows down under the rider's finger.
  const [initialRides] = useState(rides);
  const recentDestinations = listRecentDestinations(destinations, initialRides).filter(
    ({ key }) => key !== currentKey
  );
  const items = useMemo(
    () => createListItems(destinations, { query, isNearestFirst }),
    [destinations, query, isNearestFirst]
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.type === "band" ? (
        <BandRow quote={item.quote} t={t} format={format} />
      ) : (
        <StopRow
          destination={item.destination}
          isSelected={item.key === selectedKey}
          isCurrent={item.key === currentKey}
          isLast={item.isLast}
          onSelect={onSelect}
          t={t}
          format={format}
        />
      ),
    [selectedKey, currentKey, onSelect, t, format]
  );

  const header = (
    <View style={styles.header}>
      {destinations.length >= MIN_SEARCHABLE_STOP_COUNT && (
        <StopSearch query={query} onChange={setQuery} />
      )}
      {recentDestinations.length > 0 && query === "" && (
        <RecentDestinations
          destinations={recentDestinations}
          selectedKey={selectedKey}
          onSelect={onSelect}
        />
      )}
      <BoardingCard
        boarding={boarding}
        isConnected={items.length > 0}
        onChange={onChangeBoarding}
      />
    </View>
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyList isLastStop={destinations.length === 0} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg }
});
