import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { palette } from "@/utils/palette";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export type TextFieldProps<Typed extends FieldValues, Parsed> = FieldProps<Typed, Parsed> &
  Omit<TextInputProps, "label" | "value" | "onChangeText" | "error">;

export function TextField<Typed extends FieldValues, Parsed>(
  props: TextFieldProps<Typed, Parsed>,
): ReactNode {
  const { control, name, label, hint, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <TextInput
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={error?.message ?? hint}
        dense
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        underlineColor={palette.muted}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={0}
        style={styles.input}
        contentStyle={styles.content}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: palette.clear, paddingHorizontal: 0 },
  content: { minHeight: 44 },
});
