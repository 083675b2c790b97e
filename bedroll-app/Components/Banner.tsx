import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Words } from "./Words";

interface Props {
  icon: IconName;
  title?: string;
  text: string;
  /** Red, which is kept for obstacles. */
  urgent?: boolean;
  busy?: boolean;
  action?: ButtonProps;
  /** A small control at the end of the line. */
  trailing?: ReactNode;
}

export function Banner({ icon, title, text, urgent, busy, action, trailing }: Props): ReactNode {
  const styles = useStyles();
  const tone = urgent ? "onRed" : "text";
  return (
    <View role="alert" style={[styles.banner, urgent && styles.urgent]}>
      <View style={styles.line}>
        <Icon name={icon} tone={urgent ? "onRed" : "accent"} size={24} busy={busy} />
        <View accessible style={styles.words}>
          {title !== undefined && (
            <Words kind="row" tone={tone} tight>
              {title}
            </Words>
          )}
          <Words tone={tone} tight={title !== undefined}>
            {text}
          </Words>
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {action && <Button tight {...action} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  banner: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.row, backgroundColor: palette.amberWash },
  urgent: { backgroundColor: palette.red },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
  trailing: { margin: -SPACE.sm },
}));
