import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/types/icon";
import { palette } from "@/utils/palette";

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = palette.blue }: Props): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}
