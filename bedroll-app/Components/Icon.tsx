import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Tone } from "../helper/tokens";
import { usePalette } from "../Providers/Palette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** Shows a spinner in the same space. */
  busy?: boolean;
}

/** Always decoration: whatever holds it carries the name. */
export function Icon({ name, tone = "text", size = 22, busy }: Props): ReactNode {
  const color = usePalette()[tone];
  if (busy) return <ActivityIndicator aria-hidden color={color} style={{ width: size, height: size }} />;
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={{ height: size, lineHeight: size }} />
  );
}
