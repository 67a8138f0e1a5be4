import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: number;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Stack({ gap = 12, grow, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}
