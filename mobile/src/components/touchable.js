import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the button role that dims while pressed. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 }
});
