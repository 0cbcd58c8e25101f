import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/status-pill";
import { useFormat } from "@/hooks/use-format";

const TONE_BY_STATE = {
  open: "info",
  calculating: "warning",
  settled: "success",
  failed: "danger"
};

export function PeriodStatePill({ period: { state, end } }) {
  const { t } = useTranslation("trips");
  const { formatDate } = useFormat();
  const label = t(`periodStates.${state}`, { date: formatDate(end) });
  return <StatusPill label={label} tone={TONE_BY_STATE[state]} />;
}
