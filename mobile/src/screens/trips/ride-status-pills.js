import { applyAutoClose } from "@kavli/rules/ride-lifecycle";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/status-pill";

const TONE_BY_STATUS = {
  active: "success",
  cancelled: "neutral",
  disputed: "info",
  pending: "warning",
  refused: "danger"
};

/** Marks a ride's state and its sync state. A completed ride that is synced has no mark. */
export function RideStatusPills({ ride, now }) {
  const { t } = useTranslation("trips");
  return [applyAutoClose(ride, now).state, ride.syncState]
    .filter((status) => status in TONE_BY_STATUS)
    .map((status) => (
      <StatusPill key={status} label={t(`rideStatuses.${status}`)} tone={TONE_BY_STATUS[status]} />
    ));
}
