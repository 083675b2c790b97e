import type { Cancel, Clock } from "@bedroll/app/Ports/Clock";
import {
  LinkError,
  type Channel,
  type ChannelEvents,
  type CoverLink,
  type RadioProblem,
  type Sighting,
} from "@bedroll/app/Ports/CoverLink";
import type { FakeCover } from "./FakeCover";

const ADVERT_MS = 200;
const CONNECT_MS = 60;
const GIVE_UP_MS = 1000;

/** The plain stand-in for a phone's Bluetooth. Its clock is the world's, which never freezes. */
export class FakeRadio implements CoverLink {
  mtu = 185;
  /** How long each packet takes to reach the cover and be acknowledged. */
  writeMs = (): number => 5;
  problem: RadioProblem | null = null;
  /** Raise it to give every cover a new id, as toggling Bluetooth can. */
  idEpoch = 0;
  readonly scanStarts: number[] = [];
  readonly connectStarts: number[] = [];
  readonly radioListeners = new Set<(on: boolean) => void>();
  readonly scans = new Set<(error: LinkError) => void>();
  private readonly linked = new Set<FakeCover>();

  constructor(
    readonly covers: FakeCover[],
    private readonly clock: Clock,
  ) {}

  idOf(cover: FakeCover): string {
    return `radio-${this.idEpoch}-${this.covers.indexOf(cover)}`;
  }

  setProblem(problem: RadioProblem | null): void {
    this.problem = problem;
    if (problem) {
      [...this.scans].forEach((fail) => fail(new LinkError(problem)));
      [...this.linked].forEach((cover) => cover.drop());
    }
    [...this.radioListeners].forEach((listener) => listener(problem === null));
  }

  ready(): Promise<void> {
    return this.problem ? Promise.reject(new LinkError(this.problem)) : Promise.resolve();
  }

  onRadioChange(listener: (on: boolean) => void): Cancel {
    this.radioListeners.add(listener);
    return () => this.radioListeners.delete(listener);
  }

  scan(onSighting: (sighting: Sighting) => void, onFailure: (error: LinkError) => void): Cancel {
    const stop = (): void => {
      stopTimer();
      this.scans.delete(fail);
    };
    const fail = (error: LinkError): void => {
      stop();
      onFailure(error);
    };
    const listen = (): void => {
      stopTimer = this.clock.after(ADVERT_MS, listen);
      for (const cover of this.covers) {
        if (!cover.advertising || !this.scans.has(fail)) continue;
        onSighting({ id: this.idOf(cover), name: cover.memory.info.name, rssi: cover.rssi });
      }
    };
    let stopTimer = this.clock.after(ADVERT_MS, listen);
    this.scans.add(fail);
    this.scanStarts.push(this.clock.now());
    return stop;
  }

  async connect(id: string, events: ChannelEvents, signal: AbortSignal): Promise<Channel> {
    this.connectStarts.push(this.clock.now());
    const cover = this.covers.find((candidate) => this.idOf(candidate) === id);
    await new Promise<unknown>((resolve) => {
      this.clock.after(cover?.advertising === false ? GIVE_UP_MS : CONNECT_MS, () => resolve(null));
      signal.addEventListener("abort", resolve);
    });
    if (signal.aborted) throw new LinkError("cancelled");
    if (this.problem) throw new LinkError(this.problem);
    if (!cover?.advertising) throw new LinkError(cover ? "unreachable" : "unknownId");
    return this.openChannel(cover, events);
  }

  private openChannel(cover: FakeCover, events: ChannelEvents): Channel {
    const packetSize = Math.min(this.mtu - 3, 512);
    let open = true;
    const close = (): void => {
      if (open) this.linked.delete(cover);
      open = false;
      attachment.detach();
    };
    const onDrop = (): void => {
      close();
      events.onDrop();
    };
    const attachment = cover.attach({ packetSize, onPacket: events.onPacket, onDrop });
    this.linked.add(cover);

    const write = (packet: Uint8Array): Promise<void> =>
      new Promise((resolve, reject) => {
        this.clock.after(this.writeMs(), () => {
          if (!open) return reject(new LinkError("unreachable"));
          attachment.write(packet.subarray(0, packetSize));
          resolve();
        });
      });
    return { packetSize, write, close };
  }
}
