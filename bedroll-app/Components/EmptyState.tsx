import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Words } from "./Words";

interface Props {
  icon?: IconName;
  /** In place of the icon. */
  picture?: ReactNode;
  busy?: boolean;
  title: string;
  text?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon = "ellipse", picture, busy, title, text, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {picture ?? (
        <View style={styles.badge}>
          <Icon name={icon} tone="accent" size={32} busy={busy} />
        </View>
      )}
      <View aria-live="polite" style={styles.words}>
        <Words kind="section" centered>
          {title}
        </Words>
        {text !== undefined && (
          <Words tone="muted" centered>
            {text}
          </Words>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  badge: { padding: 20, borderRadius: RADIUS.pill, backgroundColor: palette.amberWash },
  words: { gap: SPACE.xs, width: "100%", maxWidth: 300 },
}));
