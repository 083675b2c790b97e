import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { LOGO_PATH } from "../helper/tokens";
import { usePalette } from "../Providers/Palette";

export function Logo({ size, color = "amber" }: { size: number; color?: "amber" | "outline" }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size * 0.62} viewBox="0 19 100 62">
      <Path d={LOGO_PATH} stroke={usePalette()[color]} strokeWidth={8} strokeLinecap="round" fill="none" />
    </Svg>
  );
}
