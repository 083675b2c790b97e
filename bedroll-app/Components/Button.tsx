import type { ReactNode } from "react";
import { RADIUS, SPACE, type Tone } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

const TONES = {
  primary: "onAmber",
  secondary: "text",
  quiet: "accent",
  destructive: "danger",
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  tight?: boolean;
}

export function Button({
  label,
  onPress,
  look = "primary",
  icon,
  busy,
  disabled,
  tight,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[look]]}
    >
      {(icon || busy) && <Icon name={icon ?? "ellipse"} tone={TONES[look]} busy={busy} />}
      <Words kind="row" tone={TONES[look]} tight={tight} centered style={styles.label}>
        {label}
      </Words>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  onPress,
}: {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().icon}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.amber },
  secondary: { backgroundColor: palette.raised },
  quiet: { paddingHorizontal: SPACE.sm },
  destructive: { borderWidth: 1, borderColor: palette.danger },
  icon: { alignItems: "center" },
}));
