import { isRideBillable } from "@kavli/rules/ride-history";
import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import {
  useActiveRide,
  useAreRidesLoaded,
  useEarlierDestinationIds,
  useRideEngine
} from "@/rides/ride-hooks";
import { ActiveRideCard } from "@/screens/home/active-ride-card";
import { FirstRideGuide } from "@/screens/home/first-ride-guide";
import { Greeting } from "@/screens/home/greeting";
import { OfflineStatus } from "@/screens/home/offline-status";
import { RecentRides } from "@/screens/home/recent-rides";
import { RideNotices } from "@/screens/home/ride-notices";
import { RideScreenLoader } from "@/screens/home/ride-screen-loader";
import { ScanButton } from "@/screens/home/scan-button";
import { SpendingCard } from "@/screens/home/spending-card";
import { NoticeList } from "@/screens/notices/notice-list";
import { SurveyBanner } from "@/screens/surveys/survey-banner";
import { useRecordedRides } from "@/screens/ticket/use-recorded-rides";

const HomeContent = memo(function HomeContent({ activeRide, rides, isLoaded }) {
  const engine = useRideEngine();
  const billableRides = rides.filter(isRideBillable);
  const hasRidden = useEarlierDestinationIds().length > 0 || billableRides.length > 0;
  return (
    <Screen isTab onRefresh={engine.synchronize} footer={<ScanButton />}>
      <View style={styles.header}>
        <Greeting />
        <OfflineStatus />
      </View>
      {activeRide && <ActiveRideCard ride={activeRide} />}
      <RideNotices />
      {isLoaded && <SpendingCard rides={rides} />}
      <NoticeList />
      <SurveyBanner />
      <RecentRides rides={billableRides} />
      {isLoaded && !hasRidden && <FirstRideGuide />}
      {isLoaded && <RideScreenLoader />}
    </Screen>
  );
});

export function HomeScreen() {
  // Home stays mounted under the ticket, which must be drawn first when a ride starts.
  const activeRide = useDeferredValue(useActiveRide());
  const rides = useDeferredValue(useRecordedRides());
  const isLoaded = useDeferredValue(useAreRidesLoaded());
  return <HomeContent activeRide={activeRide} rides={rides} isLoaded={isLoaded} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.sm }
});
