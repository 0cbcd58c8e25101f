import { isolateLeftToRight } from "@kavli/rules/languages";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { LabelValueRow } from "@/components/label-value-row";
import { Section } from "@/components/section";
import { StatusPill } from "@/components/status-pill";
import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { getChargeStatus } from "@/screens/trips/charge-status";

const TONE_BY_STATUS = {
  pending: "warning",
  retrying: "danger",
  failed: "danger",
  voided: "neutral"
};

function ChargeRow({ charge }) {
  const { t } = useTranslation("trips");
  const { formatDate, formatDateTime, formatPrice } = useFormat();
  const { kind, amountAgorot, createdAt, brandLast4, nextAttemptAt } = charge;
  const status = getChargeStatus(charge);
  return (
    <View style={styles.charge}>
      <LabelValueRow
        label={t(`chargeKinds.${kind}`)}
        value={formatPrice(kind === "refund" ? -amountAgorot : amountAgorot)}
        valueColor={status === "succeeded" ? "text" : "textMuted"}
      />
      <AppText variant="caption" color="textMuted">
        {formatDateTime(createdAt)}
        {brandLast4 && ` · ${isolateLeftToRight(brandLast4)}`}
      </AppText>
      {status !== "succeeded" && (
        <StatusPill
          label={t(`chargeStatuses.${status}`, {
            date: nextAttemptAt && formatDate(nextAttemptAt)
          })}
          tone={TONE_BY_STATUS[status]}
        />
      )}
    </View>
  );
}

/** Each charge and refund of `period`, their sum, and the balance. */
export function PeriodCharges({ period, charges, balanceAgorot }) {
  const { t } = useTranslation("trips");
  const { formatPrice } = useFormat();
  return (
    <Section title={t("charges.title")}>
      <Card>
        {charges.length === 0 && <AppText color="textMuted">{t("charges.none")}</AppText>}
        {charges.map((charge) => (
          <ChargeRow key={charge.id} charge={charge} />
        ))}
        <Divider />
        <LabelValueRow label={t("charges.paid")} value={formatPrice(period.chargedAgorot)} />
        <LabelValueRow
          label={balanceAgorot < 0 ? t("charges.refundDue") : t("charges.balanceDue")}
          value={formatPrice(Math.abs(balanceAgorot))}
          isEmphasized
        />
        {period.state === "open" && (
          <AppText variant="caption" color="textMuted">
            {balanceAgorot < 0 ? t("charges.refundSchedule") : t("charges.schedule")}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  charge: { gap: spacing.xxs }
});
