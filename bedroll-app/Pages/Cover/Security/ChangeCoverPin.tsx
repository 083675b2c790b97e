import type { ReactNode } from "react";
import { Field } from "../../../Components/Field";
import { PageFrame } from "../../../Components/PageFrame";
import { Submit } from "../../../Components/Submit";
import { Words } from "../../../Components/Words";
import { coverPinChangeSchema } from "../../../helper/formSchemas";
import { useLink } from "../../../hooks/useCover";
import { useCoverPinForm } from "../../../hooks/useCoverPinForm";
import { useFinish } from "../../../hooks/useFinish";
import { useAccount } from "../../../Providers/contexts";
import { CoverTitle } from "../CoverTitle";
import type { VehiclePageProps } from "../forVehicle";
import { LinkBanner } from "../LinkBanner";

export function ChangeCoverPin({ vehicle }: VehiclePageProps): ReactNode {
  const { security } = useAccount().covers;
  const finish = useFinish();
  const isLive = useLink(vehicle.id) === "live";
  const form = useCoverPinForm(vehicle.serial, {
    schema: coverPinChangeSchema,
    blank: { old: "", pin: "", repeated: "" },
    blame: { bad_pin: "old" },
    onSubmit: ({ old, pin }) =>
      security.changePin(vehicle.id, old, pin).then(() => finish("Bluetooth PIN changed")),
  });

  return (
    <PageFrame header={<CoverTitle title="Bluetooth PIN" vehicleId={vehicle.id} />}>
      <LinkBanner vehicle={vehicle} />
      <Words tone="muted">Other phones will need the new PIN to work {vehicle.name}.</Words>
      <Field form={form} name="old" label="Old PIN" kind="pin" next="pin" />
      <Field form={form} name="pin" label="New PIN" kind="pin" hint="6 digits" next="repeated" />
      <Field form={form} name="repeated" label="Confirm PIN" kind="pin" />
      <Submit form={form} label="Change PIN" disabled={!isLive || form.lockedOut} />
    </PageFrame>
  );
}
