import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../Components/Button";
import { PageFrame } from "../../Components/PageFrame";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useAction } from "../../hooks/useAction";
import { useFinish } from "../../hooks/useFinish";
import { useAccount } from "../../Providers/contexts";
import { NewPinForm } from "../Lock/NewPinForm";
import { ProveOwner } from "../Lock/ProveOwner";

export function AppPin(): ReactNode {
  const { lock } = useAccount();
  const { hasPin } = useStore(lock.settings);
  const [proved, setProved] = useState(!lock.isOn);
  const finish = useFinish();
  const remove = useAction(() => lock.removePin().then(() => finish("App PIN removed")));

  return (
    <PageFrame header={<TitleBar title="App PIN" />}>
      <Words tone="muted">
        {proved
          ? "Bedroll asks for it when it starts, and after 5 minutes in the background."
          : "First, confirm it's you."}
      </Words>
      {proved ? (
        <NewPinForm onSaved={() => finish("App PIN saved")} />
      ) : (
        <ProveOwner label="Continue" onProved={() => setProved(true)} />
      )}
      {proved && hasPin && <Button label="Remove PIN" look="destructive" onPress={remove.run} />}
    </PageFrame>
  );
}
