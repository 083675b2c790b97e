import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { RADIUS } from "../helper/tokens";
import { themed, usePalette } from "../Providers/Palette";

interface Props {
  position: SharedValue<number>;
  color: "amber" | "danger" | "outline";
}

export function PositionTrack({ position, color }: Props): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: `${position.get() - 100}%` }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.track, { backgroundColor: usePalette()[color] }, slide]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    width: "100%",
    height: 10,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
    backgroundColor: palette.line,
  },
}));
