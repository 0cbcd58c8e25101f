import { HOUR_MS, MINUTE_MS } from "@kavli/rules/time";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";

import { ChoiceGroup } from "@/components/choice-group";
import { FieldBox } from "@/components/field";
import { useDevice } from "@/device/device-context";
import { useNow } from "@/rides/ride-hooks";

const TIME_MODES = ["now", "depart", "arrive"];

/** `value` is { mode, timestamp }. The timestamp is unused while the mode is "now". */
export function TimeFields({ value, onChange }) {
  const { t } = useTranslation("plan");
  const { DateTimePicker } = useDevice();
  const now = useNow(MINUTE_MS);

  function changeMode(mode) {
    const defaultTimestamp = mode === "arrive" ? now + HOUR_MS : now;
    onChange({ mode, timestamp: value.mode === "now" ? defaultTimestamp : value.timestamp });
  }

  return (
    <>
      <ChoiceGroup
        label={t("time.label")}
        isLabelHidden
        layout="segmented"
        options={TIME_MODES.map((mode) => ({ value: mode, label: t(`time.${mode}`) }))}
        value={value.mode}
        onChange={changeMode}
      />
      {value.mode !== "now" && (
        <FieldBox icon={Clock}>
          <DateTimePicker
            label={t("time.pickerLabel")}
            value={value.timestamp}
            onChange={(timestamp) => onChange({ ...value, timestamp })}
          />
        </FieldBox>
      )}
    </>
  );
}
