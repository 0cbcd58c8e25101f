import { Platform, StyleSheet, Text } from "react-native";

import { colors, typography } from "@/design/tokens";
import { useDirection } from "@/hooks/use-direction";

// Large variants scale less, as the system's own headings do, so that one word fits on a line.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, heading: 1.6, tab: 1.2 };

// Android ignores `writingDirection` and takes the direction from the first strong character.
const RIGHT_TO_LEFT_PREFIX = Platform.OS === "android" ? "\u200f" : null;

/** Text in the app's typeface and in the direction of the rider's language. */
export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  children,
  ...textProps
}) {
  const writingDirection = useDirection();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        variantStyles[variant],
        colorStyles[color],
        styles[writingDirection],
        isCentered && styles.centered,
        style
      ]}
      {...textProps}
    >
      {writingDirection === "rtl" && RIGHT_TO_LEFT_PREFIX}
      {children}
    </Text>
  );
}

const variantStyles = StyleSheet.create(typography);

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
);

const styles = StyleSheet.create({
  ltr: { writingDirection: "ltr" },
  rtl: { writingDirection: "rtl" },
  centered: { textAlign: "center" }
});
