import { useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { colors, durations, radii, sizes, spacing } from "@/design/tokens";

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** The panel of a sheet. Dragging `header` down, far or fast, calls `onClose`. */
export function SheetSurface({ header, onClose, children }) {
  const [dragOffset] = useState(() => new Animated.Value(0));

  function followDrag({ translationY }) {
    dragOffset.setValue(Math.max(0, translationY));
  }

  function finishDrag({ translationY, velocityY }, isCompleted) {
    if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) onClose();
    // `onClose` may leave the sheet open, so the offset always returns to zero.
    Animated.timing(dragOffset, {
      toValue: 0,
      duration: durations.medium,
      useNativeDriver: true
    }).start();
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(followDrag)
    .onEnd(finishDrag);

  // A modal is a separate window on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
      <Animated.View style={[styles.panel, { transform: [{ translateY: dragOffset }] }]}>
        <GestureDetector gesture={dragGesture}>
          <View style={styles.dragArea}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radii.xl,
    borderTopEndRadius: radii.xl,
    backgroundColor: colors.surfaceSolid
  },
  dragArea: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  handle: {
    width: sizes.iconCircle,
    height: spacing.xs,
    alignSelf: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong
  }
});
