import { compare, validate } from "compare-versions";
import { Refusal } from "../CoverError";
import { unlessLockedOut } from "../link/lockout";
import type { CoverParts } from "../parts";

export const DOUBLE_CLICK_FIRMWARE = "2.17";

export function supportsDoubleClick(firmware: string): boolean {
  return validate(firmware) && compare(firmware, DOUBLE_CLICK_FIRMWARE, ">=");
}

/** The commands that decide who can work the cover. */
export class Security {
  constructor(private readonly parts: CoverParts) {}

  /** The new PIN is saved before it is sent, so no lost reply or dropped link can lock the owner out. */
  async changePin(vehicleId: string, oldPin: string, newPin: string): Promise<void> {
    const { remote, pins, stores, ports } = this.parts;
    const { session, serial } = remote.line(vehicleId);
    await unlessLockedOut(stores, ports.clock, serial, async () => {
      const wasCandidate = (await pins.candidates(vehicleId)).includes(newPin);
      await pins.propose(vehicleId, newPin);
      try {
        const reply = await session.ask({ cmd: "setPin", old: oldPin, new: newPin });
        if (reply.id !== undefined) await pins.confirm(vehicleId, newPin).catch(ports.crashReports.report);
      } catch (error) {
        // An earlier, unanswered change to this same PIN may be the very reason for the refusal.
        if (error instanceof Refusal && error.certain && !wasCandidate) await pins.retire(vehicleId, newPin);
        throw error;
      }
    });
  }

  async disableBluetooth(vehicleId: string): Promise<void> {
    const { remote, stores } = this.parts;
    await remote.line(vehicleId).session.ask({ cmd: "set", key: "bluetoothEnabled", value: false });
    const resume = remote.suspend();
    stores.links.update(vehicleId, { bluetoothOff: true });
    resume();
  }

  async pairRemote(vehicleId: string): Promise<void> {
    const { remote, stores, ports } = this.parts;
    const { seconds } = await remote.line(vehicleId).session.ask({ cmd: "pairRemote" });
    stores.links.update(vehicleId, { pairingUntil: ports.clock.now() + seconds * 1000 });
  }

  async clearRemotes(vehicleId: string): Promise<void> {
    await this.parts.remote.line(vehicleId).session.ask({ cmd: "clearRemotes" });
  }
}
