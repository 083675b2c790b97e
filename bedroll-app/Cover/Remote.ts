import mitt from "mitt";
import { createStore } from "zustand/vanilla";
import type { Cancel } from "../Ports/Clock";
import { CoverError } from "./CoverError";
import type { LinkParts, Target } from "./link/dial";
import { Dialer } from "./link/Dialer";
import type { LinkState } from "./link/linkState";
import type { Session } from "./link/Session";
import { MotionRules } from "./MotionRules";
import { ObstacleMemory } from "./ObstacleMemory";
import type { Button, Status } from "./protocol";

export interface LiveState {
  vehicleId: string | null;
  link: LinkState;
  /** What the cover last reported on this connection. Null unless the link is live. */
  status: Status | null;
  /** The button whose press has no answer yet. */
  waitingOn: Button | null;
  motorFailed: boolean;
  /** How many there have been, which tells a new obstacle from a dismissed one. */
  obstacles: number;
}

export interface Line extends Target {
  session: Session;
}

export interface Report {
  vehicleId: string;
  status: Status;
  /** Null for a connection's first frame. */
  before: Status | null;
  newObstacle: boolean;
}

const UNLINKED = { status: null, waitingOn: null, motorFailed: false };

/** The remote control for the chosen vehicle: its live state and its three buttons. */
export class Remote {
  readonly live = createStore<LiveState>(() => ({
    vehicleId: null,
    link: "idle",
    obstacles: 0,
    ...UNLINKED,
  }));
  readonly events = mitt<{ linked: Line; report: Report; unlinked: Line }>();

  private readonly dialer: Dialer;
  private readonly obstacles = new Map<string, ObstacleMemory>();
  private current: (Line & { rules: MotionRules }) | null = null;
  private newestPress: Promise<void> | null = null;

  constructor(private readonly parts: LinkParts) {
    this.dialer = new Dialer(parts, {
      onState: (link) => this.live.setState({ link, ...UNLINKED }),
      onSession: (target, session, redial) => this.goLive(target, session, redial),
    });
  }

  /** Moves the one link to this vehicle. `asked` lets the system raise its permission prompt. */
  choose(target: Target | null, asked = false): void {
    const vehicleId = target?.id ?? null;
    if (vehicleId !== this.live.getState().vehicleId) {
      this.dialer.choose(target);
      this.live.setState({ vehicleId });
      this.parts.stores.lastUsed.setState({ vehicleId });
    }
    this.dialer.resume(asked);
  }

  /** The live state tells how it went. */
  reconnect(): void {
    void this.dialer.reconnect();
  }

  async enterPin(pin: string): Promise<void> {
    const failure = await this.dialer.reconnect(pin);
    if (failure) throw failure;
  }

  suspend(): Cancel {
    return this.dialer.suspend();
  }

  async press(vehicleId: string, button: Button): Promise<void> {
    // The write starts inside this call, before anything renders.
    const press = (this.newestPress = this.line(vehicleId).rules.press(button));
    this.live.setState({ waitingOn: button });
    try {
      await press;
    } finally {
      if (this.newestPress === press) this.live.setState({ waitingOn: null });
    }
  }

  /** Every command names its vehicle, so none can reach another truck. */
  line(vehicleId: string): Line & { rules: MotionRules } {
    if (this.current?.id !== vehicleId) throw new CoverError("disconnected");
    return this.current;
  }

  dispose(): void {
    this.dialer.dispose();
  }

  private goLive({ id, serial }: Target, session: Session, redial: () => void): void {
    const { ports, stores } = this.parts;
    const obstacles = this.obstacles.get(id) ?? new ObstacleMemory(stores.lastSeen.get(id).status);
    this.obstacles.set(id, obstacles);
    const rules = new MotionRules(session, obstacles, ports);
    const line = (this.current = { id, serial, session, rules });

    // A cover takes one phone at a time, so a pocketed phone lets go as soon as it can.
    const releaseIfDone = (): void => {
      if (!ports.presence.onScreen() && !rules.inMotion && !session.busy) session.close();
    };
    const hear = (status: Status): void => {
      const { status: before, obstacles: count } = this.live.getState();
      const newObstacle = rules.hear(status);
      this.live.setState({
        link: "live",
        status,
        motorFailed: rules.motorFailed,
        obstacles: count + Number(newObstacle),
      });
      this.events.emit("report", { vehicleId: id, status, before, newObstacle });
      releaseIfDone();
    };
    const stopWatchingScreen = ports.presence.onChange((onScreen) => {
      if (!onScreen) rules.cancelMove();
      releaseIfDone();
    });

    session.events.on("status", hear);
    session.events.on("quiet", releaseIfDone);
    session.events.on("end", () => {
      stopWatchingScreen();
      this.current = null;
      this.live.setState({ link: "idle", ...UNLINKED });
      this.events.emit("unlinked", line);
      redial();
    });
    if (session.status) hear(session.status);
    if (!session.ended) this.events.emit("linked", line);
  }
}
