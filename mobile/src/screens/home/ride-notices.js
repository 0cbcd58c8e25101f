import { RIDE_REFUSAL_MESSAGES } from "@kavli/rules/ride-messages";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { useFormat } from "@/hooks/use-format";
import { useRideEngine, useRideNotices } from "@/rides/ride-hooks";
import { isCardRefusal } from "@/screens/scan/refusal-codes";

function getMessageKey({ isAccepted, ride }) {
  if (isAccepted) return "notices.accepted";
  return ride.syncState === "refused" ? "notices.rideRefused" : "notices.changeRefused";
}

function getActionProps({ code, isAccepted }, t) {
  if (isCardRefusal(code)) {
    return { actionLabel: t("common:actions.addCard"), onAction: () => router.push("/add-card") };
  }
  if (isAccepted) return {};
  return { actionLabel: t("notices.contact"), onAction: () => router.push("/feedback/new") };
}

/** The server's refusals that arrived after their ticket was shown. */
export function RideNotices() {
  const { t } = useTranslation("home");
  const { getName, formatName, formatDateTime } = useFormat();
  const engine = useRideEngine();

  function formatMessage(notice) {
    if (!notice.ride) return undefined;
    const { toStopName, startedAt } = notice.ride;
    const values = { stop: formatName(toStopName), time: formatDateTime(startedAt) };
    return t(getMessageKey(notice), values);
  }

  return useRideNotices().map((notice) => (
    <Banner
      key={notice.eventId}
      tone="warning"
      title={getName(RIDE_REFUSAL_MESSAGES[notice.code])}
      message={formatMessage(notice)}
      onDismiss={() => engine.dismissNotice(notice.eventId)}
      {...getActionProps(notice, t)}
    />
  ));
}
