import ArrowDownNarrowWide from "lucide-react-native/icons/arrow-down-narrow-wide";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";

/** Asks for location, and then switches the order. `location` is the result of useBoardingLocation. */
export function LocationButton({ location }) {
  const { t } = useTranslation("ride");
  if (location.canRequestPosition) {
    return (
      <IconButton
        icon={LocateFixed}
        label={t("destination.useLocation")}
        onPress={location.requestPosition}
      />
    );
  }
  if (!location.canSort) return null;
  return (
    <IconButton
      icon={ArrowDownNarrowWide}
      label={location.isNearestFirst ? t("destination.sortLine") : t("destination.sortNearest")}
      isActive={location.isNearestFirst}
      onPress={location.toggleOrder}
    />
  );
}
