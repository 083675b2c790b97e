import type { Vehicle } from "@bedroll/contract";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button, IconButton } from "../../Components/Button";
import { Words } from "../../Components/Words";
import { isMoving } from "../../Cover/protocol";
import { stateWord } from "../../helper/coverWords";
import { SPACE } from "../../helper/tokens";
import { useCover, useLive } from "../../hooks/useCover";
import { useDueAlert } from "../../hooks/useMaintenance";
import { usePress } from "../../hooks/usePress";
import { themed } from "../../Providers/Palette";
import { ObstacleBanner } from "../Cover/ObstacleBanner";
import { PositionBar } from "../Cover/PositionBar";

/** Keeps Pause and obstacles in sight on every page but Control. No sheet or pop-up can cover it. */
export function CoverWatch({ vehicle, onControl }: { vehicle: Vehicle; onControl: boolean }): ReactNode {
  const styles = useStyles();
  const press = usePress(vehicle.id);
  const { isLive, motion, restingAt: pos = 0 } = useCover(vehicle.id);
  const obstacles = useLive(vehicle.id, (live) => live.obstacles);
  const [dismissed, setDismissed] = useState<number>();
  const isPopUpShown = useDueAlert(vehicle.id) !== undefined;
  if (!isLive || (onControl && !isPopUpShown)) return null;

  if (motion === "obstacle" && dismissed !== obstacles) {
    const dismiss = (
      <IconButton label="Dismiss" icon="close" tone="onRed" onPress={() => setDismissed(obstacles)} />
    );
    return (
      <ScrollView style={styles.obstacle} contentContainerStyle={styles.padded}>
        <ObstacleBanner
          key={obstacles}
          title={`Obstacle at ${vehicle.name}`}
          stoppedAt={pos}
          trailing={dismiss}
        />
      </ScrollView>
    );
  }
  if (!motion || !isMoving({ motion })) return null;
  return (
    <View style={[styles.bar, styles.padded]}>
      <View style={styles.position}>
        <PositionBar vehicleId={vehicle.id} size="label">
          <Words kind="label" tight numberOfLines={1}>
            {stateWord({ motion, pos })} {vehicle.name}
          </Words>
        </PositionBar>
      </View>
      <Button label="Pause" tight onPress={() => press("pause")} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  padded: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  obstacle: { flexGrow: 0, maxHeight: "45%" },
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.lg, backgroundColor: palette.card },
  position: { flex: 1 },
}));
