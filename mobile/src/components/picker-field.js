import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Field, FieldBox } from "@/components/field";
import { Sheet } from "@/components/sheet";
import { Touchable } from "@/components/touchable";
import { colors, fonts, radii, sizes, spacing } from "@/design/tokens";

function renderItems(options) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** iOS draws the picker as a wheel. It opens in a sheet and reports its value on Done. */
function WheelPicker({ label, value, selectedLabel, onChange, options, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  function openSheet() {
    setDraftValue(value ?? options[0].value);
    setIsOpen(true);
  }

  function confirmValue() {
    setIsOpen(false);
    onChange(draftValue);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={selectedLabel} onPress={openSheet}>
        {children}
      </Touchable>
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Picker
          selectedValue={draftValue}
          onValueChange={setDraftValue}
          itemStyle={styles.wheelItem}
        >
          {renderItems(options)}
        </Picker>
        <Button label={t("actions.done")} onPress={confirmValue} />
      </Sheet>
    </>
  );
}

/** A transparent picker covers the field, so a press opens the system's own dialog. */
function DialogPicker({ label, value, onChange, options, children }) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

const SystemPicker = Platform.OS === "ios" ? WheelPicker : DialogPicker;

/** `options` is an array of { value, label }. `isCompact` draws a pill without its label. */
export function PickerField({ label, isCompact, value, onChange, options, icon, error, hint }) {
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field label={label} isLabelHidden={isCompact} error={error} hint={hint}>
      <SystemPicker
        label={label}
        value={value}
        selectedLabel={selectedLabel}
        onChange={onChange}
        options={options}
      >
        <FieldBox icon={icon} hasError={Boolean(error)} style={isCompact && styles.compactBox}>
          <AppText variant={isCompact ? "label" : "body"} style={styles.value}>
            {selectedLabel}
          </AppText>
          <ChevronDown size={sizes.icon} color={colors.textMuted} />
        </FieldBox>
      </SystemPicker>
    </Field>
  );
}

const styles = StyleSheet.create({
  compactBox: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  value: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { width: "100%", height: "100%", opacity: 0.002 },
  wheelItem: { color: colors.text, fontFamily: fonts.regular }
});
