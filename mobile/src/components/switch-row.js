import { Switch } from "react-native";

import { ListRow } from "@/components/list-row";
import { colors, gradients } from "@/design/tokens";

const TRACK_COLORS = { false: colors.borderStrong, true: gradients.primary[1] };

export function SwitchRow({ title, value, onValueChange, isDisabled = false, ...rowProps }) {
  const control = (
    <Switch
      // React Native does not map `aria-label` on a Switch.
      accessibilityLabel={title}
      value={value}
      onValueChange={onValueChange}
      disabled={isDisabled}
      trackColor={TRACK_COLORS}
      thumbColor={colors.white}
      ios_backgroundColor={TRACK_COLORS.false}
    />
  );
  return <ListRow title={title} trailing={control} {...rowProps} />;
}
