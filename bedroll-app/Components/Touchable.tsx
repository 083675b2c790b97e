import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TARGET } from "../helper/tokens";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  /** For a control that shows being disabled in its own way. */
  undimmed?: boolean;
  onPress(): void;
}

/** The base of every control: big enough for a thumb, and visibly pressed or disabled. */
export function Touchable({ style, undimmed, onPress, ...pressable }: Props): ReactNode {
  const dimmed = pressable.disabled && !undimmed && !pressable["aria-busy"];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, dimmed && styles.dimmed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.45 },
});
