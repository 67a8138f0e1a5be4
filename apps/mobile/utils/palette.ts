/** The `…Text` shades give small text, and fills behind white text, a contrast of 4.5:1. */
export const palette = {
  page: "#FFFFFF",
  card: "#F5F5F5",
  track: "#E0E0E0",
  border: "#BDBDBD",
  text: "#212121",
  muted: "#757575",
  mutedText: "#616161",
  onFill: "#FFFFFF",
  clear: "transparent",
  scrim: "rgba(33, 33, 33, 0.45)",
  shadow: "rgba(0, 0, 0, 0.12)",
  blue: "#2196F3",
  blueFill: "#1976D2",
  blueText: "#1565C0",
  blueTint: "#E3F2FD",
  blueLight: "#90CAF9",
  navy: "#0A2A5E",
  gold: "#FFC107",
  green: "#4CAF50",
  greenText: "#2E7D32",
  greenTint: "#EDF7EE",
  amber: "#FF9800",
  amberText: "#92400E",
  amberTint: "#FEF3C7",
  red: "#F44336",
  redText: "#C62828",
  redTint: "#FEE2E2",
} as const;

export const tones = {
  neutral: { edge: palette.muted, text: palette.mutedText, tint: palette.card },
  info: { edge: palette.blue, text: palette.blueText, tint: palette.blueTint },
  good: { edge: palette.green, text: palette.greenText, tint: palette.greenTint },
  warning: { edge: palette.amber, text: palette.amberText, tint: palette.amberTint },
  danger: { edge: palette.red, text: palette.redText, tint: palette.redTint },
} as const;

export type Tone = keyof typeof tones;
