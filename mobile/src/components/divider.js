import { StyleSheet, View } from "react-native";

import { colors } from "@/design/tokens";

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border }
});
