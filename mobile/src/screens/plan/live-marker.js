import { MINUTE_MS } from "@kavli/rules/time";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/status-pill";
import { useNow } from "@/rides/ride-hooks";

/** Marks a real-time departure until `liveUntil`, after which its prediction is out of date. */
export function LiveMarker({ liveUntil }) {
  const { t } = useTranslation("plan");
  const now = useNow(MINUTE_MS);
  return now < liveUntil ? <StatusPill tone="success" icon={Radio} label={t("live")} /> : null;
}
