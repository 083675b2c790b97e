import { useId, type ReactNode } from "react";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop, type PathProps } from "react-native-svg";
import { Body, BothSides } from "./Body";
import { CENTER, crossLine, depthOf, edgePath, jointsPath, sheetPath, VIEW_BOX } from "./geometry";
import { Load } from "./Load";
import { PAINT } from "./paint";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const RAIL = "M91 88L54 170";
/** Wide faint strokes under a lit bar, which cost less to move than a blur. */
const GLOW_WIDTHS = [20, 15, 11, 7];

interface Props {
  /** Percent open. */
  position: SharedValue<number>;
  red: boolean;
  white: boolean;
  obstacleAt?: number;
}

/** The truck from behind, with its cover where the cover says it is. It fills its parent. */
export function TruckBed({ position, red, white, obstacleAt }: Props): ReactNode {
  const sheen = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient id={sheen} gradientUnits="userSpaceOnUse" x1={60} y1={100} x2={260} y2={160}>
          <Stop offset={0} stopColor={PAINT.slat} />
          <Stop offset={0.4} stopColor={PAINT.slatShine} />
          <Stop offset={1} stopColor={PAINT.slat} />
        </LinearGradient>
      </Defs>
      <Body logoLit={red} />
      <Load lit={white} />

      <Rolling position={position} shape={sheetPath} fill={`url(#${sheen})`} />
      <Rolling position={position} shape={jointsPath} stroke={PAINT.black} strokeWidth={1.1} />
      <Path d="M95 78H225L230 89H90Z" fill={PAINT.black} />

      <G strokeLinecap="round">
        <BothSides>
          <Path d={RAIL} stroke={PAINT.black} strokeWidth={6} />
          {white &&
            GLOW_WIDTHS.map((width) => (
              <Path key={width} d={RAIL} stroke={PAINT.whiteOn} strokeWidth={width} opacity={0.12} />
            ))}
          <Path d={RAIL} stroke={white ? PAINT.whiteOn : PAINT.whiteOff} strokeWidth={white ? 3 : 1.5} />
        </BothSides>

        <Rolling position={position} shape={edgePath} stroke={PAINT.black} strokeWidth={8} />
        {red &&
          GLOW_WIDTHS.map((width) => (
            <Rolling
              key={width}
              position={position}
              shape={edgePath}
              inset={12}
              stroke={PAINT.lampOn}
              strokeWidth={width}
              opacity={0.16}
            />
          ))}
        <Rolling
          position={position}
          shape={edgePath}
          inset={12}
          stroke={red ? PAINT.lampOn : PAINT.lampOff}
          strokeWidth={3}
        />
      </G>

      {obstacleAt !== undefined && <ObstacleMark y={crossLine(depthOf(obstacleAt)).y + 15} />}
    </Svg>
  );
}

interface RollingProps extends PathProps {
  position: SharedValue<number>;
  shape(depth: number, inset: number): string;
  inset?: number;
}

function Rolling({ position, shape, inset = 0, ...path }: RollingProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: shape(depthOf(position.get()), inset) }));
  return <AnimatedPath animatedProps={animatedProps} {...path} />;
}

function ObstacleMark({ y }: { y: number }): ReactNode {
  return (
    <G transform={`translate(${CENTER} ${y})`}>
      <Circle r={23} fill={PAINT.lampOn} opacity={0.3} />
      <Circle r={15} fill={PAINT.lampOn} stroke={PAINT.whiteOn} strokeWidth={2} />
      <Path d="M0 -7V1.5M0 7v0.1" stroke={PAINT.whiteOn} strokeWidth={3.6} strokeLinecap="round" />
    </G>
  );
}
