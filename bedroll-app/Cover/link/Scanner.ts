import type { Ports } from "../../Ports";
import type { Cancel } from "../../Ports/Clock";
import { LinkError, type Sighting } from "../../Ports/CoverLink";
import { advertisedSerial } from "../protocol";

// Android refuses a sixth start in 30 s; the extra second allows for its clock being read later.
const STARTS_ALLOWED = 5;
const STARTS_WINDOW_MS = 31_000;
const SEARCH_MS = 6000;

interface Watcher {
  onSighting(sighting: Sighting): void;
  onFailure(error: LinkError): void;
}

/** Shares the radio's one scan, and holds a start back when the system would refuse it. */
export class Scanner {
  private readonly watchers = new Set<Watcher>();
  private recentStarts: number[] = [];
  private stop: Cancel | null = null;

  constructor(private readonly ports: Pick<Ports, "clock" | "coverLink">) {}

  watch(watcher: Watcher): Cancel {
    this.watchers.add(watcher);
    if (!this.stop) this.start();
    return () => {
      if (this.watchers.delete(watcher) && this.watchers.size === 0) this.end();
    };
  }

  /** This phone's id for the cover that advertises the serial. */
  find(serial: string, signal: AbortSignal): Promise<string> {
    return new Promise((resolve, reject) => {
      const finish = (outcome: string | LinkError): void => {
        stopTimer();
        stopWatching();
        if (typeof outcome === "string") resolve(outcome);
        else reject(outcome);
      };
      const stopTimer = this.ports.clock.after(SEARCH_MS, () => finish(new LinkError("unreachable")));
      const stopWatching = this.watch({
        onSighting: ({ id, name }) => advertisedSerial(name) === serial && finish(id),
        onFailure: finish,
      });
      signal.addEventListener("abort", () => finish(new LinkError("cancelled")));
    });
  }

  private start(): void {
    const { clock, coverLink } = this.ports;
    const sinceOldest = clock.now() - (this.recentStarts.at(-STARTS_ALLOWED) ?? -Infinity);
    if (sinceOldest >= 0 && sinceOldest < STARTS_WINDOW_MS) {
      this.stop = clock.after(STARTS_WINDOW_MS - sinceOldest, () => this.start());
      return;
    }
    this.recentStarts = [...this.recentStarts, clock.now()].slice(-STARTS_ALLOWED);
    this.stop = coverLink.scan(
      (sighting) => this.watchers.forEach((watcher) => watcher.onSighting(sighting)),
      (error) => {
        const watchers = [...this.watchers];
        this.end();
        watchers.forEach((watcher) => watcher.onFailure(error));
      },
    );
  }

  private end(): void {
    this.watchers.clear();
    this.stop?.();
    this.stop = null;
  }
}
