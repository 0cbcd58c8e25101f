import { getDisputeDeadline, getDisputeEligibility } from "@kavli/rules/feedback";
import { applyAutoClose } from "@kavli/rules/ride-lifecycle";
import { MINUTE_MS } from "@kavli/rules/time";
import { router, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { StaleBanner } from "@/components/stale-banner";
import { useFeedback } from "@/hooks/use-feedback";
import { useFormat } from "@/hooks/use-format";
import { useRideDetail } from "@/hooks/use-trips";
import { useNow } from "@/rides/ride-hooks";
import { FeedbackCard } from "@/screens/feedback/feedback-card";
import { RideFacts } from "@/screens/trips/ride-facts";

function RideLinks({ ride }) {
  const { t } = useTranslation("trips");
  if (ride.state !== "active" && !ride.periodId) return null;
  return (
    <Card isList>
      {ride.state === "active" && (
        <ListRow
          icon={Ticket}
          title={t("common:actions.showTicket")}
          onPress={() => router.push(`/ticket/${ride.id}`)}
        />
      )}
      {ride.periodId && (
        <ListRow
          icon={ReceiptText}
          title={t("ride.showBill")}
          onPress={() => router.push(`/periods/${ride.periodId}`)}
        />
      )}
    </Card>
  );
}

function RideReports({ rideId }) {
  const { t } = useTranslation("trips");
  const reports = useFeedback().data?.filter((feedback) => feedback.rideId === rideId) ?? [];
  if (reports.length === 0) return null;
  return (
    <Section title={t("ride.reports")}>
      {reports.map((feedback) => (
        <FeedbackCard key={feedback.id} feedback={feedback} />
      ))}
    </Section>
  );
}

function DisputeNote({ ride, now }) {
  const { t } = useTranslation("trips");
  const { formatDateTime } = useFormat();
  if (ride.syncState === "pending") return <Banner message={t("ride.pending")} />;
  if (ride.syncState === "refused") return <Banner tone="warning" message={t("ride.refused")} />;

  const eligibility = getDisputeEligibility(ride, now);
  if (eligibility === "locked") {
    return <Banner tone="neutral" icon={Lock} message={t("feedback:fareHints.locked")} />;
  }
  if (eligibility !== "eligible") return null;
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {t("ride.disputeDeadline", { time: formatDateTime(getDisputeDeadline(ride)) })}
    </AppText>
  );
}

function ReportButton({ ride }) {
  const { t } = useTranslation("trips");
  // The server has no record of a refused ride, so its report cannot name it.
  const params = ride.syncState === "refused" ? {} : { rideId: ride.id };
  return (
    <Button
      label={t("feedback:form.rideTitle")}
      icon={MessageSquareWarning}
      variant="secondary"
      isDisabled={ride.syncState === "pending"}
      onPress={() => router.push({ pathname: "/feedback/new", params })}
    />
  );
}

export function RideScreen() {
  const { t } = useTranslation("trips");
  const { id } = useLocalSearchParams();
  const { ride: storedRide, query } = useRideDetail(id);
  const { formatDateWithYear } = useFormat();
  const now = useNow(MINUTE_MS);

  if (!storedRide) {
    return (
      <Screen title={t("ride.title")}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const ride = applyAutoClose(storedRide, now);
  return (
    <Screen
      title={t("ride.title")}
      subtitle={formatDateWithYear(ride.startedAt)}
      footer={<ReportButton ride={ride} />}
    >
      <StaleBanner query={query} />
      <RideFacts ride={ride} now={now} />
      <RideLinks ride={ride} />
      <RideReports rideId={ride.id} />
      <DisputeNote ride={ride} now={now} />
    </Screen>
  );
}
