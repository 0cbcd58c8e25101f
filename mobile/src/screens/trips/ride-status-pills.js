import { applyAutoClose } from "@kavli/rules/ride-lifecycle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/status-pill";
import { spacing } from "@/design/tokens";

const TONE_BY_STATUS = {
  active: "success",
  cancelled: "neutral",
  disputed: "info",
  pending: "info",
  refused: "warning"
};

/** Marks a ride's state and its sync state. A completed ride that is synced has no mark. */
export function RideStatusPills({ ride, now }) {
  const { t } = useTranslation("trips");
  const statuses = [applyAutoClose(ride, now).state, ride.syncState];
  const markedStatuses = statuses.filter((status) => status in TONE_BY_STATUS);
  if (markedStatuses.length === 0) return null;
  return (
    <View style={styles.pills}>
      {markedStatuses.map((status) => (
        <StatusPill
          key={status}
          label={t(`rideStatuses.${status}`)}
          tone={TONE_BY_STATUS[status]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs }
});
