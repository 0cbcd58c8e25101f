import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { LineBadge } from "@/components/line-badge";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { useFormat } from "@/hooks/use-format";

const MAX_RIDE_COUNT = 3;

/** The latest ended rides. `rides` is in time order. */
export function RecentRides({ rides }) {
  const { t } = useTranslation("home");
  const { formatName, formatDateTime, formatPrice } = useFormat();
  const endedRides = rides.filter(({ state }) => state !== "active");
  const recentRides = endedRides.slice(-MAX_RIDE_COUNT).reverse();
  if (recentRides.length === 0) return null;
  return (
    <Section title={t("recentRides")}>
      <Card isList>
        {recentRides.map((ride) => (
          <ListRow
            key={ride.id}
            leading={<LineBadge mode={ride.mode} number={ride.lineNumber} size="small" />}
            title={formatName(ride.toStopName)}
            subtitle={formatDateTime(ride.startedAt)}
            value={formatPrice(ride.fareAgorot)}
            hasChevron={false}
            onPress={() => router.navigate(`/rides/${ride.id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
