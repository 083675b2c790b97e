import { LinkError, type RadioProblem } from "../../Ports/CoverLink";
import { failedWith } from "../CoverError";

export type LinkState =
  | RadioProblem
  /** Not trying: no cover is chosen, or the app is off screen, locked or adding a cover. */
  | "idle"
  | "connecting"
  | "live"
  | "outOfRange"
  | "pinNeeded"
  | "lockedOut"
  | "pairingFailed"
  /** The owner turned the cover's own Bluetooth off. */
  | "coverOff";

const RADIO_PROBLEMS: string[] = [
  "radioOff",
  "denied",
  "locationOff",
  "unsupported",
] satisfies RadioProblem[];

export function isRadioProblem(state: string): state is RadioProblem {
  return RADIO_PROBLEMS.includes(state);
}

/** Where a failed try at connecting leaves things. */
export function linkStateAfter(error: unknown): Exclude<LinkState, "live"> {
  if (failedWith(error, "bad_pin")) return "pinNeeded";
  if (failedWith(error, "locked")) return "lockedOut";
  if (error instanceof LinkError && (isRadioProblem(error.problem) || error.problem === "pairingFailed")) {
    return error.problem;
  }
  return "outOfRange";
}

/** A truck that is away and a mistyped PIN are everyday events, not faults. */
export function isWorthReporting(error: unknown): boolean {
  if (error instanceof LinkError) return error.problem === "failed";
  return !failedWith(error, "disconnected") && linkStateAfter(error) === "outOfRange";
}
