import type { ReactNode } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";
import { LOGO_PATH } from "../../helper/tokens";
import { CENTER } from "./geometry";
import { PAINT } from "./paint";

/** Draws its children on the left, and again mirrored on the right. */
export function BothSides({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <G transform={`translate(${2 * CENTER} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}

/** Everything that never moves: cab, bed walls, tailgate and wheels. */
export function Body({ logoLit }: { logoLit: boolean }): ReactNode {
  return (
    <>
      <Ellipse cx={CENTER} cy={252} rx={138} ry={9} fill={PAINT.black} opacity={0.3} />
      <Rect x={80} y={230} width={160} height={14} rx={4} fill={PAINT.black} />
      <BothSides>
        <Rect x={46} y={206} width={38} height={50} rx={9} fill={PAINT.liner} stroke={PAINT.trim} />
        <Path d="M56 240v13M65 240v14M74 240v13" stroke={PAINT.black} strokeWidth={2} />
        <Path d="M98 49H84" stroke={PAINT.trim} strokeWidth={4} />
        <Rect x={70} y={37} width={19} height={17} rx={5} fill={PAINT.shade} />
        <Rect x={72.5} y={39.5} width={14} height={12} rx={3} fill={PAINT.glass} />
      </BothSides>

      <Path d="M101 28H219L231 66V84H89V66Z" fill={PAINT.body} />
      <Path d="M124 6H196Q207 6 211 13L219 29H101L109 13Q113 6 124 6Z" fill={PAINT.highlight} />
      <Path
        d="M135 10l-4 14M160 10v14M185 10l4 14"
        stroke={PAINT.body}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d="M112 37H208Q212 37 213 41L219 62Q220 66 215 66H105Q100 66 101 62L107 41Q108 37 112 37Z"
        fill={PAINT.glass}
      />
      <Path d="M128 37h18l-16 29h-18zM152 37h6l-16 29h-6z" fill={PAINT.whiteOn} opacity={0.07} />
      <Rect x={147} y={31} width={26} height={3.5} rx={1.75} fill={PAINT.lampOff} />

      <Path d="M88 75H232Q236 75 238 79L282 172V180H38V172L82 79Q84 75 88 75Z" fill={PAINT.highlight} />
      <Path d="M38 177H282V218Q282 226 274 226H46Q38 226 38 218Z" fill={PAINT.body} />
      <Path d="M60 177V223H260V177" fill="none" stroke={PAINT.trim} strokeWidth={1.2} />
      <Rect x={72} y={194} width={176} height={23} rx={5} fill={PAINT.shade} />
      <Rect x={144} y={182} width={32} height={7} rx={3.5} fill={PAINT.trim} />
      <Path
        d={LOGO_PATH}
        transform="translate(146 191.5) scale(0.28)"
        fill="none"
        stroke={logoLit ? PAINT.lampOn : PAINT.highlight}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <BothSides>
        <Rect x={41} y={181} width={15} height={34} rx={4} fill={PAINT.lampOff} />
        <Rect x={41} y={195} width={15} height={6} fill={PAINT.highlight} />
      </BothSides>
      <Rect x={33} y={223} width={254} height={15} rx={6} fill={PAINT.trim} />
      <Rect x={128} y={226} width={64} height={8} rx={2} fill={PAINT.liner} />
    </>
  );
}
