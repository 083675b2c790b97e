import type { Vehicle } from "@bedroll/contract";
import type { ReactNode } from "react";
import { Button } from "../../Components/Button";
import { EmptyState } from "../../Components/EmptyState";
import { PopUp } from "../../Components/PopUp";
import { Words } from "../../Components/Words";
import { ALERT_WORDS } from "../../helper/coverWords";
import { useDueAlert } from "../../hooks/useMaintenance";
import { useAccount } from "../../Providers/contexts";

const ICONS = { water_blocked: "water", rail_service: "build", motor_failure: "flash-off" } as const;

export function AlertPopUp({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { alerts } = useAccount().covers;
  const type = useDueAlert(vehicle.id);
  if (!type) return null;

  const { title, advice } = ALERT_WORDS[type];
  const close = (): void => alerts.acknowledge(vehicle.id, type);
  return (
    <PopUp label={title} onClose={close}>
      <EmptyState icon={ICONS[type]} title={title} text={advice} />
      <Button label="OK" onPress={close} />
      <Words kind="caption" tone="muted" centered>
        It stays under Maintenance for {vehicle.name}.
      </Words>
    </PopUp>
  );
}
