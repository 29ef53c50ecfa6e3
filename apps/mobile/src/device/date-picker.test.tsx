import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

// jest-expo has no mock of Android's dialog modules, which the library reads when it loads.
const openDialog = jest.fn();
for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${name}Picker`] = { open: openDialog };
}
const { DatePicker } = require("./date-picker");

/** iOS shows the picker inline, and Android shows a button that opens the system's dialog. */
async function chooseValue(mode, date) {
  const control = screen.getByLabelText(/^Draft/);
  const timestamp = date.getTime();
  if (Platform.OS === "ios") return fireEvent(control, "change", { nativeEvent: { timestamp } });

  openDialog.mockResolvedValue({ action: `${mode}SetAction`, timestamp });
  return fireEvent.press(control);
}

test.each(["date", "time"])("reports the chosen %s", async (mode) => {
  const onChange = jest.fn();
  await render(
    <DatePicker label="Draft" mode={mode} onChange={onChange} value={new Date(2027, 0, 9, 19)} />,
  );

  await chooseValue(mode, new Date(2027, 0, 10, 20));

  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 10, 20)]]);
});
