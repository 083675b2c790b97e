import type { Status } from "./protocol";

/** Tells a new obstacle from a repeated report. It outlives a connection, as the obstacle does. */
export class ObstacleMemory {
  private movedSince = false;

  constructor(private last: Status | undefined) {}

  noteMoveWritten(): void {
    this.movedSince = true;
  }

  /** Takes every status frame, in order. */
  isNew(status: Status): boolean {
    const last = this.last;
    this.last = status;
    if (status.motion !== "obstacle") return false;
    // A cover that stops at once, on the same thing, sends no moving frame in between.
    const isNew = this.movedSince || last?.motion !== "obstacle" || last.pos !== status.pos;
    this.movedSince = false;
    return isNew;
  }
}
