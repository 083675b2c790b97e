import type { ReactNode } from "react";
import { Field } from "../../Components/Field";
import { Submit } from "../../Components/Submit";
import { newAppPinSchema } from "../../helper/formSchemas";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useAccount } from "../../Providers/contexts";

export function NewPinForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { lock } = useAccount();
  const form = useCheckedForm({
    schema: newAppPinSchema,
    blank: { pin: "", repeated: "" },
    onSubmit: ({ pin }) => lock.setPin(pin).then(onSaved),
  });
  return (
    <>
      <Field form={form} name="pin" label="New app PIN" kind="pin" hint="4 to 6 digits" next="repeated" />
      <Field form={form} name="repeated" label="Confirm PIN" kind="pin" />
      <Submit form={form} label="Set PIN" />
    </>
  );
}
