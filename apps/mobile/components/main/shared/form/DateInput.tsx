import { toDate, toDay, type Day } from "@ebike/core/day";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useContext, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, type View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { ScrollToFieldContext } from "@/context/formScroll";
import { useToday } from "@/context/today";
import { formatDay } from "@/utils/format";
import { palette } from "@/utils/palette";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Row";

export interface DateInputProps {
  /** A form focuses the first field that it refuses, which brings the error into view. */
  ref: Ref<{ focus: () => void }>;
  label: string;
  /** A day, or empty. */
  value: string;
  onChange: (value: string) => void;
  min?: Day;
  max?: Day;
}

function withinLimits(day: Day, min: Day | undefined, max: Day | undefined): Day {
  if (min !== undefined && day < min) return min;
  return max !== undefined && day > max ? max : day;
}

/** Android shows the picker as a dialog; iOS unfolds a calendar under the field. */
export function DateInput({ ref, label, value, onChange, min, max }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = value === "" ? t("form.date") : formatDay(value);
  // A journey west can put today before the purchase, and the picker throws when its limits cross.
  const earliest = min && withinLimits(min, undefined, max);
  const shown = withinLimits(value || today, earliest, max);
  const field = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => field.current && scrollToField?.(field.current) }));

  function toggle(): void {
    Keyboard.dismiss();
    // The calendar reports no tap on the day that it already shows.
    if (Platform.OS === "ios" && value !== shown) onChange(shown);
    setIsOpen(!isOpen);
  }

  function choose(_event: unknown, date: Date): void {
    if (Platform.OS === "android") setIsOpen(false);
    onChange(toDay(date));
  }

  return (
    <>
      <TouchableRipple
        ref={field}
        role="button"
        aria-label={label}
        aria-valuetext={text}
        onPress={toggle}
        style={styles.field}
      >
        <Row spread>
          <AppText>{text}</AppText>
          <Icon name="calendar" color={palette.mutedText} />
        </Row>
      </TouchableRipple>
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          themeVariant="light"
          value={toDate(shown)}
          minimumDate={earliest === undefined ? undefined : toDate(earliest)}
          maximumDate={max === undefined ? undefined : toDate(max)}
          onValueChange={choose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 44, justifyContent: "center", borderBottomWidth: 1, borderBottomColor: palette.muted },
});
