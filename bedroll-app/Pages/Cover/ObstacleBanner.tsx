import { useEffect, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { Banner } from "../../Components/Banner";
import { describeObstacle } from "../../helper/coverWords";

interface Props {
  title: string;
  stoppedAt: number;
  trailing?: ReactNode;
}

export function ObstacleBanner({ title, stoppedAt, trailing }: Props): ReactNode {
  // It shakes into place, so it can be read from its first frame.
  const offset = useSharedValue(14);
  useEffect(() => offset.set(withSpring(0, { damping: 9, stiffness: 700, mass: 1 })), [offset]);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Animated.View style={shake}>
      <Banner urgent icon="warning" title={title} text={describeObstacle(stoppedAt)} trailing={trailing} />
    </Animated.View>
  );
}
