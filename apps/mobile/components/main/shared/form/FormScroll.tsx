import { useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { ScrollToFieldContext } from "@/context/formScroll";

// Leaves room for the hint or error under a field, and for the label above it.
const CLEARANCE = 64;

export function FormScroll({ contentContainerStyle, children, ...rest }: ScrollViewProps): ReactNode {
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);

  function scrollToField(field: View): void {
    if (content.current === null) return;
    field.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - CLEARANCE) }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
