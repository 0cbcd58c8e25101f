import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/divider";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes, spacing } from "@/design/tokens";

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider style={styles.divider} />}
      {child}
    </Fragment>
  ));
}

/** A translucent surface. With `isList`, it has no padding and draws a divider between children. */
export function Card({ onPress, isList = false, style, children, ...viewProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, isList ? styles.list : styles.padded, style]}
      {...viewProps}
    >
      {isList ? insertDividers(children) : children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  list: { overflow: "hidden" },
  divider: { marginHorizontal: spacing.lg }
});
