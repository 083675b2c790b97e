import type { Ports } from "../Ports";
import { CoverError, failedWith } from "./CoverError";
import type { Session } from "./link/Session";
import type { ObstacleMemory } from "./ObstacleMemory";
import { isMoving, type Button, type Move, type Status } from "./protocol";

const FRESH_MS = 7000;
const SHOWN_AS = { open: "opening", close: "closing" } as const;
const OPPOSITE = { open: "close", close: "open" } as const;

interface Press {
  button: Button;
  at: number;
  cancelled: boolean;
  /** Set once any Pause that had to go first is done. */
  released: boolean;
  /** Set once its Open or Close is written. */
  settle?: () => void;
}

/**
 * Decides when Open, Close and Pause may be written; the numbers are the motion rules of docs/protocol.md.
 * Each connection has its own, so no press outlives the link that it was made on.
 */
export class MotionRules {
  /** Holds until a new connection no longer reports the fault. */
  motorFailed = false;

  private status: Status | null = null;
  private newest: Press | null = null;
  /** A written move that the cover has not yet been seen to start. */
  private told: { move: Move; at: number } | null = null;
  private readonly writtenPauses = new Map<Press, () => void>();

  constructor(
    private readonly session: Session,
    private readonly obstacles: ObstacleMemory,
    private readonly ports: Pick<Ports, "clock" | "presence">,
  ) {}

  /** Resolves when the press is answered, or when something more important has cancelled it. */
  async press(button: Button): Promise<void> {
    if (button !== "pause" && this.motorFailed) throw new CoverError("fault");
    const { clock, presence } = this.ports;
    const press: Press = { button, at: clock.now(), cancelled: !presence.onScreen(), released: false };
    this.newest = press;
    try {
      if (button === "pause" || this.isHeaded(OPPOSITE[button])) await this.pause(press); // 5
      if (button !== "pause") await this.move(press, button);
    } catch (error) {
      if (!failedWith(error, "cancelled")) throw error;
      if (this.newest === press && !press.cancelled) throw new CoverError("tooLate");
    }
  }

  /** Rule 2: ends any unsent Open or Close, and any retry of one. */
  cancelMove(): void {
    if (this.newest) this.newest.cancelled = true;
  }

  /** Takes every status frame, and says whether it reports a new obstacle. */
  hear(status: Status): boolean {
    const before = this.status;
    this.status = status;
    const begins = (move: Move): boolean =>
      status.motion === SHOWN_AS[move] && before?.motion !== status.motion;

    const newObstacle = this.obstacles.isNew(status);
    this.motorFailed ||= status.motion === "fault" || status.alerts.includes("motor_failure");
    if (newObstacle || this.motorFailed) this.cancelMove(); // 2, 6

    const press = this.newest;
    if (press && press.button !== "pause") {
      if (status.motion === SHOWN_AS[press.button]) press.settle?.(); // 3
      if (press.released && begins(OPPOSITE[press.button])) this.cancelMove(); // 5: the fob got there first
    }

    if (this.told && begins(this.told.move)) this.told = null;
    // A stopped frame sent before the cover took up a move says nothing about a Pause sent after it.
    if (!isMoving(status) && (isMoving(before) || !this.justTold())) {
      for (const settle of this.writtenPauses.values()) settle(); // 3
    }
    return newObstacle;
  }

  /** The cover is moving, or is about to. */
  get inMotion(): boolean {
    const move = this.justTold();
    return isMoving(this.status) || (move !== null && this.status?.pos !== (move === "open" ? 100 : 0));
  }

  private async pause(press: Press): Promise<void> {
    let stops = this.told;
    try {
      await this.session.sendNow(
        { cmd: "pause" },
        {
          wanted: (isRetry) => !isRetry || this.newest === press, // 4
          settledBy: (reply) => reply.id !== undefined || !isMoving(this.status), // 3
          onWritten: (settle) => {
            stops = this.told;
            this.writtenPauses.set(press, settle);
          },
        },
      );
      if (this.told === stops) this.told = null;
    } finally {
      this.writtenPauses.delete(press);
    }
  }

  private async move(press: Press, move: Move): Promise<void> {
    press.released = true;
    const wouldReverse = (): boolean => this.status?.motion === SHOWN_AS[OPPOSITE[move]];
    await this.session.sendNow(
      { cmd: move },
      {
        wanted: (isRetry) => this.isFresh(press) && !(isRetry && wouldReverse()), // 1, 2, 5
        onWritten: (settle) => {
          press.settle = settle;
          this.told = { move, at: this.ports.clock.now() };
          this.obstacles.noteMoveWritten();
        },
      },
    );
  }

  private isFresh(press: Press): boolean {
    const age = this.ports.clock.now() - press.at;
    return this.newest === press && !press.cancelled && age >= 0 && age <= FRESH_MS;
  }

  private isHeaded(move: Move): boolean {
    return this.status?.motion === SHOWN_AS[move] || this.justTold() === move;
  }

  private justTold(): Move | null {
    return this.told && this.ports.clock.now() - this.told.at <= FRESH_MS ? this.told.move : null;
  }
}
