import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { ListRow } from "@/components/list-row";
import { Touchable } from "@/components/touchable";
import { colors, radii, sizes, spacing, withAlpha } from "@/design/tokens";

function RadioRow({ option, isSelected, ...radioProps }) {
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
      {isSelected && <Check size={sizes.iconSmall} strokeWidth={3} color={colors.onBright} />}
    </View>
  );
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      trailing={indicator}
      hasChevron={false}
      style={isSelected && styles.selectedRow}
      {...radioProps}
    />
  );
}

function Segment({ option, isSelected, ...radioProps }) {
  return (
    <Touchable style={[styles.segment, isSelected && styles.selectedSegment]} {...radioProps}>
      <AppText variant="label" color={isSelected ? "accent" : "textSoft"} isCentered>
        {option.label}
      </AppText>
    </Touchable>
  );
}

/**
 * A single choice among `options`, an array of { value, label, description?, accessibilityLabel? }.
 * `layout` is "list" or "segmented".
 */
export function ChoiceGroup({ label, value, onChange, options, layout = "list", ...fieldProps }) {
  const Choice = layout === "list" ? RadioRow : Segment;
  const choices = options.map((option) => (
    <Choice
      key={option.value}
      role="radio"
      aria-label={option.accessibilityLabel}
      aria-checked={option.value === value}
      option={option}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <Field label={label} {...fieldProps}>
      <View role="radiogroup" aria-label={label}>
        {layout === "list" ? (
          <Card isList>{choices}</Card>
        ) : (
          <View style={styles.segments}>{choices}</View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: withAlpha(colors.accent, 0.08) },
  indicator: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong
  },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
  segments: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md
  },
  selectedSegment: { backgroundColor: withAlpha(colors.accent, 0.16) }
});
