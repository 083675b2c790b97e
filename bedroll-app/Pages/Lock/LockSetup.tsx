import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Brand } from "../../Components/Brand";
import { Button } from "../../Components/Button";
import { PageFrame } from "../../Components/PageFrame";
import { useAccount } from "../../Providers/contexts";
import { BiometricRow } from "./BiometricRow";
import { NewPinForm } from "./NewPinForm";

export function LockSetup(): ReactNode {
  const { lock } = useAccount();
  const { biometric } = useStore(lock.settings);
  const finish = (): void => lock.finishSetup();
  return (
    <PageFrame layout="centered">
      <Brand
        title="App lock"
        text="Optional. It stops anyone else holding your phone from opening your truck."
      />
      <BiometricRow />
      <NewPinForm onSaved={finish} />
      <Button label={biometric ? "Continue without a PIN" : "Skip"} look="secondary" onPress={finish} />
    </PageFrame>
  );
}
