import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { useRideDetail } from "@/hooks/use-trips";
import { FeedbackForm } from "@/screens/feedback/feedback-form";

function RideFeedbackForm({ rideId }) {
  const { t } = useTranslation("feedback");
  const { ride, query } = useRideDetail(rideId);
  if (ride) return <FeedbackForm ride={ride} />;
  return (
    <Screen title={t("form.rideTitle")}>
      <QueryState query={query} />
    </Screen>
  );
}

export function NewFeedbackScreen() {
  const { rideId } = useLocalSearchParams();
  return rideId ? <RideFeedbackForm rideId={rideId} /> : <FeedbackForm />;
}
