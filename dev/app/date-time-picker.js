import { getIsraelDate, getIsraelTime, getIsraelTimestamp } from "@kavli/rules/time";

import { colors, typography } from "@/design/tokens";
import { useUtcOffsets } from "@/rides/ride-hooks";

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  border: "none",
  background: "none",
  color: colors.text,
  colorScheme: "dark",
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize
};

/** The browser's date and time picker: an HTML input that holds Israel's local time. */
export function DateTimePicker({ label, value, onChange }) {
  const utcOffsets = useUtcOffsets();

  function handleChange({ target }) {
    const [date, time] = target.value.split("T");
    const timestamp = getIsraelTimestamp(date, time, utcOffsets);
    if (!Number.isNaN(timestamp)) onChange(timestamp);
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={`${getIsraelDate(value, utcOffsets)}T${getIsraelTime(value, utcOffsets).slice(0, 5)}`}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}
