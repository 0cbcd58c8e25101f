import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { StatusPill } from "@/components/status-pill";
import { colors, radii, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { isolateLines } from "@/i18n/isolate-lines";

const TONE_BY_OUTCOME = {
  open: "info",
  answered: "success",
  corrected: "success",
  cancelled: "success",
  rejected: "neutral"
};

/** A rider's message or dispute, with the operator's answer once there is one. */
export function FeedbackCard({ feedback, children }) {
  const { t } = useTranslation("feedback");
  const { formatDateWithYear } = useFormat();
  const { kind, category, text, createdAt, status, decision, answerText, answeredAt } = feedback;
  const outcome = decision ?? status;
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">
            {kind === "message" ? t(`categories.${category}`) : t("dispute")}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDateWithYear(createdAt)}
          </AppText>
        </View>
        <StatusPill label={t(`outcomes.${outcome}`)} tone={TONE_BY_OUTCOME[outcome]} />
      </View>
      <AppText color="textSoft">
        {kind === "late_cancellation" ? t("lateCancellation") : isolateLines(text)}
      </AppText>
      {answerText !== null && (
        <View style={styles.answer}>
          <AppText variant="caption" color="accent">
            {t("answeredOn", { date: formatDateWithYear(answeredAt) })}
          </AppText>
          <AppText selectable>{isolateLines(answerText)}</AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.sm
  },
  titles: { flexShrink: 1 },
  answer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset
  }
});
