import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { BackButton } from "@/components/back-button";
import { StatusPill } from "@/components/status-pill";
import { spacing } from "@/design/tokens";

const MIN_PILL_WIDTH = 140;

const SYNC_PILL_PROPS = {
  pending: { tone: "info", icon: Smartphone },
  synced: { tone: "success", icon: CloudCheck },
  refused: { tone: "warning", icon: CloudAlert }
};

/** Unlike ScreenHeader it wraps and scrolls away, so that large text leaves room for the code. */
export function TicketHeader({ syncState }) {
  const { t } = useTranslation("ride");
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText role="heading" variant="heading">
        {t("ticket.title")}
      </AppText>
      <StatusPill
        label={t(`ticket.syncStates.${syncState}`)}
        style={styles.syncPill}
        {...SYNC_PILL_PROPS[syncState]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs
  },
  syncPill: { flexGrow: 1, flexBasis: MIN_PILL_WIDTH, justifyContent: "flex-end" }
});
