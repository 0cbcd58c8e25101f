import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { colors, sizes, spacing } from "@/design/tokens";

/** A short text after a small icon. `color` is a key of `colors`. */
export function IconText({ icon: Icon, color = "textSoft", text }) {
  return (
    <View style={styles.line}>
      <View aria-hidden>
        <Icon size={sizes.iconSmall} color={colors[color]} />
      </View>
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flexShrink: 1 }
});
