import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { PositionTrack } from "../../Components/PositionTrack";
import { SPACE, TIGHT_TEXT_SCALE, TYPE } from "../../helper/tokens";
import { useCover, useGlidingPosition, usePercent } from "../../hooks/useCover";
import { themed } from "../../Providers/Palette";

interface Props {
  vehicleId: string;
  size: "title" | "label";
  /** The words that stand opposite the percentage. */
  children: ReactNode;
}

export function PositionBar({ vehicleId, size, children }: Props): ReactNode {
  const styles = useStyles();
  const { isLive, motion } = useCover(vehicleId);
  const liveColor = motion === "obstacle" ? "danger" : "amber";
  return (
    <View>
      <View style={[styles.words, size === "title" && styles.besideLarge]}>{children}</View>
      <Reading vehicleId={vehicleId} size={size}>
        <PositionTrack position={useGlidingPosition(vehicleId)} color={isLive ? liveColor : "outline"} />
      </Reading>
    </View>
  );
}

/** All that renders for a position frame, which is why it uses the bare View and Text. */
function Reading({ vehicleId, size, children }: Props): ReactNode {
  const styles = useStyles();
  const percent = usePercent(vehicleId);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Cover position"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={[styles.percent, styles[size]]}>
        {percent === undefined ? "–" : `${percent}%`}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  words: { marginBottom: SPACE.xs, marginRight: 56 },
  besideLarge: { marginRight: 88 },
  percent: { position: "absolute", right: 0, bottom: "100%", marginBottom: SPACE.xs, color: palette.text },
  title: TYPE.title,
  label: TYPE.label,
}));
