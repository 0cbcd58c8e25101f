import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useRideEngine, useStartRefusal } from "@/rides/ride-hooks";
import { openTicket } from "@/screens/ticket/open-ticket";

// A screen reader drops an announcement that is made during a screen transition.
const ANNOUNCEMENT_DELAY_MS = 700;

/** Returns `startRide(trip)` for the scanned `validator`, and the refusal that it would meet. */
export function useStartRide(validator) {
  const { t } = useTranslation("ride");
  const { formatName, formatPrice } = useFormat();
  const engine = useRideEngine();
  const refusalCode = useStartRefusal({ isValidatorEnabled: validator?.enabled });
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

  // The ride being started must not refuse itself as "ride_active".
  return { startRide, refusalCode: validator && !isStarting ? refusalCode : null };
}
