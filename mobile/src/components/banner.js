import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes, spacing, toneColors, withAlpha } from "@/design/tokens";
import { useAnnouncement } from "@/hooks/use-announcement";

const TONE_ICONS = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert
};

export function Banner({ tone = "info", icon, title, message, actionLabel, onAction, onDismiss }) {
  const { t } = useTranslation();
  useAnnouncement(tone === "danger" && (title ?? message));
  const Icon = icon ?? TONE_ICONS[tone];
  const color = toneColors[tone];
  const toneStyle = { backgroundColor: withAlpha(color, 0.1), borderColor: withAlpha(color, 0.24) };
  return (
    <View role={tone === "danger" ? "alert" : undefined} style={[styles.banner, toneStyle]}>
      <View aria-hidden>
        <Icon size={sizes.icon} color={color} />
      </View>
      <View style={styles.texts}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant={title ? "caption" : "label"} color={title ? "textSoft" : "text"}>
            {message}
          </AppText>
        )}
        {Boolean(actionLabel) && (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="label" style={{ color }}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t("actions.dismiss")} onPress={onDismiss} style={styles.dismiss}>
          <X size={sizes.icon} color={colors.textSoft} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline
  },
  texts: { flex: 1, gap: spacing.xxs },
  // Negative margins keep full touch targets without making the banner taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: "flex-start",
    justifyContent: "center",
    marginTop: -spacing.sm,
    marginBottom: -spacing.md
  },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    margin: -spacing.md
  }
});
