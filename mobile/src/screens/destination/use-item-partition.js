import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useIsFirstFrameDrawn } from "@/hooks/use-is-first-frame-drawn";

// Heights at the default text size. The header is the title, boarding card and search field.
const MIN_HEADER_HEIGHT = 280;
const MIN_ITEM_HEIGHTS = { band: 36, stop: 58 };

function countItemsInWindow(items, windowHeight) {
  let itemCount = 0;
  let filledHeight = MIN_HEADER_HEIGHT;
  while (itemCount < items.length && filledHeight < windowHeight) {
    filledHeight += MIN_ITEM_HEIGHTS[items[itemCount].type];
    itemCount += 1;
  }
  return itemCount;
}

/**
 * Splits the stop list's `items`. `leadingItems` fill the window and mount in one layout pass, where
 * FlashList needs three to measure its cells. `recycledItems` are the rest, after the first frame.
 */
export function useItemPartition(items) {
  const isFirstFrameDrawn = useIsFirstFrameDrawn();
  const leadingCount = countItemsInWindow(items, useWindowDimensions().height);
  return useMemo(
    () => ({
      leadingItems: items.slice(0, leadingCount),
      recycledItems: isFirstFrameDrawn ? items.slice(leadingCount) : []
    }),
    [items, leadingCount, isFirstFrameDrawn]
  );
}
