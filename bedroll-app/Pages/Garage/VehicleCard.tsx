import type { Vehicle } from "@bedroll/contract";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { IconButton } from "../../Components/Button";
import { Icon } from "../../Components/Icon";
import { Touchable } from "../../Components/Touchable";
import { useHugeText, Words } from "../../Components/Words";
import { RADIUS, SPACE } from "../../helper/tokens";
import { useLink } from "../../hooks/useCover";
import { useVehicleSummary } from "../../hooks/useVehicleSummary";
import { themed } from "../../Providers/Palette";
import { LiveTruck } from "../Cover/LiveTruck";
import type { VehicleTask } from "./VehicleSheet";

const SWIPE_TASKS = [
  { task: "rename", label: "Rename", icon: "pencil", tone: "text" },
  { task: "remove", label: "Remove", icon: "trash", tone: "onRed" },
] as const;

interface Props {
  vehicle: Vehicle;
  onOpen(): void;
  onTask(task: VehicleTask): void;
}

export function VehicleCard({ vehicle, onOpen, onTask }: Props): ReactNode {
  const styles = useStyles();
  const hugeText = useHugeText();
  const summary = useVehicleSummary(vehicle);
  const isLive = useLink(vehicle.id) === "live";
  // The release that ends a swipe also counts as a press.
  const [swiped, setSwiped] = useState(false);

  const renderTasks = (_progress: unknown, _offset: unknown, row: SwipeableMethods): ReactNode => (
    <View aria-hidden={!swiped} style={styles.tasks}>
      {SWIPE_TASKS.map(({ task, label, icon, tone }) => (
        <Touchable
          key={task}
          disabled={!swiped}
          undimmed
          onPress={() => {
            row.close();
            onTask(task);
          }}
          style={[styles.task, styles[task]]}
        >
          <Icon name={icon} tone={tone} />
          <Words kind="caption" tone={tone} tight>
            {label}
          </Words>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderTasks}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.card}
    >
      <Touchable onPress={() => swiped || onOpen()} style={styles.main}>
        {!hugeText && (
          <View style={styles.truck}>
            <LiveTruck vehicleId={vehicle.id} />
          </View>
        )}
        <View style={styles.words}>
          <Words kind="section">{vehicle.name}</Words>
          <Words kind="caption" tone="muted">
            {vehicle.serial}
          </Words>
          <Words kind="caption" tone={isLive ? "accent" : "muted"}>
            {summary}
          </Words>
        </View>
      </Touchable>
      <IconButton
        label={`Options for ${vehicle.name}`}
        icon="ellipsis-vertical"
        tone="muted"
        onPress={() => onTask("menu")}
      />
    </Swipeable>
  );
}

const useStyles = themed((palette) => ({
  frame: { borderRadius: RADIUS.card },
  card: { flexDirection: "row", alignItems: "center", backgroundColor: palette.card },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
    paddingLeft: SPACE.lg,
  },
  truck: { width: 76, height: 72 },
  words: { flex: 1, gap: 2 },
  tasks: { flexDirection: "row" },
  task: { width: 80, alignItems: "center", gap: SPACE.xs },
  rename: { backgroundColor: palette.raised },
  remove: { backgroundColor: palette.red },
}));
