import type { Vehicle } from "@bedroll/contract";
import type { ReactNode } from "react";
import { EmptyState } from "../../Components/EmptyState";
import { PopUp } from "../../Components/PopUp";
import { ALERT_WORDS } from "../../helper/coverWords";
import { useDueAlert } from "../../hooks/useMaintenance";
import { useAccount } from "../../Providers/contexts";

const ICONS = { water_blocked: "water", rail_service: "build", motor_failure: "flash-off" } as const;

export function AlertPopUp({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { alerts } = useAccount().covers;
  const type = useDueAlert(vehicle.id);
  if (!type) return null;

  const { title, advice } = ALERT_WORDS[type];
  return (
    <PopUp
      key={type}
      label={title}
      footnote={`It stays under Maintenance for ${vehicle.name}.`}
      onClose={() => alerts.acknowledge(vehicle.id, type)}
    >
      <EmptyState icon={ICONS[type]} title={title} text={advice} />
    </PopUp>
  );
}
