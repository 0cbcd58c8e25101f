import { getDistanceKm } from "@kavli/rules/distance";
import { useState } from "react";

import { useCurrentPosition } from "@/hooks/use-current-position";
import { useScreenActive } from "@/hooks/use-screen-active";

/** A field's input is { text } while the rider types, { stop }, or CURRENT_POSITION_INPUT. */
const CURRENT_POSITION_INPUT = { isCurrentPosition: true };
const EMPTY_INPUT = { text: "" };

const MIN_MOVEMENT_KM = 0.1;

/** Like `useCurrentPosition`, but keeps its position through a new reading and through GPS noise. */
function useStablePosition() {
  const { status, position, requestPosition } = useCurrentPosition({
    isEnabled: useScreenActive()
  });
  const [stablePosition, setStablePosition] = useState(null);
  const hasMoved =
    position && (!stablePosition || getDistanceKm(stablePosition, position) > MIN_MOVEMENT_KM);
  if (hasMoved) setStablePosition(position);
  const isAvailable = status === "locating" || status === "ready";
  return { status, isAvailable, position: isAvailable ? stablePosition : null, requestPosition };
}

/**
 * Holds the origin and destination fields, each { input, setInput, endpoint }. `endpoint` is null
 * until the field names a stop or a known position. The origin defaults to the rider's position.
 */
export function useEndpoints() {
  const { status, isAvailable, position, requestPosition } = useStablePosition();
  const [editedOriginInput, setOriginInput] = useState(null);
  const [destinationInput, setDestinationInput] = useState(EMPTY_INPUT);
  const originInput = editedOriginInput ?? (isAvailable ? CURRENT_POSITION_INPUT : EMPTY_INPUT);

  function createField(input, setInput) {
    return { input, setInput, endpoint: input.isCurrentPosition ? position : (input.stop ?? null) };
  }

  return {
    origin: createField(originInput, setOriginInput),
    destination: createField(destinationInput, setDestinationInput),
    positionStatus: status,
    selectCurrentPosition() {
      setOriginInput(null);
      requestPosition();
    },
    swapEndpoints() {
      setOriginInput(destinationInput);
      setDestinationInput(originInput);
    }
  };
}
