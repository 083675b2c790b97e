import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { RowLine, spokenName, useRowStyles, type RowProps } from "./Row";
import { Touchable } from "./Touchable";

interface Props extends RowProps {
  onPress(): void;
  /** A chevron opens a page; a row that acts where it stands has none. */
  trailing?: IconName | null;
  destructive?: boolean;
  busy?: boolean;
}

export function MenuRow({
  onPress,
  trailing = "chevron-forward",
  destructive,
  busy,
  ...row
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={spokenName(row)}

      aria-busy={busy}
      disabled={row.disabled || busy}
      undimmed
      onPress={onPress}
      style={useRowStyles().card}
    >
      <RowLine {...row} tone={destructive ? "danger" : "text"}>
        {(trailing || busy) && <Icon name={trailing ?? "ellipse"} tone="muted" size={20} busy={busy} />}
      </RowLine>
    </Touchable>
  );
}
