import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/design/tokens";
import { useDirection } from "@/hooks/use-direction";

/** An arrow or chevron that is mirrored in right-to-left languages. */
export function DirectionalIcon({ icon: Icon, size = sizes.icon, color = colors.textMuted }) {
  const isMirrored = useDirection() === "rtl";
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Icon size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] }
});
