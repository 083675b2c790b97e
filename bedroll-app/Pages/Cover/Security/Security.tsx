import type { ReactNode } from "react";
import { MenuRow } from "../../../Components/MenuRow";
import { PageFrame } from "../../../Components/PageFrame";
import { Section } from "../../../Components/Section";
import { formatDay } from "../../../helper/format";
import { useAction } from "../../../hooks/useAction";
import { useLink } from "../../../hooks/useCover";
import { useAccount } from "../../../Providers/contexts";
import { ConfirmedRow } from "../../ConfirmedRow";
import { CoverTitle } from "../CoverTitle";
import type { VehiclePageProps } from "../forVehicle";
import { LinkBanner } from "../LinkBanner";
import { ReminderSection } from "./ReminderSection";
import { RemotesSection } from "./RemotesSection";

export function Security({ vehicle, navigation }: VehiclePageProps): ReactNode {
  const { id: vehicleId, name } = vehicle;
  const { security, readings } = useAccount().covers;
  const disabled = useLink(vehicleId) !== "live";
  const checkFirmware = useAction(async () => {
    const { firmware, firmwareDate } = await readings.info(vehicleId);
    return `Firmware ${firmware}, dated ${formatDay(firmwareDate)}`;
  });

  return (
    <PageFrame header={<CoverTitle title="Security" vehicleId={vehicleId} />}>
      <LinkBanner vehicle={vehicle} />
      <ReminderSection vehicleId={vehicleId} />
      <RemotesSection vehicle={vehicle} disabled={disabled} />
      <Section title="Cover">
        <MenuRow
          label="Change Bluetooth PIN"
          icon="keypad-outline"
          disabled={disabled}
          onPress={() => navigation.navigate("ChangeCoverPin", { vehicleId })}
        />
        <MenuRow
          label="Check firmware"
          icon="hardware-chip-outline"
          trailing="refresh"
          disabled={disabled}
          busy={checkFirmware.busy}
          onPress={checkFirmware.run}
        />
      </Section>
      <Section title="Can't be undone from the app">
        <ConfirmedRow
          label="Clear remotes"
          icon="trash-outline"
          disabled={disabled}
          title={`Clear all remotes for ${name}?`}
          text="Every key fob stops working until it's paired again. This can't be undone."
          onConfirm={() => security.clearRemotes(vehicleId).then(() => "All remotes were cleared")}
        />
        <ConfirmedRow
          label="Disable Bluetooth"
          icon="power-outline"
          disabled={disabled}
          title={`Disable Bluetooth on ${name}?`}
          text="The app will lose control of this cover until Bluetooth is turned back on at the cover itself."
          onConfirm={() =>
            security.disableBluetooth(vehicleId).then(() => navigation.popTo("Tabs", { screen: "Garage" }))
          }
        />
      </Section>
    </PageFrame>
  );
}
