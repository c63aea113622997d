import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import NativeDatePicker from "@/services/device/NativeDatePicker";

import { describeOnPlatform } from "../../support/platform";
import { setTimeZone } from "../../support/timeZone";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function buildPicker(onSelect = jest.fn()) {
  return (
    <NativeDatePicker
      date="2027-01-12"
      maximumDate="2027-01-12"
      language="ja"
      accentColor="red"
      renderDialog={(calendar) => calendar}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function getNativeProps() {
  const nativePicker = Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

test("opens on the same calendar date west of UTC", async () => {
  setTimeZone("America/Los_Angeles");

  await render(buildPicker());

  expect(getNativeProps().value).toEqual(new Date("2027-01-12T12:00:00-08:00"));
});

test("reports a selection before 09:00 in Japan by its local date", async () => {
  const onSelect = jest.fn();
  await render(buildPicker(onSelect));

  getNativeProps().onValueChange({}, new Date("2027-01-08T00:30:00+09:00"));

  expect(onSelect).toHaveBeenCalledWith("2027-01-08");
});

describeOnPlatform("android", () => {
  test("does not reopen when its callbacks change", async () => {
    const { rerender } = await render(buildPicker());

    await rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
