import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { useFormat } from "@/hooks/use-format";
import { goBack } from "@/navigation/go-back";

/** Replaces the stop list while the `status` of useBoarding is not "ready". */
export function UnresolvedCode({ status, hasTicket = false, onRetry }) {
  const { t } = useTranslation("ride");
  const { getName } = useFormat();
  if (status === "loading") return <LoadingState />;
  if (status === "unknown" && !hasTicket) {
    return (
      <EmptyState
        icon={SearchX}
        tone="warning"
        title={getName(RIDE_REFUSAL_MESSAGES.unknown_validator)}
        message={t("destination.unknownMessage")}
        actionLabel={t("destination.tryAnother")}
        onAction={goBack}
      />
    );
  }
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={hasTicket ? t("destination.stopsUnavailableTitle") : t("destination.offlineTitle")}
      message={
        hasTicket ? t("destination.stopsUnavailableMessage") : t("destination.offlineMessage")
      }
      actionLabel={t("common:actions.retry")}
      onAction={onRetry}
    />
  );
}
