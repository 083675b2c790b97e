import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed, usePalette } from "../Providers/Palette";
import { Icon, type IconName } from "./Icon";
import type { SwitchProps } from "./SwitchRow";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

interface Props extends SwitchProps {
  icon: IconName;
  litTone?: "accent" | "danger";
}

/** A switch that shares its line with others. */
export function SwitchTile({
  label,
  icon,
  value = false,
  disabled,
  litTone = "accent",
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = value ? litTone : "muted";
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}

      disabled={disabled}
      onPress={() => onChange?.(!value)}
      style={[styles.tile, value && { borderColor: palette[litTone] }]}
    >
      <View style={styles.state}>
        <Icon name={icon} tone={tone} size={20} />
        <Words kind="caption" tone={tone} tight>
          {value ? "On" : "Off"}
        </Words>
      </View>
      <Words kind="label" tight centered>
        {label}
      </Words>
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  state: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
}));
