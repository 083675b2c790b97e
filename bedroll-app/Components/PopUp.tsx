import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { RADIUS, SPACE } from "../helper/tokens";
import { usePorts } from "../Providers/contexts";
import { themed } from "../Providers/Palette";
import { Button } from "./Button";
import { Overlay } from "./Overlays";
import { Words } from "./Words";

/** Long enough that a double tap on OK can't land on Open or Close underneath. */
const FADE_MS = 350;

interface Props {
  label: string;
  footnote: string;
  onClose(): void;
  children: ReactNode;
}

/** A card over the blurred page. */
export function PopUp({ label, footnote, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { clock } = usePorts();
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function close(): void {
    opacity.set(withTiming(0, { duration: FADE_MS }));
    clock.after(FADE_MS, onClose);
  }

  return (
    <Overlay onClose={close}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
        <ScrollView contentContainerStyle={styles.center}>
          <View role="alertdialog" aria-modal aria-label={label} style={styles.card}>
            {children}
            <Button label="OK" onPress={close} />
            <Words kind="caption" tone="muted" centered>
              {footnote}
            </Words>
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  center: { flexGrow: 1, justifyContent: "center", padding: SPACE.xl },
  card: {
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingTop: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
