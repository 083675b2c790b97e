import { vehicleNameSchema, type Vehicle } from "@bedroll/contract";
import type { ReactNode } from "react";
import { AskSheet } from "../../Components/AskSheet";
import { Button } from "../../Components/Button";
import { Field } from "../../Components/Field";
import { Sheet } from "../../Components/Sheet";
import { Submit } from "../../Components/Submit";
import { useAction } from "../../hooks/useAction";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useAccount } from "../../Providers/contexts";

export type VehicleTask = "menu" | "rename" | "remove";

interface Props {
  vehicle: Vehicle;
  onClose(): void;
}

export function VehicleSheet({
  task,
  onTask,
  ...props
}: Props & { task: VehicleTask; onTask(task: VehicleTask): void }): ReactNode {
  if (task === "rename") return <Rename {...props} />;
  if (task === "remove") return <Remove {...props} />;
  return (
    <Sheet title={props.vehicle.name} text={props.vehicle.serial} onClose={props.onClose}>
      <Button label="Rename" icon="pencil-outline" look="secondary" onPress={() => onTask("rename")} />
      <Button label="Remove" icon="trash-outline" look="destructive" onPress={() => onTask("remove")} />
    </Sheet>
  );
}

function Rename({ vehicle, onClose }: Props): ReactNode {
  const { garage } = useAccount();
  const form = useCheckedForm({
    schema: vehicleNameSchema,
    blank: { name: vehicle.name },
    onSubmit: (change) => garage.change(vehicle.id, change).then(onClose),
  });
  return (
    <Sheet title={`Rename ${vehicle.name}`} onClose={onClose}>
      <Field form={form} name="name" label="Vehicle name" selectTextOnFocus />
      <Submit form={form} label="Save" />
    </Sheet>
  );
}

function Remove({ vehicle, onClose }: Props): ReactNode {
  const { garage } = useAccount();
  const remove = useAction(() => garage.remove(vehicle.id).finally(onClose));
  return (
    <AskSheet
      title={`Remove ${vehicle.name}?`}
      text="It leaves your garage on every phone. The cover keeps its PIN and settings, so you can add it again."
      confirm="Remove"
      busy={remove.busy}
      onConfirm={remove.run}
      onClose={onClose}
    />
  );
}
