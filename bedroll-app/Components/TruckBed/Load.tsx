import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import { BothSides } from "./Body";
import { sheetPath } from "./geometry";
import { PAINT } from "./paint";

/** The inside of the bed, which the cover rolls over. */
export function Load({ lit }: { lit: boolean }): ReactNode {
  return (
    <>
      <Path d={sheetPath(1)} fill={PAINT.liner} />
      <Path d="M101 110H219L243 170H77Z" fill={PAINT.floor} />
      <BothSides>
        <Path
          d="M114 110L96 170M132 110L121 170M151 110L147 170M92 88l9 22"
          stroke={PAINT.black}
          strokeWidth={1.5}
        />
      </BothSides>

      <Path d="M168 106H206L212 122H169Z" fill={PAINT.crate} />
      <Rect x={169} y={122} width={43} height={21} fill={PAINT.crateShade} />
      <Path d="M169 129H212M169 136H212M181 106l2 16M194 106l4 16" stroke={PAINT.black} opacity={0.35} />
      <Rect x={98} y={137} width={62} height={22} rx={11} fill={PAINT.canvas} />
      <Path d="M114 137q-4 11 0 22M144 137q4 11 0 22" fill="none" stroke={PAINT.crateShade} strokeWidth={4} />

      {lit && <Path d={sheetPath(1)} fill={PAINT.whiteOn} opacity={0.26} />}
    </>
  );
}
