import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenHeader } from "@/components/screen-header";
import { colors, gradients, sizes, spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useRefreshControl } from "@/hooks/use-refresh-control";

function ScrollableContent({ onRefresh, style, children }) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.scrollFrame, isScrolled && styles.scrolledFrame]}>
      <ScrollView
        contentContainerStyle={[styles.scrollContent, style]}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/**
 * The frame of every screen. `footer` stays above the keyboard and the home indicator. A screen
 * with its own list sets `isScrollable` to false and pads that list with `useBottomClearance`.
 */
export function Screen({
  isTab = false,
  hasBack = !isTab,
  isScrollable = true,
  onRefresh,
  footer,
  contentStyle,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance({ isTab });
  const paddingBottom = footer ? spacing.lg : bottomClearance;
  const hasHeader = hasBack || Boolean(headerProps.title);
  return (
    <LinearGradient colors={gradients.background} style={styles.fill}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {hasHeader && <ScreenHeader hasBack={hasBack} {...headerProps} />}
        {isScrollable ? (
          <ScrollableContent
            onRefresh={onRefresh}
            style={[styles.content, { paddingBottom }, contentStyle]}
          >
            {children}
          </ScrollableContent>
        ) : (
          <View style={[styles.fill, styles.content, contentStyle]}>{children}</View>
        )}
        {Boolean(footer) && (
          <ScrollView
            style={styles.footer}
            contentContainerStyle={[styles.footerContent, { paddingBottom: bottomClearance }]}
            bounces={false}
            keyboardShouldPersistTaps="handled"
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrollFrame: { flex: 1, borderTopWidth: sizes.hairline, borderColor: "transparent" },
  scrolledFrame: { borderColor: colors.border },
  scrollContent: { flexGrow: 1 },
  // With large text the footer scrolls instead of covering the content.
  footer: { flexGrow: 0, maxHeight: "72%" },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
