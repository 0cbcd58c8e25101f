import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { spacing } from "@/design/tokens";
import { goBack } from "@/navigation/go-back";

/** The title is large on a screen without a back button. */
export function ScreenHeader({ title, subtitle, hasBack = true, onBack = goBack, headerAction }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {hasBack && (
        <IconButton icon={ArrowLeft} label={t("actions.back")} onPress={onBack} isDirectional />
      )}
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
