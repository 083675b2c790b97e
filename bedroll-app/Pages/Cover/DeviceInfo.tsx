import type { ReactNode } from "react";
import { FactCard } from "../../Components/FactCard";
import { PageFrame } from "../../Components/PageFrame";
import { Section } from "../../Components/Section";
import { formatDay } from "../../helper/format";
import { useDeviceInfo } from "../../hooks/useDeviceInfo";
import { CoverTitle } from "./CoverTitle";
import type { VehiclePageProps } from "./forVehicle";

export function DeviceInfo({ vehicle }: VehiclePageProps): ReactNode {
  const info = useDeviceInfo(vehicle);
  return (
    <PageFrame header={<CoverTitle title="Device info" vehicleId={vehicle.id} />}>
      <Section title="Cover">
        <FactCard facts={{ Model: info.model, "Device name": info.name, "Serial number": info.serial }} />
      </Section>
      <Section title="Versions">
        <FactCard
          facts={{
            Hardware: info.hardware,
            Firmware: info.firmware,
            "Firmware date": formatDay(info.firmwareDate),
          }}
        />
      </Section>
    </PageFrame>
  );
}
