import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Icon, type IconName } from "./Icon";
import { useHugeText, Words } from "./Words";

export interface RowProps {
  label: string;
  icon?: IconName;
  note?: string;
  disabled?: boolean;
}

export const spokenName = ({ label, note }: RowProps): string => (note ? `${label}, ${note}` : label);

/** The line that every kind of row starts with. Its children trail the label. */
export function RowLine({
  label,
  icon,
  note,
  disabled,
  tone = "text",
  children,
}: RowProps & { tone?: Tone; children?: ReactNode }): ReactNode {
  const styles = useRowStyles();
  const hugeText = useHugeText();
  return (
    <View style={styles.line}>
      {icon && !hugeText && <Icon name={icon} tone={disabled ? "muted" : tone} />}
      <View style={styles.words}>
        <Words kind="row" tone={disabled ? "muted" : tone}>
          {label}
        </Words>
        {note !== undefined && (
          <Words kind="caption" tone="muted">
            {note}
          </Words>
        )}
      </View>
      {children}
    </View>
  );
}

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={useRowStyles().card}>{children}</View>;
}

export const useRowStyles = themed((palette) => ({
  card: {
    minHeight: 56,
    justifyContent: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.row,
    backgroundColor: palette.card,
  },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
}));
