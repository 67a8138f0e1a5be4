import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ComponentProps } from "react";
import type { TextInputProps } from "react-native-paper";

/** The sheet rises above the keyboard only for its own kind of input. */
export const sheetInputProps: Pick<TextInputProps, "render"> = {
  render: (props) => <BottomSheetTextInput {...(props as ComponentProps<typeof BottomSheetTextInput>)} />,
};
