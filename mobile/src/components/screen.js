import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenHeader } from "@/components/screen-header";
import { ScrollableContent } from "@/components/scrollable-content";
import { gradients, spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";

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
            hasFooter={Boolean(footer)}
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
  // With large text the footer scrolls instead of covering the content.
  footer: { flexGrow: 0, maxHeight: "72%" },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
