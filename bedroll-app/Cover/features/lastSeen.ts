import type { CoverParts } from "../parts";
import type { Status } from "../protocol";

const REFRESH_MS = 60_000;

/** Keeps what to show without a link. It skips most frames, which come ten a second. */
export function keepLastSeen({ remote, stores, ports }: CoverParts): void {
  function save(vehicleId: string, status: Status): void {
    stores.lastSeen.update(vehicleId, { status, at: ports.clock.now() });
  }

  remote.events.on("report", ({ vehicleId, status, before }) => {
    const isOld = ports.clock.now() - stores.lastSeen.get(vehicleId).at >= REFRESH_MS;
    if (before?.motion !== status.motion || isOld) save(vehicleId, status);
  });
  remote.events.on("unlinked", ({ id, session }) => {
    if (session.status) save(id, session.status);
  });
}
