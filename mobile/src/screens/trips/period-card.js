import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { DirectionalIcon } from "@/components/directional-icon";
import { spacing } from "@/design/tokens";
import { PeriodStatePill } from "@/screens/trips/period-state-pill";

/** Heads the rides of `period` in Trips, and opens its bill if the server has one. */
export function PeriodCard({ period, format }) {
  const { id, start, end, optimalAgorot } = period;
  const hasBill = id !== null;
  return (
    <Card onPress={hasBill ? () => router.push(`/periods/${id}`) : undefined} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="label" color="textSoft" style={styles.fill}>
          {format.formatDateRange(start, end)}
        </AppText>
        {hasBill && <DirectionalIcon icon={ChevronRight} />}
      </View>
      {optimalAgorot !== null && (
        <View style={[styles.row, styles.totalRow]}>
          <AppText variant="title">{format.formatPrice(optimalAgorot)}</AppText>
          {hasBill && <PeriodStatePill period={period} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  totalRow: { flexWrap: "wrap", justifyContent: "space-between" },
  fill: { flex: 1 }
});
