import type { ReactNode } from "react";
import { PageFrame } from "../../Components/PageFrame";
import { Section } from "../../Components/Section";
import { SwitchRow } from "../../Components/SwitchRow";
import { CoverTitle } from "./CoverTitle";
import type { VehiclePageProps } from "./forVehicle";

export function Accessibility({ vehicle }: VehiclePageProps): ReactNode {
  return (
    <PageFrame header={<CoverTitle title="Accessibility" vehicleId={vehicle.id} />}>
      <Section title="Voice assistants">
        <SwitchRow label="Siri" icon="mic-outline" note="Coming soon" value={false} disabled />
        <SwitchRow label="Google Assistant" icon="mic-outline" note="Coming soon" value={false} disabled />
      </Section>
    </PageFrame>
  );
}
