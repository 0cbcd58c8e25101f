import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { BackButton } from "@/components/back-button";
import { spacing } from "@/design/tokens";

/** The title is large on a screen without a back button. */
export function ScreenHeader({ title, subtitle, hasBack = true, headerAction }) {
  return (
    <View style={styles.header}>
      {hasBack && <BackButton />}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role="heading" variant={hasBack ? "heading" : "title"}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant={hasBack ? "caption" : "body"} color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  titles: { flex: 1 }
});
