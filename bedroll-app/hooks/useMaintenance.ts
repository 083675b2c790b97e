import { useState } from "react";
import { toLogFile } from "../Cover/features/logFile";
import { ALERT_TYPES, isMoving, type AlertType } from "../Cover/protocol";
import { useAccount, usePorts } from "../Providers/contexts";
import type { MaintenanceAlert } from "../Storage/coverStores";
import { useAction, type Action } from "./useAction";
import { useLive } from "./useCover";
import { useCoverRecord } from "./useCoverRecord";

export function useActiveAlerts(vehicleId: string): (MaintenanceAlert & { type: AlertType })[] {
  const alerts = useCoverRecord((stores) => stores.alerts, vehicleId);
  return ALERT_TYPES.flatMap((type) => {
    const alert = alerts[type];
    return alert && alert.dismissedAt === null ? { ...alert, type } : [];
  });
}

export function useShareLog(vehicleId: string): Action & { entriesRead: number } {
  const { readings } = useAccount().covers;
  const { handoff, clock } = usePorts();
  const [entriesRead, setEntriesRead] = useState(0);

  const action = useAction(async () => {
    setEntriesRead(0);
    const info = await readings.info(vehicleId);
    const { name, text } = toLogFile(info, await readings.log(vehicleId, setEntriesRead), clock.now());
    await handoff.shareFile(name, text);
  });
  return { ...action, entriesRead };
}

/** The alert whose pop-up should be up now. It waits for the cover to stop, so that it never hides Pause. */
export function useDueAlert(vehicleId: string): AlertType | undefined {
  const moving = useLive(vehicleId, ({ status, waitingOn }) => isMoving(status) || waitingOn !== null);
  const alerts = useActiveAlerts(vehicleId);
  return moving ? undefined : alerts.find(({ acknowledged }) => !acknowledged)?.type;
}
