import pLimit from "p-limit";
import type { Secrets } from "../Ports/Secrets";

type Slot = "confirmed" | "proposed";

/**
 * One account's Bluetooth PINs, in the keychain. A PIN that was sent and never confirmed has an entry of
 * its own, since a failed save can lose an entry's old value.
 */
export class CoverPins {
  private readonly oneAtATime = pLimit(1);
  private readonly prefix: string;

  constructor(
    private readonly secrets: Secrets,
    userId: string,
  ) {
    this.prefix = `cover-pin.${userId}.`;
  }

  /** The PINs to try, newest first. */
  candidates(vehicleId: string): Promise<string[]> {
    return this.oneAtATime(async () => {
      const slots = await Promise.all([this.read(vehicleId, "proposed"), this.read(vehicleId, "confirmed")]);
      return [...new Set(slots.flat())];
    });
  }

  propose(vehicleId: string, pin: string): Promise<void> {
    return this.oneAtATime(() => this.edit(vehicleId, "proposed", (pins) => [...new Set([pin, ...pins])]));
  }

  confirm(vehicleId: string, pin: string): Promise<void> {
    return this.oneAtATime(async () => {
      await this.edit(vehicleId, "confirmed", () => [pin]);
      await this.edit(vehicleId, "proposed", () => []);
    });
  }

  retire(vehicleId: string, pin: string): Promise<void> {
    const without = (pins: string[]): string[] => pins.filter((saved) => saved !== pin);
    return this.oneAtATime(async () => {
      await this.edit(vehicleId, "proposed", without);
      await this.edit(vehicleId, "confirmed", without);
    });
  }

  /** Erases the PINs of every vehicle that fails the test. */
  async keepOnly(isKept: (vehicleId: string) => boolean): Promise<void> {
    for (const name of await this.secrets.names()) {
      const vehicleId = name.slice(this.prefix.length, name.lastIndexOf("."));
      if (name.startsWith(this.prefix) && !isKept(vehicleId)) await this.secrets.remove(name);
    }
  }

  private async read(vehicleId: string, slot: Slot): Promise<string[]> {
    // An unreadable PIN is as good as none: the app asks for it.
    const saved = await this.secrets.get(this.nameOf(vehicleId, slot)).catch(() => null);
    return saved?.split(",") ?? [];
  }

  private async edit(vehicleId: string, slot: Slot, change: (pins: string[]) => string[]): Promise<void> {
    const before = await this.read(vehicleId, slot);
    const after = change(before).join(",");
    if (after === before.join(",")) return;
    const name = this.nameOf(vehicleId, slot);
    await (after ? this.secrets.set(name, after) : this.secrets.remove(name));
  }

  private nameOf(vehicleId: string, slot: Slot): string {
    return `${this.prefix}${vehicleId}.${slot}`;
  }
}
