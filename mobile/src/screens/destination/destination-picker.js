import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useRideEngine } from "@/rides/ride-hooks";
import { FareBar } from "@/screens/destination/fare-bar";
import { StopList } from "@/screens/destination/stop-list";
import { getDestinationKey, listDestinations } from "@/screens/destination/stop-list-items";
import { useFareQuoter } from "@/screens/destination/use-fare-quoter";
import { useRideAction } from "@/screens/ticket/use-ride-action";

function useQuotedDestinations(boarding, quoteTrip) {
  const destinations = useMemo(() => listDestinations(boarding), [boarding]);
  return useMemo(
    () =>
      destinations.map((destination) => ({ ...destination, quote: quoteTrip(destination.trip) })),
    [destinations, quoteTrip]
  );
}

/**
 * The stop list and the fare bar, for a new ride or for a change of `activeRide`.
 * `onConfirm(trip)` saves the choice and leaves the screen. `notice` shows below the list.
 */
export function DestinationPicker({
  boarding,
  activeRide,
  isNearestFirst = false,
  notice,
  onChangeBoarding,
  onConfirm
}) {
  const { t } = useTranslation("ride");
  const { clock } = useRideEngine();
  const bottomClearance = useBottomClearance();
  const { runAction, errorMessage } = useRideAction();
  const [selectedKey, setSelectedKey] = useState(null);
  const [hasFareChanged, setHasFareChanged] = useState(false);
  // The saved ride would reprice the list during the exit transition, so Confirm freezes its inputs.
  const [confirmedInputs, setConfirmedInputs] = useState(null);
  const isConfirmed = useRef(false);
  const liveInputs = useFareQuoter(activeRide);
  const inputs = confirmedInputs ?? liveInputs;
  const { rides, quoteTrip, currentRide } = inputs;
  const destinations = useQuotedDestinations(boarding, quoteTrip);
  const selected = destinations.find(({ key }) => key === selectedKey);

  const selectDestination = useCallback((key) => {
    Keyboard.dismiss();
    setSelectedKey(key);
    setHasFareChanged(false);
  }, []);

  const confirmSelection = useCallback(async () => {
    if (isConfirmed.current) return;
    // The timer that reprices the list can fire late, and the fare shown must be the one billed.
    const isOutdated =
      inputs.quoteTrip(selected.trip, clock.now()).fareAgorot !== selected.quote.fareAgorot;
    setHasFareChanged(isOutdated);
    if (isOutdated) return;
    isConfirmed.current = true;
    setConfirmedInputs(inputs);
    try {
      await onConfirm(selected.trip);
    } catch (error) {
      isConfirmed.current = false;
      setConfirmedInputs(null);
      throw error;
    }
  }, [inputs, selected, clock, onConfirm]);
  const handleConfirm = useCallback(
    () => runAction(confirmSelection),
    [runAction, confirmSelection]
  );

  return (
    <View style={styles.picker}>
      <StopList
        key={boarding.line.stops[boarding.stopIndex].code}
        boarding={boarding}
        destinations={destinations}
        rides={rides}
        // A station network has no line order.
        isNearestFirst={isNearestFirst || boarding.line.id === null}
        selectedKey={selectedKey}
        currentKey={currentRide && getDestinationKey(currentRide)}
        onSelect={selectDestination}
        onChangeBoarding={onChangeBoarding}
      />
      {notice && (
        <View style={[styles.notice, !selected && { paddingBottom: bottomClearance }]}>
          {notice}
        </View>
      )}
      {selected && (
        <FareBar
          quote={selected.quote}
          rides={rides}
          currentFareAgorot={currentRide?.fareAgorot}
          errorMessage={hasFareChanged ? t("destination.fareChanged") : errorMessage}
          onConfirm={handleConfirm}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list and the bar span the screen's side padding.
  picker: { flex: 1, overflow: "hidden", marginHorizontal: -spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }
});
