import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useRideEngine, useStartRefusal } from "@/rides/ride-hooks";
import { DestinationPicker } from "@/screens/destination/destination-picker";
import { RefusalSheet } from "@/screens/scan/refusal-sheet";
import { openTicket } from "@/screens/ticket/open-ticket";

// A screen reader drops an announcement that is made during a screen transition.
const ANNOUNCEMENT_DELAY_MS = 700;

/** The DestinationPicker that starts a ride at the scanned `validator`, or shows its refusal. */
export function NewRidePicker({ validator, canShowRefusal, ...pickerProps }) {
  const { t } = useTranslation("ride");
  const { formatName, formatPrice } = useFormat();
  const engine = useRideEngine();
  const refusalCode = useStartRefusal({ isValidatorEnabled: validator.enabled });
  // The ride being started must not refuse itself as "ride_active".
  const [isStarting, setIsStarting] = useState(false);

  function announceRide({ toStopName, fareAgorot }) {
    const values = { stop: formatName(toStopName), price: formatPrice(fareAgorot) };
    AccessibilityInfo.announceForAccessibility(t("destination.started", values));
  }

  async function startRide(trip) {
    setIsStarting(true);
    try {
      const ride = await engine.startRide({ validator, trip });
      openTicket(ride.id);
      setTimeout(() => announceRide(ride), ANNOUNCEMENT_DELAY_MS);
    } catch (error) {
      setIsStarting(false);
      throw error;
    }
  }

  return (
    <>
      <DestinationPicker {...pickerProps} onConfirm={startRide} />
      <RefusalSheet refusalCode={canShowRefusal && !isStarting ? refusalCode : null} />
    </>
  );
}
