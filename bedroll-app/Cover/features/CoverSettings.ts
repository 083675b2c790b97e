import { createStore } from "zustand/vanilla";
import type { CoverParts } from "../parts";
import { isSwitch, type CoverConfig, type Settings } from "../protocol";

/** Sends every setting and switch the same way: shown at once, sent in turn, put back on failure. */
export class CoverSettings {
  /** Values that the owner chose and the cover has not confirmed. */
  readonly drafts = createStore<Partial<Settings>>(() => ({}));

  constructor(private readonly parts: CoverParts) {
    parts.remote.events.on("linked", ({ id, session }) => {
      const keep = (config: CoverConfig): void => parts.stores.readings.update(id, { config });
      session.events.on("config", keep);
      session.ask({ cmd: "config" }).then(
        (reply) => keep(reply.config),
        () => {}, // The session reads it back or drops the link.
      );
    });
  }

  /** While one value is on its way, later ones replace each other, and the first call reports for all. */
  async change<K extends keyof Settings>(vehicleId: string, key: K, chosen: Settings[K]): Promise<void> {
    const { session } = this.parts.remote.line(vehicleId);
    const isSending = this.drafts.getState()[key] !== undefined;
    this.drafts.setState({ [key]: chosen });
    if (isSending) return;

    try {
      let value: Settings[K];
      do {
        value = this.drafts.getState()[key] as Settings[K];
        await session.ask({ cmd: "set", key, value });
        this.confirm(vehicleId, key, value);
      } while (value !== this.drafts.getState()[key]);
    } finally {
      this.drafts.setState({ [key]: undefined });
    }
  }

  private confirm(vehicleId: string, key: keyof Settings, value: boolean | number): void {
    const { remote, stores } = this.parts;
    if (isSwitch(key)) {
      // The status frame that says so can trail the reply, and the switch would flick back meanwhile.
      remote.live.setState(({ status }) => ({ status: status && { ...status, [key]: value } }));
      return;
    }
    const { config } = stores.readings.get(vehicleId);
    if (config) stores.readings.update(vehicleId, { config: { ...config, [key]: value } });
  }
}
