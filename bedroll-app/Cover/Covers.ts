import type { Vehicle } from "@bedroll/contract";
import type { CoverPins } from "../Storage/CoverPins";
import type { CoverStores } from "../Storage/coverStores";
import { trackAlerts, type Alerts } from "./features/alerts";
import { announceMotion, obstacleNoticeId } from "./features/announcements";
import { CoverSettings } from "./features/CoverSettings";
import { keepLastSeen } from "./features/lastSeen";
import { NearbyCovers } from "./features/NearbyCovers";
import { NewCover } from "./features/NewCover";
import { Readings } from "./features/Readings";
import { reminderNoticeId, Reminders } from "./features/Reminders";
import { Security } from "./features/Security";
import { Scanner } from "./link/Scanner";
import type { CoverParts, CoverPorts } from "./parts";
import type { DeviceInfo } from "./protocol";
import { Remote } from "./Remote";

/** Everything one account does over Bluetooth. It needs no server: the garage is handed in. */
export class Covers {
  readonly remote: Remote;
  readonly settings: CoverSettings;
  readonly readings: Readings;
  readonly security: Security;
  readonly reminders: Reminders;
  readonly alerts: Alerts;

  private readonly vehicles = new Map<string, Vehicle>();
  private readonly parts: CoverParts;

  constructor(
    ports: CoverPorts,
    readonly stores: CoverStores,
    pins: CoverPins,
    onInfo: (vehicleId: string, info: DeviceInfo) => void,
  ) {
    const link = { ports, stores, pins, scanner: new Scanner(ports) };
    this.remote = new Remote(link);
    const parts = (this.parts = { ...link, remote: this.remote, vehicles: this.vehicles });

    announceMotion(parts);
    keepLastSeen(parts);
    this.alerts = trackAlerts(parts);
    this.reminders = new Reminders(parts);
    this.security = new Security(parts);
    this.settings = new CoverSettings(parts);
    this.readings = new Readings(parts, (vehicleId, info) => {
      ports.crashReports.setFirmware(info.firmware);
      onInfo(vehicleId, info);
    });

    this.remote.live.subscribe(({ vehicleId }, before) => {
      if (vehicleId === before.vehicleId) return;
      ports.crashReports.setFirmware(this.vehicles.get(vehicleId ?? "")?.firmware ?? null);
    });
  }

  /** Takes the whole garage, erases what the phone kept for any other vehicle, and dials the last used. */
  setGarage(garage: Vehicle[]): void {
    const { ports, stores, pins } = this.parts;
    const removed = [...this.vehicles.values()].filter(({ id }) => !garage.some((kept) => kept.id === id));
    for (const vehicle of garage) this.vehicles.set(vehicle.id, vehicle);

    const lastUsed = garage.find(({ id }) => id === stores.lastUsed.getState().vehicleId) ?? null;
    if ((lastUsed?.id ?? null) !== this.remote.live.getState().vehicleId) this.remote.choose(lastUsed);

    for (const { id, serial } of removed) {
      this.vehicles.delete(id);
      stores.forget(id, serial);
      ports.handoff.eraseSharedFiles().catch(ports.crashReports.report);
      for (const notice of [reminderNoticeId(id), obstacleNoticeId(id)]) {
        ports.notifier.cancel(notice).catch(ports.crashReports.report);
      }
    }
    pins.keepOnly((id) => this.vehicles.has(id)).catch(ports.crashReports.report);
    for (const vehicle of garage) this.reminders.adopt(vehicle);
  }

  /** What one visit to Add cover works with. */
  beginAdding(): { nearby: NearbyCovers; newCover: NewCover } {
    return { nearby: new NearbyCovers(this.parts), newCover: new NewCover(this.parts) };
  }

  dispose(): void {
    this.remote.dispose();
    this.reminders.dispose();
  }
}
