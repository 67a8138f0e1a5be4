import { DefaultTheme, type Theme } from "@react-navigation/native";
// Under its other name, MD3LightTheme, this theme brings every Paper component into the bundle.
import { DefaultTheme as PaperTheme, type MD3Theme } from "react-native-paper";
import { palette } from "./palette";

export const materialTheme: MD3Theme = {
  ...PaperTheme,
  colors: {
    ...PaperTheme.colors,
    primary: palette.blueFill,
    onPrimary: palette.onFill,
    primaryContainer: palette.blueTint,
    secondaryContainer: palette.blueTint,
    background: palette.page,
    surface: palette.page,
    surfaceVariant: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.mutedText,
    outline: palette.border,
    error: palette.redText,
    backdrop: palette.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: palette.blueText,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.track,
    notification: palette.redText,
  },
};
