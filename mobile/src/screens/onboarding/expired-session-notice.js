import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { modeColors } from "@/design/tokens";
import { useActiveRide } from "@/rides/ride-hooks";

/** Explains a sign-out by the server, and offers the ticket of a ride that is still live. */
export function ExpiredSessionNotice() {
  const { t } = useTranslation("onboarding");
  const activeRide = useActiveRide();
  return (
    <>
      {activeRide && (
        <Card isList>
          <ListRow
            icon={Ticket}
            iconColor={modeColors[activeRide.mode]}
            title={t("common:actions.showTicket")}
            subtitle={t("welcome.ticketValid")}
            onPress={() => router.push(`/ticket/${activeRide.id}`)}
          />
        </Card>
      )}
      <Banner message={t("welcome.expired")} />
    </>
  );
}
