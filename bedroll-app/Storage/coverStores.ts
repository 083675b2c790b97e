import type { ReminderMinutes } from "@bedroll/contract";
import type { StoreApi } from "zustand/vanilla";
import type { AlertType, Counters, CoverConfig, DeviceInfo, Status } from "../Cover/protocol";
import { persisted, type Shelf } from "./persisted";
import { RecordStore } from "./RecordStore";

export interface MaintenanceAlert {
  raisedAt: number;
  /** The last status frame held it. */
  reported: boolean;
  acknowledged: boolean;
  dismissedAt: number | null;
}

/** What this phone keeps about each vehicle, by vehicle id. Times are in milliseconds. */
export interface CoverStores {
  lastUsed: StoreApi<{ vehicleId: string | null }>;
  links: RecordStore<{ bleId: string | null; bluetoothOff: boolean; pairingUntil: number }>;
  lastSeen: RecordStore<{ status?: Status; at: number }>;
  readings: RecordStore<{
    config?: CoverConfig;
    info?: DeviceInfo;
    counters?: Counters & { readAt: number };
  }>;
  alerts: RecordStore<Partial<Record<AlertType, MaintenanceAlert>>>;
  /** `minutes` is absent until this phone has a choice; `dueAt` is what the system was last given. */
  reminders: RecordStore<{ minutes?: ReminderMinutes; openedAt: number | null; dueAt: number | null }>;
  /** By serial, since a cover can lock before it is in the garage. */
  lockouts: RecordStore<{ from: number; until: number }>;
  forget(vehicleId: string, serial: string): void;
}

export function openCoverStores(shelf: Shelf): CoverStores {
  const stores: CoverStores = {
    lastUsed: persisted<{ vehicleId: string | null }>(shelf, "last-used", { vehicleId: null }),
    links: new RecordStore(shelf, "links", { bleId: null, bluetoothOff: false, pairingUntil: 0 }),
    lastSeen: new RecordStore(shelf, "last-seen", { at: 0 }),
    readings: new RecordStore(shelf, "readings", {}),
    alerts: new RecordStore(shelf, "alerts", {}),
    reminders: new RecordStore(shelf, "reminders", { openedAt: null, dueAt: null }),
    lockouts: new RecordStore(shelf, "lockouts", { from: 0, until: 0 }),
    forget(vehicleId, serial) {
      const { links, lastSeen, readings, alerts, reminders, lockouts } = stores;
      for (const store of [links, lastSeen, readings, alerts, reminders]) store.remove(vehicleId);
      lockouts.remove(serial);
    },
  };
  return stores;
}
