import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { DateTimePicker } from "@/device/date-time-picker";

import { renderScreen } from "../../../../test/mobile/render.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() }
}));

const PICKED_DATE = new Date("2027-01-11T10:00:00+02:00");
const PICKED_TIME = new Date("2027-01-11T18:30:00+02:00");

async function renderPicker(operatingSystem) {
  jest.replaceProperty(Platform, "OS", operatingSystem);
  const onChange = jest.fn();
  await renderScreen(
    <DateTimePicker label="When" value={Date.parse("2027-01-10T08:00Z")} onChange={onChange} />
  );
  return { picker: screen.getByLabelText(/When/), onChange };
}

test("on iOS it picks a timestamp in Israel's time zone", async () => {
  const { picker, onChange } = await renderPicker("ios");
  fireEvent(picker, "valueChange", {}, PICKED_TIME);
  expect(picker).toHaveProp("timeZoneName", "Asia/Jerusalem");
  expect(onChange).toHaveBeenCalledWith(PICKED_TIME.getTime());
});

test("on Android the time dialog opens on the date that the date dialog picked", async () => {
  const { picker, onChange } = await renderPicker("android");
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) =>
    onValueChange({}, mode === "date" ? PICKED_DATE : PICKED_TIME)
  );
  fireEvent.press(picker);
  expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
    { mode: "date", timeZoneName: "Asia/Jerusalem" },
    { mode: "time", timeZoneName: "Asia/Jerusalem", value: PICKED_DATE }
  ]);
  expect(onChange.mock.calls).toEqual([[PICKED_TIME.getTime()]]);
});
