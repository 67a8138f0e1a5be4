import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useEffect, type ComponentProps, type ReactNode } from "react";
import { Keyboard } from "react-native";
import type { TextInputProps } from "react-native-paper";

type Props = ComponentProps<typeof BottomSheetTextInput>;

/** The sheet rises only for its own kind of input, and only for a keyboard that it saw open. */
function SheetInput(props: Props): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return <BottomSheetTextInput {...props} />;
}

export const sheetInputProps: Pick<TextInputProps, "render"> = {
  render: (props) => <SheetInput {...(props as Props)} />,
};
