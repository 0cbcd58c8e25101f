import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/design/tokens";
import { useRefreshControl } from "@/hooks/use-refresh-control";

/** Returns whether a ScrollView's content overflows it, and the props that measure both. */
function useOverflow() {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > frameHeight + spacing.lg,
    measurementProps: {
      onLayout: ({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height)
    }
  };
}

/** The scrolling part of a Screen. A hairline marks where the header or the footer clips it. */
export function ScrollableContent({ hasFooter, onRefresh, style, children }) {
  const [isScrolled, setIsScrolled] = useState(false);
  const { isOverflowing, measurementProps } = useOverflow();
  return (
    <View
      style={[
        styles.frame,
        isScrolled && styles.clippedTop,
        hasFooter && isOverflowing && styles.clippedBottom
      ]}
    >
      <ScrollView
        contentContainerStyle={[styles.content, style]}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
        {...measurementProps}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: "transparent"
  },
  clippedTop: { borderTopColor: colors.border },
  clippedBottom: { borderBottomColor: colors.border },
  content: { flexGrow: 1 }
});
