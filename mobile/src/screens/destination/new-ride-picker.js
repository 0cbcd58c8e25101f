import { useNavigation } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useRideEngine, useStartRefusal } from "@/rides/ride-hooks";
import { DestinationPicker } from "@/screens/destination/destination-picker";
import { RefusalSheet } from "@/screens/scan/refusal-sheet";
import { openTicket } from "@/screens/ticket/open-ticket";

// A screen reader drops an announcement that is made during a screen transition.
const ANNOUNCEMENT_DELAY_MS = 700;

function announceRide({ toStopName, fareAgorot }, t, { formatName, formatPrice }) {
  const values = { stop: formatName(toStopName), price: formatPrice(fareAgorot) };
  AccessibilityInfo.announceForAccessibility(t("ride:destination.started", values));
}

/** The DestinationPicker that starts a ride at the scanned `validator`, or shows its refusal. */
export function NewRidePicker({ validator, canShowRefusal, ...pickerProps }) {
  const { t } = useTranslation("ride");
  const format = useFormat();
  const navigation = useNavigation();
  const engine = useRideEngine();
  const refusalCode = useStartRefusal({ isValidatorEnabled: validator.enabled });
  // The ride being started must not refuse itself as "ride_active".
  const [isStarting, setIsStarting] = useState(false);

  const startRide = useCallback(
    async (trip) => {
      setIsStarting(true);
      try {
        const ride = await engine.startRide({ validator, trip });
        openTicket(navigation, ride.id);
        setTimeout(() => announceRide(ride, t, format), ANNOUNCEMENT_DELAY_MS);
      } catch (error) {
        setIsStarting(false);
        throw error;
      }
    },
    [engine, validator, navigation, t, format]
  );

  return (
    <>
      <DestinationPicker {...pickerProps} onConfirm={startRide} />
      <RefusalSheet refusalCode={canShowRefusal && !isStarting ? refusalCode : null} />
    </>
  );
}
