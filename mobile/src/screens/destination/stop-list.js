import { FlashList } from "@shopify/flash-list";
import Flag from "lucide-react-native/icons/flag";
import SearchX from "lucide-react-native/icons/search-x";
import { Fragment, memo, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useFormat } from "@/hooks/use-format";
import { StopListHeader } from "@/screens/destination/stop-list-header";
import { createListItems } from "@/screens/destination/stop-list-items";
import { BandRow, StopRow } from "@/screens/destination/stop-rows";
import { useItemPartition } from "@/screens/destination/use-item-partition";

// Search results must start at the top instead of following the row that was visible before.
const SCROLL_ANCHORING = { disabled: true };
// About four rows. Each further one is a cost when the list unmounts at Confirm.
const OFFSCREEN_DRAW_DISTANCE = 250;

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
  const { leadingItems, recycledItems } = useItemPartition(items);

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
    <>
      <StopListHeader {...props} query={query} onQueryChange={setQuery} />
      {leadingItems.map((item) => (
        <Fragment key={item.key}>{renderItem({ item })}</Fragment>
      ))}
      {items.length === 0 && <EmptyList isLastStop={destinations.length === 0} />}
    </>
  );
  return (
    <FlashList
      // A new order starts at the top, with the rows in reading order for a screen reader.
      key={isNearestFirst ? "distance" : "line"}
      data={recycledItems}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      drawDistance={OFFSCREEN_DRAW_DISTANCE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});
