import { MINUTE_MS } from "@kavli/rules/time";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RouteOff from "lucide-react-native/icons/route-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { useFormat } from "@/hooks/use-format";
import { usePlan, useSelectJourney } from "@/hooks/use-plan";
import { useScreenActive } from "@/hooks/use-screen-active";
import { JourneyCard } from "@/screens/plan/journey-card";

const PREDICTION_LIFETIME_MS = 3 * MINUTE_MS;

/** Plans between the endpoints `from` and `to`. `time` is { mode, timestamp }. */
export function JourneyResults({ from, to, time }) {
  const { t } = useTranslation("plan");
  const { formatDateTime, formatError } = useFormat();
  const selectJourney = useSelectJourney();
  const { query, plan, hasFailed } = usePlan({ from, to, ...time, isEnabled: useScreenActive() });
  const failureProps = {
    icon: CloudOff,
    tone: "warning",
    actionLabel: query.isFetching ? t("common:status.loading") : t("common:actions.retry"),
    onAction: () => query.refetch()
  };

  if (!plan && query.isError) {
    return (
      <EmptyState title={t("unavailable")} message={formatError(query.error)} {...failureProps} />
    );
  }
  if (!plan) return <LoadingState />;

  const liveUntil = hasFailed ? 0 : plan.plannedAt + PREDICTION_LIFETIME_MS;

  function openJourney(journey) {
    selectJourney({ journey, liveUntil });
    router.navigate("/journey");
  }

  return (
    <>
      {hasFailed && (
        <Banner
          title={t("saved.title", { time: formatDateTime(plan.plannedAt) })}
          message={t("saved.message")}
          {...failureProps}
        />
      )}
      {plan.journeys.length === 0 && (
        <EmptyState
          icon={RouteOff}
          title={t("noJourneys.title")}
          message={t("noJourneys.message")}
        />
      )}
      {plan.journeys.map((journey, index) => (
        <JourneyCard
          key={index}
          journey={journey}
          liveUntil={liveUntil}
          onPress={() => openJourney(journey)}
        />
      ))}
    </>
  );
}
