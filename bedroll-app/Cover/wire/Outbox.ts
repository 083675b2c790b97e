import type { Cancel, Clock } from "../../Ports/Clock";
import { LinkError, type Channel } from "../../Ports/CoverLink";
import type { Command } from "../protocol";
import { toPackets } from "./frames";

const WRITE_MS = 3000;
/** The first write can wait on the system's pairing prompt. */
const AUTH_WRITE_MS = 30_000;

export interface Parcel {
  cmd: Command["cmd"];
  /** Called when its turn comes. */
  frame(): object;
  /** Asked before every packet. Once false, the frame is abandoned. */
  wanted(): boolean;
  /** From here on the cover may act, and may reply before the write is acknowledged. */
  onLastPacket(): void;
  onEnd(written: boolean): void;
}

/** Writes one packet at a time: Pause first, then Open and Close, then the rest. */
export class Outbox {
  private readonly parcels: Parcel[] = [];
  private writing = false;
  private closed = false;
  private stopDeadline?: Cancel;

  constructor(
    private readonly channel: Channel,
    private readonly clock: Clock,
    private readonly onBroken: (error: unknown) => void,
  ) {}

  post(parcel: Parcel): void {
    this.parcels.push(parcel);
    this.parcels.sort((a, b) => rank(a) - rank(b));
    if (!this.writing) this.drain().catch(this.onBroken);
  }

  close(): void {
    this.closed = true;
    this.stopDeadline?.();
  }

  private async drain(): Promise<void> {
    this.writing = true;
    for (let parcel = this.parcels.shift(); parcel; parcel = this.parcels.shift()) {
      const written = await this.writeFrame(parcel);
      if (this.closed) return;
      parcel.onEnd(written);
    }
    this.writing = false;
  }

  private async writeFrame(parcel: Parcel): Promise<boolean> {
    const packets = toPackets(parcel.frame(), this.channel.packetSize);
    for (const packet of packets) {
      if (this.closed || !parcel.wanted()) return false;
      if (packet === packets.at(-1)) parcel.onLastPacket();
      // The system could deliver a stuck write much later, and only dropping the link prevents that.
      this.stopDeadline =
        parcel.cmd === "auth"
          ? this.clock.after(AUTH_WRITE_MS, () => this.onBroken(new LinkError("pairingFailed")))
          : this.clock.after(WRITE_MS, () => this.onBroken(new LinkError("failed", "write hung")));
      await this.channel.write(packet);
      this.stopDeadline();
    }
    return true;
  }
}

function rank({ cmd }: Parcel): number {
  if (cmd === "pause") return 0;
  return cmd === "open" || cmd === "close" ? 1 : 2;
}
