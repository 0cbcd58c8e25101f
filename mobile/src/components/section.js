import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { spacing } from "@/design/tokens";

export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
  title: { flex: 1 }
});
