import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Row } from "./Row";

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons drawn as pills, with the chosen one filled. */
export function ChoicePills<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <TouchableRipple
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          borderless
          onPress={() => onChange(choice.value)}
          style={[styles.pill, choice.value === value && styles.chosen]}
        >
          <AppText kind="label" centered style={choice.value === value && styles.chosenText}>
            {choice.label}
          </AppText>
        </TouchableRipple>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 44,
    minWidth: 56,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.blueFill, borderColor: palette.blueFill },
  chosenText: { color: palette.onFill },
});
