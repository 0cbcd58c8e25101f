import { useMemo } from "react";

import { useRides } from "@/rides/ride-hooks";

/** Returns the rides that count towards fares: all but those that the server refused. */
export function useRecordedRides() {
  const rides = useRides();
  return useMemo(() => rides.filter(({ syncState }) => syncState !== "refused"), [rides]);
}
