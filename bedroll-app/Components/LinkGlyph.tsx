import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Icon } from "./Icon";

/** Filled while the link is live, struck through while it isn't. */
export function LinkGlyph({ live }: { live: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={live ? "Connected" : "Not connected"}
      style={[styles.glyph, live && styles.live]}
    >
      <Icon name="bluetooth" tone={live ? "onAmber" : "muted"} size={18} />
      {!live && <View style={styles.strike} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  glyph: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
  live: { backgroundColor: palette.amber },
  strike: {
    position: "absolute",
    width: 24,
    height: 1.5,
    backgroundColor: palette.muted,
    transform: [{ rotate: "45deg" }],
  },
}));
