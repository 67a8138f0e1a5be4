import { toDate, toDay } from "@ebike/core/day";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { IS_ANDROID, phone } from "./phone";
import { press } from "./rider";

function dayOrNone(timestamp) {
  return timestamp === undefined ? undefined : toDay(timestamp);
}

/** Opens a date field, and gives the day and the limits that the system's picker was handed. */
export async function openDatePicker(label) {
  await press(label);
  const picker = IS_ANDROID ? phone.dateDialog : screen.getByTestId("date-picker").props;
  const { date = picker.value, minimumDate, maximumDate } = picker;
  return { day: toDay(date), min: dayOrNone(minimumDate), max: dayOrNone(maximumDate) };
}

export function pickDay(day) {
  const picked = { timestamp: toDate(day).getTime(), utcOffset: 0 };
  return act(async () => {
    if (IS_ANDROID) phone.dateDialog.answer({ action: "dateSetAction", ...picked });
    else fireEvent(screen.getByTestId("date-picker"), "change", { nativeEvent: picked });
  });
}
