import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BadgePercent from "lucide-react-native/icons/badge-percent";
import Ban from "lucide-react-native/icons/ban";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { IconText } from "@/components/icon-text";

/** Returns the name of the distance band of `ride`, such as "Up to 15 km". */
export function formatBandName({ bandMaxKm }, t, format) {
  if (bandMaxKm === null) return t("ride:fare.longestBand");
  return t("ride:fare.band", { distance: format.formatDistance(bandMaxKm) });
}

/** Explains the fare of `ride`, in its internal or API form. `children` are further IconText lines. */
export function FareReason({ ride, children }) {
  const { t } = useTranslation("ride");
  const format = useFormat();
  if (ride.state === "cancelled") return <IconText icon={Ban} text={t("fare.cancelled")} />;

  const band = formatBandName(ride, t, format);
  const bandName = ride.mode === "rail" ? t("fare.railBand", { band }) : band;
  const isFullPrice = ride.fareAgorot === ride.basePriceAgorot;
  const percent = format.formatPercent(ride.discountPercent);
  return (
    <View style={styles.lines}>
      <IconText
        icon={Route}
        text={isFullPrice ? bandName : `${bandName}: ${format.formatPrice(ride.basePriceAgorot)}`}
      />
      {ride.discountPercent > 0 && (
        <IconText
          icon={BadgePercent}
          color="success"
          text={t(`fare.discounts.${ride.profile}`, { percent })}
        />
      )}
      {ride.transferCreditAgorot > 0 && (
        <IconText
          icon={ArrowLeftRight}
          color="success"
          text={t("fare.transfer", { price: format.formatPrice(ride.transferCreditAgorot) })}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs }
});
