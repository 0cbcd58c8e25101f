import { SECOND_MS } from "@kavli/rules/time";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "@/design/tokens";
import { useDevice } from "@/device/device-context";
import { useCurrentPosition } from "@/hooks/use-current-position";

export const TILE_TIMEOUT_MS = 10 * SECOND_MS;

const REGION_PADDING_FACTOR = 1.35;
const MIN_REGION_DEGREES = 0.005;

/** Returns the map region that contains all `legs`. */
function getRegion(legs) {
  const points = legs.flatMap((leg) => leg.path);
  function getRange(coordinate) {
    const values = points.map((point) => point[coordinate]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, Math.max(MIN_REGION_DEGREES, (max - min) * REGION_PADDING_FACTOR)];
  }
  const [latitude, latitudeDelta] = getRange("lat");
  const [longitude, longitudeDelta] = getRange("lon");
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** The map of `legs`. It renders nothing if the build has no map key, or if no tiles load in time. */
export function JourneyMap({ legs }) {
  const { MapView } = useDevice();
  const { position } = useCurrentPosition({ isEnabled: Boolean(MapView) });
  const [status, setStatus] = useState(MapView ? "loading" : "unavailable");
  const handleLoad = useCallback(() => setStatus("loaded"), []);

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("unavailable"), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === "unavailable") return null;
  return (
    <View style={styles.frame}>
      <MapView region={getRegion(legs)} legs={legs} riderPosition={position} onLoad={handleLoad} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: "40%",
    overflow: "hidden",
    borderRadius: radii.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.backgroundRaised
  }
});
