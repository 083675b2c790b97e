import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADIUS } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { RowLine, spokenName, useRowStyles, type RowProps } from "./Row";
import { Touchable } from "./Touchable";

const TRAVEL = 20;

export interface SwitchProps extends RowProps {
  value: boolean | undefined;
  onChange?(value: boolean): void;
}

/** The whole row is the switch, so it can be hit with a glove on. */
export function SwitchRow({ value = false, onChange, ...row }: SwitchProps): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 120 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={spokenName(row)}
      aria-checked={value}

      disabled={row.disabled}
      undimmed
      onPress={() => onChange?.(!value)}
      style={useRowStyles().card}
    >
      <RowLine {...row}>
        <View style={[styles.track, value && styles.trackOn, row.disabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
        </View>
      </RowLine>
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  track: { width: 30 + TRAVEL, padding: 4, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.amber },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.onRed },
  thumbOn: { backgroundColor: palette.onAmber },
  disabled: { opacity: 0.35 },
}));
