import type { MaintenanceAlert } from "../../Storage/coverStores";
import type { CoverParts } from "../parts";
import { ALERT_TYPES, type AlertType } from "../protocol";

export interface Alerts {
  /** The pop-up was seen; the alert stays listed. */
  acknowledge(vehicleId: string, type: AlertType): void;
  dismiss(vehicleId: string, type: AlertType): void;
}

/** The cover repeats an alert in every frame, so only its return after a gap is a new occurrence. */
export function trackAlerts({ remote, stores, ports }: CoverParts): Alerts {
  function change(vehicleId: string, type: AlertType, fields: Partial<MaintenanceAlert>): void {
    stores.alerts.update(vehicleId, { [type]: { ...stores.alerts.get(vehicleId)[type], ...fields } });
  }

  remote.events.on("report", ({ vehicleId, status }) => {
    for (const type of ALERT_TYPES) {
      const reported = status.alerts.includes(type);
      if (reported === (stores.alerts.get(vehicleId)[type]?.reported ?? false)) continue;
      const fresh = { raisedAt: ports.clock.now(), acknowledged: false, dismissedAt: null };
      change(vehicleId, type, reported ? { reported, ...fresh } : { reported });
    }
  });

  return {
    acknowledge: (vehicleId, type) => change(vehicleId, type, { acknowledged: true }),
    dismiss: (vehicleId, type) =>
      change(vehicleId, type, { acknowledged: true, dismissedAt: ports.clock.now() }),
  };
}
