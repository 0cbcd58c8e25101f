import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, withAlpha } from "@/design/tokens";

export function IconCircle({ icon: Icon, color = colors.accent, size = sizes.iconCircle }) {
  const circleStyle = { width: size, height: size, backgroundColor: withAlpha(color, 0.14) };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Icon size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill }
});
