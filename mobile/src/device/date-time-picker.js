import NativeDateTimePicker, {
  DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { colors } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";

const TIME_ZONE = "Asia/Jerusalem";

function openAndroidDialog(mode, value, onPick) {
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName: TIME_ZONE,
    is24Hour: true,
    onValueChange: (event, date) => onPick(date)
  });
}

/**
 * Picks a date and a time in Israel, whatever the phone's time zone. `value` and the argument of
 * `onChange` are timestamps. `label` is read by screen readers.
 */
export function DateTimePicker({ label, value, onChange }) {
  const { language, formatDateTime } = useFormat();

  if (Platform.OS === "ios") {
    return (
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        value={new Date(value)}
        timeZoneName={TIME_ZONE}
        locale={`${language}_IL@numbers=latn`}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(event, date) => onChange(date.getTime())}
      />
    );
  }

  // Android has no combined picker, so the time dialog follows the date dialog.
  function openDialogs() {
    openAndroidDialog("date", new Date(value), (pickedDate) => {
      openAndroidDialog("time", pickedDate, (pickedTime) => onChange(pickedTime.getTime()));
    });
  }

  return (
    <Touchable
      aria-label={`${label}, ${formatDateTime(value)}`}
      onPress={openDialogs}
      style={styles.button}
    >
      <AppText>{formatDateTime(value)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: "stretch", justifyContent: "center" }
});
