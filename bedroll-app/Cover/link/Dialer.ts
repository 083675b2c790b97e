import type { Cancel } from "../../Ports/Clock";
import { CoverError, failedWith } from "../CoverError";
import { dial, type LinkParts, type Target } from "./dial";
import { isWorthReporting, linkStateAfter, type LinkState } from "./linkState";
import type { Session } from "./Session";

const FIRST_BACK_OFF_MS = 1000;
const LONGEST_BACK_OFF_MS = 8000;

interface DialerEvents {
  onState(state: LinkState): void;
  /** `redial` is to be called once the session has ended and been cleared away. */
  onSession(target: Target, session: Session, redial: () => void): void;
}

/** Keeps one link up to the chosen cover for as long as the app is on screen. */
export class Dialer {
  private target: Target | null = null;
  private state: LinkState = "idle";
  /** Ends the present attempt, or the session that came of it. */
  private call: AbortController | null = null;
  private reached = false;
  private failures = 0;
  private suspensions = 0;
  private stopBackOff?: Cancel;
  private readonly subscriptions: Cancel[];

  constructor(
    private readonly parts: LinkParts,
    private readonly events: DialerEvents,
  ) {
    const { presence, coverLink } = parts.ports;
    this.subscriptions = [
      presence.onChange((onScreen) => {
        if (onScreen) this.resume();
        // Android's pairing prompt counts as leaving the screen, so a cover that has answered is kept.
        else if (!this.reached) this.rest();
      }),
      coverLink.onRadioChange((on) => {
        if (!on) this.rest();
        this.resume();
      }),
    ];
  }

  choose(target: Target | null): void {
    this.hangUp();
    this.target = target;
    this.show("idle");
  }

  /** Starts trying, unless a try is under way or the owner must act first. */
  resume(asked = false): void {
    if (!this.target || this.call || this.state === "pairingFailed") return;
    if (this.parts.stores.links.get(this.target.id).bluetoothOff) return this.show("coverOff");
    this.failures = 0;
    void this.attempt("connecting", asked);
  }

  /** Tries now, whatever the state. Resolves with why it failed, or null. */
  reconnect(typedPin?: string): Promise<unknown> {
    this.failures = 0;
    return this.attempt("connecting", true, typedPin);
  }

  /** Frees the radio until the result is called. */
  suspend(): Cancel {
    let suspended = true;
    this.suspensions++;
    this.rest();
    return () => {
      if (suspended) this.suspensions--;
      suspended = false;
      this.resume();
    };
  }

  dispose(): void {
    this.choose(null);
    this.subscriptions.forEach((cancel) => cancel());
  }

  private async attempt(showing: LinkState, asked: boolean, typedPin?: string): Promise<unknown> {
    const { target, parts } = this;
    if (!target || this.suspensions > 0 || !parts.ports.presence.onScreen()) {
      this.rest();
      return new CoverError("disconnected");
    }
    this.hangUp();
    const call = (this.call = new AbortController());
    this.show(showing);
    const onStage = (stage: "searching" | "reached"): void => {
      if (call !== this.call) return;
      this.reached = stage === "reached";
      this.show(this.reached ? "connecting" : "outOfRange");
    };

    try {
      const session = await dial(parts, target, { signal: call.signal, asked, typedPin, onStage });
      if (session.ended) throw new CoverError("disconnected");
      this.state = "live";
      this.events.onSession(target, session, () => {
        if (call !== this.call) return;
        this.rest();
        this.resume();
      });
      return null;
    } catch (error) {
      if (call === this.call) this.fail(target, error);
      return error;
    }
  }

  private fail(target: Target, error: unknown): void {
    const { ports, stores } = this.parts;
    this.hangUp();
    if (isWorthReporting(error)) ports.crashReports.report(error);

    const state = linkStateAfter(error);
    if (state === "outOfRange" && stores.links.get(target.id).bluetoothOff) return this.show("coverOff");
    this.show(state);

    const retryAfter = (ms: number): void => {
      this.stopBackOff = ports.clock.after(ms, () => void this.attempt(state, false));
    };
    if (failedWith(error, "locked")) retryAfter(Math.max(error.retryInSec * 1000, FIRST_BACK_OFF_MS));
    if (state === "outOfRange")
      retryAfter(Math.min(FIRST_BACK_OFF_MS * 2 ** this.failures++, LONGEST_BACK_OFF_MS));
  }

  /** Stops trying, and keeps any state that tells the owner what is wrong. */
  private rest(): void {
    this.hangUp();
    if (this.state === "live" || this.state === "connecting") this.show("idle");
  }

  private hangUp(): void {
    const call = this.call;
    this.call = null;
    this.reached = false;
    this.stopBackOff?.();
    call?.abort();
  }

  private show(state: LinkState): void {
    this.state = state;
    this.events.onState(state);
  }
}
