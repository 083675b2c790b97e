import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Sheet } from "../../Components/Sheet";
import { SwitchRow } from "../../Components/SwitchRow";
import { useAction } from "../../hooks/useAction";
import { useBiometricsAvailable } from "../../hooks/useSystemAnswer";
import { useAccount } from "../../Providers/contexts";
import { ProveOwner } from "./ProveOwner";

export function BiometricRow(): ReactNode {
  const { lock } = useAccount();
  const { biometric } = useStore(lock.settings);
  const available = useBiometricsAvailable();
  const [proving, setProving] = useState(false);
  const toggle = useAction(() => {
    setProving(false);
    return lock.setBiometric(!biometric);
  });

  return (
    <>
      <SwitchRow
        label="Biometric unlock"
        icon="finger-print"
        note={available === false ? "Set up a face or fingerprint on this phone first" : undefined}
        disabled={!available && !biometric}
        value={biometric}
        onChange={() => (lock.isOn ? setProving(true) : toggle.run())}
      />
      {proving && (
        <Sheet title="Confirm it's you" onClose={() => setProving(false)}>
          <ProveOwner label="Continue" onProved={toggle.run} />
        </Sheet>
      )}
    </>
  );
}
