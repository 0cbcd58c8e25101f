import { getPassName } from "@kavli/rules/pass-names";
import { MONTHLY_PASS_DAYS } from "@kavli/rules/tariff";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { LabelValueRow } from "@/components/label-value-row";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { useFormat } from "@/hooks/use-format";
import { PeriodStatePill } from "@/screens/trips/period-state-pill";

function getPassSavingAgorot(period, bestPass) {
  return bestPass ? Math.max(0, period.payPerRideAgorot - bestPass.agorot) : 0;
}

function PassList({ bestPass, isApplied }) {
  const { t } = useTranslation("trips");
  const { language, formatPercent, formatPrice, formatWeekdayDate } = useFormat();

  function describePass({ days, startsOn, discountPercent }) {
    const validity =
      days === MONTHLY_PASS_DAYS ? t("bill.wholePeriod") : formatWeekdayDate(startsOn);
    if (discountPercent === 0) return validity;
    return `${validity} · ${t("common:discount", { percent: formatPercent(discountPercent) })}`;
  }

  return (
    <Section title={isApplied ? t("bill.appliedPasses") : t("bill.unusedPasses")}>
      <Card isList>
        {bestPass.passes.map((pass) => (
          <ListRow
            key={`${pass.id}/${pass.startsOn}`}
            accessible
            title={getPassName(pass, language)}
            subtitle={describePass(pass)}
            value={formatPrice(pass.agorot)}
          />
        ))}
        {bestPass.uncoveredAgorot > 0 && (
          <ListRow
            accessible
            title={t("bill.uncoveredRides")}
            value={formatPrice(bestPass.uncoveredAgorot)}
          />
        )}
      </Card>
    </Section>
  );
}

/** The optimal amount of `period`, and the two alternatives from which it was chosen. */
export function PeriodBill({ period, bestPass }) {
  const { t } = useTranslation("trips");
  const { formatPrice } = useFormat();
  const savingAgorot = getPassSavingAgorot(period, bestPass);
  return (
    <>
      <Card>
        <PeriodStatePill period={period} />
        <View accessible>
          <AppText variant="label" color="textSoft">
            {period.state === "open" ? t("bill.totalSoFar") : t("bill.total")}
          </AppText>
          <AppText variant="display">{formatPrice(period.optimalAgorot)}</AppText>
        </View>
        <Divider />
        <LabelValueRow label={t("bill.payPerRide")} value={formatPrice(period.payPerRideAgorot)} />
        {bestPass && (
          <LabelValueRow label={t("bill.withPasses")} value={formatPrice(bestPass.agorot)} />
        )}
        {savingAgorot > 0 && (
          <LabelValueRow
            label={t("bill.saving")}
            value={formatPrice(savingAgorot)}
            valueColor="success"
          />
        )}
        {period.waivedAgorot > 0 && (
          <LabelValueRow label={t("bill.waived")} value={formatPrice(-period.waivedAgorot)} />
        )}
        <AppText variant="caption" color="textMuted">
          {savingAgorot > 0 ? t("bill.passesAreCheaper") : t("bill.ridesAreCheaper")}
        </AppText>
      </Card>
      {bestPass && <PassList bestPass={bestPass} isApplied={savingAgorot > 0} />}
    </>
  );
}
