import { useEffect, useState } from "react";
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { DeferredContent } from "@/components/deferred-content";
import { colors } from "@/design/tokens";
import { useDirection } from "@/hooks/use-direction";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { useScreenActive } from "@/hooks/use-screen-active";

const BAND_HEIGHT = 14;
const CHEVRON_PITCH = 28;
const CHEVRON_OUTLINE = "h12 l7 7 l-7 7 h-12 l7 -7 z";
const CYCLE_DURATION_MS = 700;

function createChevronPath(width) {
  const chevronCount = Math.ceil(width / CHEVRON_PITCH);
  const drawChevron = (_, index) => `M${index * CHEVRON_PITCH} 0 ${CHEVRON_OUTLINE}`;
  return Array.from({ length: chevronCount }, drawChevron).join(" ");
}

function Chevrons({ color }) {
  const width = useWindowDimensions().width + CHEVRON_PITCH;
  const isRightToLeft = useDirection() === "rtl";
  const isMotionReduced = useReducedMotion();
  const isMoving = useScreenActive() && !isMotionReduced;
  const [offset] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isMoving) return undefined;
    const animation = Animated.loop(
      Animated.timing(offset, {
        toValue: CHEVRON_PITCH,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true
      })
    );
    offset.setValue(0);
    animation.start();
    return () => animation.stop();
  }, [isMoving, offset]);

  const transform = [{ scaleX: isRightToLeft ? -1 : 1 }, { translateX: offset }];
  return (
    <Animated.View style={[styles.chevrons, { width, transform }]}>
      <Svg width={width} height={BAND_HEIGHT}>
        <Path d={createChevronPath(width)} fill={color} />
      </Svg>
    </Animated.View>
  );
}

/** Chevrons that travel in the reading direction, which a screenshot cannot reproduce. */
export function MovingBand({ color }) {
  return (
    <View aria-hidden style={styles.band}>
      <DeferredContent>
        <Chevrons color={color} />
      </DeferredContent>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: BAND_HEIGHT, overflow: "hidden", backgroundColor: colors.onBright },
  chevrons: { position: "absolute", start: -CHEVRON_PITCH }
});
