import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../Components/Button";
import { Field } from "../../Components/Field";
import { Submit } from "../../Components/Submit";
import { appPinSchema } from "../../helper/formSchemas";
import { useAction } from "../../hooks/useAction";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useAccount } from "../../Providers/contexts";

/** Asks for whichever of the PIN and the biometric is on. */
export function ProveOwner({ label, onProved }: { label: string; onProved(): void }): ReactNode {
  const { lock } = useAccount();
  const { hasPin, biometric } = useStore(lock.settings);
  const sensor = useAction(() => lock.proveBiometric().then(onProved));
  const form = useCheckedForm({
    schema: appPinSchema,
    blank: { pin: "" },
    async onSubmit({ pin }): Promise<void> {
      form.setValue("pin", "");
      await lock.provePin(pin);
      onProved();
    },
  });

  const promptAtOnce = useEffectEvent(() => void (biometric && sensor.run()));
  useEffect(() => promptAtOnce(), []);

  return (
    <>
      {hasPin && <Field form={form} name="pin" label="App PIN" kind="pin" autoFocus={!biometric} />}
      {hasPin && <Submit form={form} label={label} />}
      {biometric && (
        <Button
          label="Use face or fingerprint"
          icon="finger-print"
          look={hasPin ? "secondary" : "primary"}
          onPress={sensor.run}
        />
      )}
    </>
  );
}
