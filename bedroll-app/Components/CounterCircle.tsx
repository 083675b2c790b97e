import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed, usePalette } from "../Providers/Palette";
import { Words } from "./Words";

interface Props {
  label: string;
  value: string | undefined;
  ring: "amber" | "muted" | "danger";
}

export function CounterCircle({ label, value, ring }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${label}: ${value ?? "not read yet"}`} style={styles.counter}>
      <View style={[styles.circle, { borderColor: usePalette()[ring] }]}>
        <Words kind="section" tight numberOfLines={1} adjustsFontSizeToFit>
          {value ?? "–"}
        </Words>
      </View>
      <Words kind="caption" tone="muted" tight centered>
        {label}
      </Words>
    </View>
  );
}

const useStyles = themed((palette) => ({
  counter: { flex: 1, gap: SPACE.sm },
  circle: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 5,
    backgroundColor: palette.card,
  },
}));
