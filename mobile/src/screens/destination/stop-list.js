import { FlashList } from "@shopify/flash-list";
import Flag from "lucide-react-native/icons/flag";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useFormat } from "@/hooks/use-format";
import { StopListHeader } from "@/screens/destination/stop-list-header";
import { createListItems } from "@/screens/destination/stop-list-items";
import { BandRow, StopRow } from "@/screens/destination/stop-rows";

// Search results must start at the top instead of following the row that was visible before.
const SCROLL_ANCHORING = { disabled: true };
// By default the first screenful takes one layout pass for every two rows.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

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

/** The quoted `destinations`. It also takes the props of StopListHeader. */
export const StopList = memo(function StopList(props) {
  const { destinations, isNearestFirst, selectedKey, currentKey, onSelect } = props;
  const { t } = useTranslation("ride");
  const format = useFormat();
  const paddingBottom = useBottomClearance();
  const [query, setQuery] = useState("");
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

  return (
    <FlashList
      // A new order starts at the top, with the rows in reading order for a screen reader.
      key={isNearestFirst ? "distance" : "line"}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={<StopListHeader {...props} query={query} onQueryChange={setQuery} />}
      ListEmptyComponent={<EmptyList isLastStop={destinations.length === 0} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={FIRST_RENDER_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});
