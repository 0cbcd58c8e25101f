import { calculateBillIncrease } from "@kavli/rules/fare-quote";
import { getShortPassName } from "@kavli/rules/pass-names";
import { findCoveringPass } from "@kavli/rules/spending";
import Hourglass from "lucide-react-native/icons/hourglass";
import Wallet from "lucide-react-native/icons/wallet";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import { usePricing, useStanding } from "@/rides/ride-hooks";
import { IconText } from "@/components/icon-text";
import { FareReason } from "@/screens/ticket/fare-reason";

function BillIncreaseLine({ ride, rides }) {
  const { t } = useTranslation("ride");
  const { formatPrice, language } = useFormat();
  const pricing = usePricing();
  const { addedAgorot, bestPrice } = useMemo(
    () => calculateBillIncrease(rides, ride, pricing),
    [rides, ride, pricing]
  );
  if (addedAgorot >= ride.fareAgorot) return null;

  const pass = findCoveringPass(bestPrice, ride, pricing);
  const price = formatPrice(addedAgorot);
  const text = pass
    ? t("fare.passReached", { pass: getShortPassName(pass, language), price })
    : t("fare.billIncrease", { price });
  return <IconText icon={Wallet} color="success" text={text} />;
}

/** The FareReason of a current or quoted `ride`, with its effect on the bill for `rides`. */
export function FareDetails({ ride, rides, children }) {
  const { t } = useTranslation("ride");
  const isDiscountPending = useStanding().profileStatus === "pending" && ride.discountPercent === 0;
  return (
    <FareReason ride={ride}>
      {isDiscountPending && (
        <IconText icon={Hourglass} color="warning" text={t("fare.discountPending")} />
      )}
      <BillIncreaseLine ride={ride} rides={rides} />
      {children}
    </FareReason>
  );
}
