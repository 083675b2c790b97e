import { createFrameReader, toPackets } from "@bedroll/app/Cover/wire/frames";
import type { Clock } from "@bedroll/app/Ports/Clock";
import { Firmware, refusal, type CoverMemory, type Frame } from "./Firmware";

export interface Faults {
  outOfRange: boolean;
  replyDelayMs: number;
  /** How many of the next replies never arrive. */
  repliesToLose: number;
  /** Refuses every move and setting. */
  refusing: boolean;
  /** Neither reads nor echoes ids, as in the specification's own frames. */
  ignoresIds: boolean;
}

export const NO_FAULTS: Faults = {
  outOfRange: false,
  replyDelayMs: 0,
  repliesToLose: 0,
  refusing: false,
  ignoresIds: false,
};

interface Phone {
  packetSize: number;
  onPacket(packet: Uint8Array): void;
  onDrop(): void;
}

interface Visit {
  phone: Phone;
  authed: boolean;
  replies: Map<unknown, Frame>;
}

export interface Attachment {
  write(packet: Uint8Array): void;
  detach(): void;
}

/** A simulated cover as a phone meets it: packets in, packets out, one phone at a time. */
export class FakeCover {
  readonly firmware: Firmware;
  readonly faults: Faults = { ...NO_FAULTS };
  /** Every whole command that arrived, retries included. */
  readonly received: Frame[] = [];
  rssi = -55;
  onActivity?: () => void;
  /** Stands between the cover and the air, to delay, repeat or damage a frame's packets. */
  interfere = (_frame: Frame, packets: Uint8Array[], send: (packets: Uint8Array[]) => void): void =>
    send(packets);

  private visit: Visit | null = null;
  /** Holds a status frame back until the reply to the command that caused it has gone. */
  private statusOwed: boolean | null = null;

  constructor(
    readonly memory: CoverMemory,
    private readonly clock: Clock,
  ) {
    this.firmware = new Firmware(memory, clock, () => this.sendStatus());
  }

  get advertising(): boolean {
    return !this.visit && !this.faults.outOfRange && this.memory.config.bluetoothEnabled;
  }

  get connected(): boolean {
    return this.visit !== null;
  }

  setFaults(faults: Partial<Faults>): void {
    Object.assign(this.faults, faults);
    if (this.faults.outOfRange) this.drop();
    this.onActivity?.();
  }

  attach(phone: Phone): Attachment {
    const visit: Visit = (this.visit = { phone, authed: false, replies: new Map() });
    const read = createFrameReader(
      (frame) => this.obey(visit, frame as Frame),
      () => {}, // A sender may abandon a frame.
    );
    return {
      write: (packet) => this.visit === visit && read(packet),
      detach: () => {
        if (this.visit === visit) this.visit = null;
        this.onActivity?.();
      },
    };
  }

  drop(): void {
    const visit = this.visit;
    this.visit = null;
    visit?.phone.onDrop();
  }

  /** Sends any frame at all to the connected phone. */
  send(frame: Frame, visit: Visit | null = this.visit): void {
    if (!visit) return;
    this.interfere(frame, toPackets(frame, visit.phone.packetSize), (packets) => {
      for (const packet of packets) if (this.visit === visit) visit.phone.onPacket(packet);
    });
  }

  private obey(visit: Visit, command: Frame): void {
    this.received.push(command);
    const id = this.faults.ignoresIds ? undefined : command.id;

    this.statusOwed = false;
    const reply: Frame = visit.replies.get(id) ?? { ...this.answer(visit, command), id };
    if (id !== undefined) visit.replies.set(id, reply);
    if (command.cmd === "auth") visit.authed = reply.ok === true;
    const statusFollows = this.statusOwed || command.cmd === "auth" || command.cmd === "status";
    this.statusOwed = null;

    this.reply(visit, reply);
    if (statusFollows) this.sendStatus();
    this.onActivity?.();
  }

  private answer(visit: Visit, command: Frame): Frame {
    const { cmd } = command;
    if (!visit.authed && cmd !== "auth") return refusal("not_authed");
    if (this.faults.refusing && cmd === "set") return refusal("bad_value");
    if (this.faults.refusing && (cmd === "open" || cmd === "close")) return refusal("fault");
    return this.firmware.run(command);
  }

  private reply(visit: Visit, reply: Frame): void {
    const { faults } = this;
    const lost = faults.repliesToLose > 0;
    if (lost) faults.repliesToLose--;
    const finish = (): void => {
      if (!lost) this.send(reply, visit);
      if (!this.memory.config.bluetoothEnabled) this.drop();
    };
    if (faults.replyDelayMs > 0) this.clock.after(faults.replyDelayMs, finish);
    else finish();
  }

  private sendStatus(): void {
    if (this.statusOwed !== null) this.statusOwed = true;
    else if (this.visit?.authed) this.send(this.firmware.status());
    this.onActivity?.();
  }
}
