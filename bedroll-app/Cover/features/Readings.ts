import { CoverError } from "../CoverError";
import type { CoverParts } from "../parts";
import type { DeviceInfo, LogEntry } from "../protocol";

/** Reads what the cover knows about itself. */
export class Readings {
  constructor(
    private readonly parts: CoverParts,
    private readonly onInfo: (vehicleId: string, info: DeviceInfo) => void,
  ) {
    // A failure leaves the cached info, and the next connection asks again.
    parts.remote.events.on("linked", ({ id }) => void this.info(id).catch(() => {}));
  }

  async info(vehicleId: string): Promise<DeviceInfo> {
    const { info } = await this.parts.remote.line(vehicleId).session.ask({ cmd: "info" });
    this.parts.stores.readings.update(vehicleId, { info });
    this.onInfo(vehicleId, info);
    return info;
  }

  async counters(vehicleId: string): Promise<void> {
    const { remote, stores, ports } = this.parts;
    const { counters } = await remote.line(vehicleId).session.ask({ cmd: "counters" });
    stores.readings.update(vehicleId, { counters: { ...counters, readAt: ports.clock.now() } });
  }

  /** The whole log over one connection, or an error. */
  async log(vehicleId: string, onProgress: (entries: number) => void): Promise<LogEntry[]> {
    const { session } = this.parts.remote.line(vehicleId);
    const log: LogEntry[] = [];
    for (let from = 0; ;) {
      const { entries, next } = await session.ask({ cmd: "log", from });
      // A repeated page would double its entries, or never end.
      if (next !== null && next <= from) throw new CoverError("brokenLog");
      onProgress(log.push(...entries));
      if (next === null) return log;
      from = next;
    }
  }
}
