import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { QueryState } from "@/components/query-state";
import { useRideEngine } from "@/rides/ride-hooks";

function getActionProps(refusal, t) {
  if (refusal.code === "dispute_undecided") {
    return { actionLabel: t("deletion.openFeedback"), onAction: () => router.push("/feedback") };
  }
  return { actionLabel: t("deletion.openTrips"), onAction: () => router.dismissTo("/trips") };
}

/** Says what prevents the deletion, if anything does, and links to where it can be resolved. */
export function DeletionRefusal({ activeRide, hasPendingEvents, refusalQuery }) {
  const { t } = useTranslation("account");
  const rideEngine = useRideEngine();
  const bannerProps = { tone: "warning", title: t("deletion.refusalTitle") };

  if (activeRide) {
    return (
      <Banner
        {...bannerProps}
        message={t("deletion.activeRide")}
        actionLabel={t("common:actions.showTicket")}
        onAction={() => router.navigate(`/ticket/${activeRide.id}`)}
      />
    );
  }
  if (hasPendingEvents) {
    return (
      <Banner
        {...bannerProps}
        message={t("deletion.unsentRides")}
        actionLabel={t("deletion.sendNow")}
        onAction={() => rideEngine.synchronize()}
      />
    );
  }
  return (
    <QueryState query={refusalQuery}>
      {(refusal) =>
        refusal && (
          <Banner {...bannerProps} message={refusal.message} {...getActionProps(refusal, t)} />
        )
      }
    </QueryState>
  );
}
