import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../Components/Icon";
import { Touchable } from "../../../Components/Touchable";
import { Words } from "../../../Components/Words";
import { RADIUS, SPACE } from "../../../helper/tokens";
import { useLive } from "../../../hooks/useCover";
import { usePress } from "../../../hooks/usePress";
import { themed } from "../../../Providers/Palette";

const BUTTONS = [
  { button: "open", label: "Open", icon: "arrow-up" },
  { button: "pause", label: "Pause", icon: "pause" },
  { button: "close", label: "Close", icon: "arrow-down" },
] as const;

export function MotionButtons({ vehicleId }: { vehicleId: string }): ReactNode {
  const styles = useStyles();
  const press = usePress(vehicleId);
  const { link, waitingOn, motorFailed } = useLive(vehicleId, ({ link, waitingOn, motorFailed }) => ({
    link,
    waitingOn,
    motorFailed,
  }));

  return (
    <View style={styles.row}>
      {BUTTONS.map(({ button, label, icon }) => {
        const isPause = button === "pause";
        const disabled = link !== "live" || (motorFailed && !isPause);
        const enabledTone = isPause ? "page" : "onAmber";
        const tone = disabled ? "muted" : enabledTone;
        return (
          <Touchable
            key={button}
            aria-label={label}
            aria-busy={waitingOn === button}
            disabled={disabled}
            onPress={() => press(button)}
            style={[styles.button, isPause && styles.pause, disabled && styles.disabled]}
          >
            <Icon name={icon} tone={tone} size={30} busy={waitingOn === button} />
            <Words kind="section" tone={tone} tight>
              {label}
            </Words>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: "row", gap: SPACE.sm, padding: SPACE.lg },
  button: {
    flex: 1,
    height: 88,
    alignItems: "center",
    gap: 2,
    borderRadius: RADIUS.card,
    backgroundColor: palette.amber,
  },
  pause: { backgroundColor: palette.text },
  disabled: { backgroundColor: palette.raised },
}));
