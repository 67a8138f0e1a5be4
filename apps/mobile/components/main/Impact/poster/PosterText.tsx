import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native-svg";
import { palette } from "@/utils/palette";
import { SVG_FONT } from "../../shared/svgFont";

export function PosterText(props: TextProps): ReactNode {
  return <Text fontFamily={SVG_FONT} fontWeight="500" fill={palette.onFill} {...props} />;
}
