import { useState, type ReactNode } from "react";
import { AskSheet } from "../Components/AskSheet";
import { MenuRow } from "../Components/MenuRow";
import type { RowProps } from "../Components/Row";
import { useAction } from "../hooks/useAction";

interface Props extends RowProps {
  title: string;
  text: string;
  onConfirm(): Promise<string | void>;
}

/** A destructive row that asks first. */
export function ConfirmedRow({ title, text, onConfirm, ...row }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const action = useAction(() => onConfirm().finally(close));
  return (
    <>
      <MenuRow {...row} destructive trailing={null} onPress={() => setAsking(true)} />
      {asking && (
        <AskSheet
          title={title}
          text={text}
          confirm={row.label}
          busy={action.busy}
          onConfirm={action.run}
          onClose={close}
        />
      )}
    </>
  );
}
