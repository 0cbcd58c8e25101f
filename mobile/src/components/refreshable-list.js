import { FlashList } from "@shopify/flash-list";

import { useRefreshControl } from "@/hooks/use-refresh-control";

// By default FlashList anchors on the first visible row, which hides a row inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A FlashList of server data, newest first. Pulling it down calls the async `onRefresh`. */
export function RefreshableList({ onRefresh, ...listProps }) {
  return (
    <FlashList
      indicatorStyle="white"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={useRefreshControl(onRefresh)}
      {...listProps}
    />
  );
}
