import { vehicleNameSchema } from "@bedroll/contract";
import type { ReactNode } from "react";
import { Field } from "../../../Components/Field";
import { MenuRow } from "../../../Components/MenuRow";
import { Submit } from "../../../Components/Submit";
import { useAction } from "../../../hooks/useAction";
import { useCheckedForm } from "../../../hooks/useCheckedForm";

interface Props {
  onFlash(): Promise<void>;
  onSave(name: string): Promise<void>;
}

export function NameStep({ onFlash, onSave }: Props): ReactNode {
  const flash = useAction(onFlash);
  const form = useCheckedForm({
    schema: vehicleNameSchema,
    blank: { name: "" },
    onSubmit: ({ name }) => onSave(name),
  });
  return (
    <>
      <MenuRow
        label="Flash the lights"
        note="Check that it's the right truck"
        icon="flash-outline"
        trailing="play-circle-outline"
        busy={flash.busy}
        onPress={flash.run}
      />
      <Field form={form} name="name" label="Vehicle name" hint="Up to 30 characters" />
      <Submit form={form} label="Save" />
    </>
  );
}
