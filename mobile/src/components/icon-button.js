import { StyleSheet } from "react-native";

import { DirectionalIcon } from "@/components/directional-icon";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes } from "@/design/tokens";

export function IconButton({
  icon: Icon,
  label,
  isDirectional,
  isActive,
  style,
  ...touchableProps
}) {
  const color = isActive ? colors.onBright : colors.text;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isActive && styles.active, style]}
      {...touchableProps}
    >
      {isDirectional ? (
        <DirectionalIcon icon={Icon} color={color} />
      ) : (
        <Icon size={sizes.icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSolid
  },
  active: { backgroundColor: colors.accent }
});
