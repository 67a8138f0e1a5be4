import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Leaves room for the hint or error under the focused field.
const CLEARANCE = 64;

export function FormScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}
