import type { ReactNode } from "react";
import { Field } from "../../Components/Field";
import { Submit } from "../../Components/Submit";
import { coverPinSchema } from "../../helper/formSchemas";
import { useCoverPinForm } from "../../hooks/useCoverPinForm";

export function CoverPinForm({
  serial,
  onPin,
}: {
  serial: string;
  onPin(pin: string): Promise<void>;
}): ReactNode {
  const form = useCoverPinForm(serial, {
    schema: coverPinSchema,
    blank: { pin: "" },
    blame: { bad_pin: "pin" },
    onSubmit: ({ pin }) => onPin(pin),
  });
  return (
    <>
      <Field
        form={form}
        name="pin"
        label="Bluetooth PIN"
        kind="pin"
        hint="6 digits. A new cover's PIN is printed in its manual."
      />
      <Submit form={form} label="Connect" disabled={form.lockedOut} />
    </>
  );
}
