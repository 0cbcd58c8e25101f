import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DeferredContent } from "@/components/deferred-content";
import { StatusPill } from "@/components/status-pill";
import { modeColors, sizes, spacing } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { useEarlierDestinationIds } from "@/rides/ride-hooks";
import { BoardingCard } from "@/screens/destination/boarding-card";
import { LineSegment } from "@/screens/destination/line-segment";
import { RecentDestinations } from "@/screens/destination/recent-destinations";
import { listRecentDestinations, listRecentStopIds } from "@/screens/destination/stop-list-items";
import { StopSearch } from "@/screens/destination/stop-search";

const MIN_SEARCHABLE_STOP_COUNT = 7;

function TransferHint({ creditAgorot }) {
  const { t } = useTranslation("ride");
  const { formatPrice } = useFormat();
  const isTransfer = creditAgorot > 0;
  const label = isTransfer
    ? t("destination.transferFares", { price: formatPrice(creditAgorot) })
    : t("destination.transferEnded");
  return <StatusPill icon={ArrowLeftRight} tone={isTransfer ? "info" : "warning"} label={label} />;
}

/** Which parts show is decided on the first render, so that no later change moves the rows below. */
export function StopListHeader({
  boarding,
  destinations,
  rides,
  query,
  selectedKey,
  currentKey,
  onQueryChange,
  onSelect,
  onChangeBoarding
}) {
  const creditAgorot = destinations[0]?.quote.transferCreditAgorot;
  const [hasTransferHint] = useState(creditAgorot > 0);
  const earlierDestinationIds = useEarlierDestinationIds();
  const [recentStopIds] = useState(() => listRecentStopIds(rides, earlierDestinationIds));
  const otherDestinations = destinations.filter(({ key }) => key !== currentKey);
  const recentDestinations = listRecentDestinations(otherDestinations, recentStopIds);
  const hasSearch = destinations.length >= MIN_SEARCHABLE_STOP_COUNT;
  const hasShortcuts = recentDestinations.length > 0 && query === "";
  return (
    <View style={styles.header}>
      <BoardingCard
        boarding={boarding}
        isConnected={destinations.length > 0}
        onChange={onChangeBoarding}
      />
      {(hasSearch || hasShortcuts || hasTransferHint) && (
        <View style={styles.toolsRow}>
          <LineSegment color={modeColors[boarding.line.mode]} />
          <View style={styles.tools}>
            {hasSearch && (
              <DeferredContent placeholderStyle={styles.searchPlaceholder}>
                <StopSearch query={query} onChange={onQueryChange} />
              </DeferredContent>
            )}
            {hasShortcuts && (
              <DeferredContent placeholderStyle={styles.shortcutsPlaceholder}>
                <RecentDestinations
                  destinations={recentDestinations}
                  selectedKey={selectedKey}
                  onSelect={onSelect}
                />
              </DeferredContent>
            )}
            {hasTransferHint && <TransferHint creditAgorot={creditAgorot} />}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  toolsRow: { flexDirection: "row", gap: spacing.md, paddingStart: spacing.lg },
  tools: { flex: 1, gap: spacing.md, paddingTop: spacing.md },
  searchPlaceholder: { height: sizes.control },
  shortcutsPlaceholder: { height: sizes.touchTarget }
});
