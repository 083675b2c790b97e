import type { ReactNode } from "react";
import { StyleSheet, Text, useWindowDimensions, type TextProps } from "react-native";
import { TIGHT_TEXT_SCALE, TYPE, type Tone } from "../helper/tokens";
import { usePalette } from "../Providers/Palette";

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
  /** Limits how far the system's text size may grow it. Titles are large already. */
  tight?: boolean;
}

export function Words({
  kind = "body",
  tone = "text",
  centered,
  tight = kind === "tabTitle" || kind === "title",
  style,
  ...text
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : undefined}
      testID={tight ? "tight-text" : undefined}
      style={[styles[kind], { color: usePalette()[tone] }, centered && styles.centered, style]}
      {...text}
    />
  );
}

/** Text is so large that pictures beside it should give up their room. */
export const useHugeText = (): boolean => useWindowDimensions().fontScale > 1.5;

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: "center" } });
