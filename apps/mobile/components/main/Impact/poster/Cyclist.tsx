import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import { palette } from "@/utils/palette";

/** Stands on y = 0, centred on x = 0, about 380 wide and as tall. */
export function Cyclist(): ReactNode {
  return (
    <G fill="none" stroke={palette.navy} strokeLinecap="round" strokeLinejoin="round">
      {/* The far leg */}
      <Path d="M-52-208L-18-130-38-48H-14" strokeWidth={21} stroke={palette.blueText} />
      {/* Wheels, frame, saddle and handlebar */}
      <Circle cx={-118} cy={-72} r={68} strokeWidth={11} />
      <Circle cx={118} cy={-72} r={68} strokeWidth={11} />
      <Path
        d="M-118-72H-18L-52-186M-118-72L-43-156 80-182M118-72L70-212 96-222M-74-188H-32"
        strokeWidth={10}
      />
      {/* Battery and motor */}
      <Path d="M-18-72L82-172" strokeWidth={12} />
      <Path d="M14-106L62-154" strokeWidth={28} />
      <Circle cx={-18} cy={-72} r={10} strokeWidth={21} />
      {/* The rider */}
      <Path d="M-52-212L22-168 0-96H24" strokeWidth={23} />
      <Path d="M-50-214L16-172" strokeWidth={32} />
      <Path d="M-50-220Q-36-272 4-296" strokeWidth={48} />
      <Path d="M10-296L44-250 90-226" strokeWidth={17} />
      <Circle cx={40} cy={-342} r={23} fill={palette.navy} stroke="none" />
      <Path
        d="M8-346A32 30 0 0 1 68-354L78-348Z"
        fill={palette.onFill}
        stroke={palette.onFill}
        strokeWidth={4}
      />
    </G>
  );
}
