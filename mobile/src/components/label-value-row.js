import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { spacing } from "@/design/tokens";

/** `valueColor` is a key of `colors`. A screen reader speaks the label and value as one item. */
export function LabelValueRow({ label, value, isEmphasized = false, valueColor = "text" }) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isEmphasized ? "bodyStrong" : "body"}
        color={isEmphasized ? "text" : "textSoft"}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? "heading" : "bodyStrong"}
        color={valueColor}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: "62%" }
});
