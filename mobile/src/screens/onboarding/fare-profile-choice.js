import { parseNationalId } from "@kavli/rules/national-id";
import { endsApprovedDiscount } from "@kavli/rules/profile";
import { getTariffAt, PROFILES } from "@kavli/rules/tariff";
import { HOUR_MS } from "@kavli/rules/time";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { ChoiceGroup } from "@/components/choice-group";
import { useFormat } from "@/hooks/use-format";
import { useNow, usePricing } from "@/rides/ride-hooks";

/** The form's `profile` field, with each discount and what saving it would mean for `user`. */
export function FareProfileChoice({ control, user }) {
  const { t } = useTranslation("onboarding");
  const { formatPercent } = useFormat();
  const { discounts } = getTariffAt(usePricing(), useNow(HOUR_MS));
  const { value: profile, onChange } = useController({ control, name: "profile" }).field;
  const nationalId = parseNationalId(useWatch({ control, name: "nationalId" }));

  const isStillApproved =
    user.profileStatus === "approved" && !endsApprovedDiscount(user, { nationalId, profile });
  const options = PROFILES.map((value) => ({
    value,
    label: t(`common:profiles.${value}`),
    description: discounts[value]
      ? t("common:discount", { percent: formatPercent(discounts[value]) })
      : t("profile.fullFare")
  }));
  return (
    <>
      <ChoiceGroup
        label={t("profile.fareProfile")}
        value={profile}
        options={options}
        onChange={onChange}
      />
      {profile !== "regular" && !isStillApproved && <Banner message={t("profile.needsApproval")} />}
    </>
  );
}
