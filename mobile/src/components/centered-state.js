import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

/** Centres a loading, empty or error state in the space that the content would fill. */
export function CenteredState({ children }) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl
  }
});
