import mitt from "mitt";
import pLimit from "p-limit";
import type { Ports } from "../../Ports";
import type { Cancel } from "../../Ports/Clock";
import { LinkError, type Channel } from "../../Ports/CoverLink";
import { CoverError, failedWith } from "../CoverError";
import type { Command, CoverConfig, Reply, ReplyTo, Status } from "../protocol";
import { createFrameReader } from "../wire/frames";
import { Outbox } from "../wire/Outbox";
import { Requests, type Terms } from "../wire/Requests";
import { readFrame } from "../wire/schemas";

const SILENCE_MS = 3000;

export type LinkPorts = Pick<Ports, "clock" | "coverLink" | "crashReports" | "presence">;

/** One connection to one cover, from its first packet to its last. */
export class Session {
  /** `config` is read back after an unanswered command; `quiet` comes when the last waiting one ends. */
  readonly events = mitt<{ status: Status; config: CoverConfig; quiet: undefined; end: undefined }>();
  status: Status | null = null;
  ended = false;

  private readonly requests: Requests;
  private readonly oneAtATime = pLimit(1);
  private readonly reportedFaults = new Set<string>();
  private waiting = 0;
  private polling = false;
  private stopSilenceTimer?: Cancel;
  private stopWatchingScreen?: Cancel;

  static async open(ports: LinkPorts, bleId: string, signal: AbortSignal): Promise<Session> {
    const onPacket = createFrameReader(
      (frame) => session.receive(frame),
      (fault) => session.reportFrame(fault),
    );
    const onDrop = (cause?: LinkError): void => session.close(cause);
    const session: Session = new Session(
      ports,
      await ports.coverLink.connect(bleId, { onPacket, onDrop }, signal),
    );
    if (signal.aborted) session.close();
    else signal.addEventListener("abort", () => session.close());
    return session;
  }

  private constructor(
    private readonly ports: LinkPorts,
    private readonly channel: Channel,
  ) {
    this.requests = new Requests(new Outbox(channel, ports.clock, (error) => this.break(error)), ports.clock);
  }

  get busy(): boolean {
    return this.waiting > 0;
  }

  /** Resolves once the cover has shown this serial and sent a status frame. */
  async authenticate(pin: string, serial: string): Promise<void> {
    const reply = await this.inTurn({ cmd: "auth", pin });
    if (reply.serial !== serial) throw new CoverError("wrongCover");
    if (this.ended) throw new CoverError("disconnected");

    this.stopWatchingScreen = this.ports.presence.onChange(() => this.poll());
    this.listenForSilence();
    if (this.status) return;
    await new Promise<unknown>((resolve, reject) => {
      this.events.on("status", resolve);
      this.events.on("end", () => reject(new CoverError("disconnected")));
    });
  }

  /** An ordinary command, which waits for the one before it. */
  ask<const C extends Command>(command: C): Promise<ReplyTo<C>> {
    return this.follow(this.inTurn(command));
  }

  /** Open, Close or Pause, which wait for no reply but their own. */
  sendNow(command: Command, terms: Terms): Promise<Reply> {
    return this.follow(this.requests.send(command, terms));
  }

  close(cause?: unknown): void {
    if (this.ended) return;
    this.ended = true;
    this.stopSilenceTimer?.();
    this.stopWatchingScreen?.();
    const isPairing = cause instanceof LinkError && cause.problem === "pairingFailed";
    this.requests.close(isPairing ? cause : new CoverError("disconnected"));
    this.channel.close();
    this.events.emit("end");
  }

  private inTurn<const C extends Command>(command: C): Promise<ReplyTo<C>> {
    return this.oneAtATime(() => this.requests.send(command) as Promise<ReplyTo<C>>);
  }

  private async follow<R>(request: Promise<R>): Promise<R> {
    this.waiting++;
    try {
      return await request;
    } catch (error) {
      if (failedWith(error, "noReply")) {
        this.ports.crashReports.report(error);
        this.readBack().catch((failure: unknown) => this.break(failure));
      }
      throw error;
    } finally {
      if (--this.waiting === 0) this.events.emit("quiet");
    }
  }

  private receive(value: unknown): void {
    if (this.ended) return;
    const frame = readFrame(value);
    if (frame && !("ok" in frame)) {
      this.status = frame;
      if (this.stopSilenceTimer) this.listenForSilence();
      this.events.emit("status", frame);
    } else if (!frame || !this.requests.receive(frame)) {
      this.reportFrame("malformed");
    }
  }

  /** Nobody knows whether an unanswered command ran, so read all that it could have changed. */
  private async readBack(): Promise<void> {
    await this.inTurn({ cmd: "status" });
    this.events.emit("config", (await this.inTurn({ cmd: "config" })).config);
  }

  private listenForSilence(): void {
    this.stopSilenceTimer?.();
    if (!this.ended) this.stopSilenceTimer = this.ports.clock.after(SILENCE_MS, () => this.poll());
  }

  /** Repairs a lost status frame, and finds a dead link. */
  private poll(): void {
    if (this.polling || !this.ports.presence.onScreen()) return;
    this.polling = true;
    this.inTurn({ cmd: "status" }).then(
      () => {
        this.polling = false;
        this.listenForSilence();
      },
      (error: unknown) => this.break(error),
    );
  }

  private break(error: unknown): void {
    if (this.ended) return;
    this.ports.crashReports.report(error);
    this.close(error);
  }

  /** Once for each kind, since a faulty cover can send ten a second. */
  private reportFrame(fault: string): void {
    if (this.reportedFaults.has(fault)) return;
    this.reportedFaults.add(fault);
    this.ports.crashReports.report(new LinkError("failed", `frame ${fault}`));
  }
}
