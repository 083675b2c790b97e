import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../Components/Button";
import { PageFrame } from "../../Components/PageFrame";
import { TabTitle } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useAccount } from "../../Providers/contexts";
import { BiometricRow } from "./BiometricRow";
import { NewPinForm } from "./NewPinForm";

export function LockSetup(): ReactNode {
  const { lock } = useAccount();
  const { biometric } = useStore(lock.settings);
  const finish = (): void => lock.finishSetup();
  const header = (
    <TabTitle title="App lock">
      <Button label={biometric ? "Done" : "Skip"} look="secondary" tight onPress={finish} />
    </TabTitle>
  );
  return (
    <PageFrame header={header}>
      <Words tone="muted">
        A lock stops anyone else who holds your phone from opening your truck. You can also add one later,
        under Account.
      </Words>
      <BiometricRow />
      <NewPinForm onSaved={finish} />
    </PageFrame>
  );
}
