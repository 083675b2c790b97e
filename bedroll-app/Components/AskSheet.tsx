import type { ReactNode } from "react";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

interface Props extends SheetProps {
  confirm: string;
  busy?: boolean;
  onConfirm(): void;
}

/** Asks before something that is hard to undo. Cancel is the prominent choice. */
export function AskSheet({ confirm, busy, onConfirm, ...sheet }: Props): ReactNode {
  return (
    <Sheet {...sheet} cancelLook="primary">
      <Button label={confirm} look="destructive" busy={busy} onPress={onConfirm} />
    </Sheet>
  );
}
