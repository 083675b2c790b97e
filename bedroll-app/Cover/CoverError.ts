import { PlainError } from "../helper/PlainError";

const MESSAGES = {
  noReply: "Cover did not respond",
  disconnected: "The cover is not connected",
  cancelled: "The command was cancelled",
  tooLate: "The cover was slow to answer. Press again.",
  wrongCover: "A different cover answered",
  brokenLog: "The cover sent a broken log. Try again.",
  bad_pin: "That PIN is not right",
  locked: "Too many wrong PINs. Wait 60 s, then try again.",
  fault: "The cover refused: its motor has a fault",
  bad_value: "The cover refused that value",
  unknown_cmd: "This cover's firmware can't do that",
  refused: "The cover refused the command",
};

type CoverFailure = keyof typeof MESSAGES;

const REFUSALS: CoverFailure[] = ["bad_pin", "locked", "fault", "bad_value", "unknown_cmd"];
const LOCKOUT_SEC = 60;

/** A command that failed. The message is fit to show. */
export class CoverError extends PlainError {
  readonly retryInSec: number;

  constructor(failure: CoverFailure, retryInSec: number = LOCKOUT_SEC) {
    super(MESSAGES[failure], failure);
    this.name = "CoverError";
    this.retryInSec = retryInSec;
  }
}

/** A reply of `"ok": false`. */
export class Refusal extends CoverError {
  /** Without an id, the reply may have been meant for another command. */
  readonly certain: boolean;

  constructor(reply: { id?: number; err?: string; retryInSec?: number }) {
    super(REFUSALS.find((known) => known === reply.err) ?? "refused", reply.retryInSec);
    this.certain = reply.id !== undefined;
  }
}

export function failedWith(error: unknown, failure: CoverFailure): error is CoverError {
  return error instanceof CoverError && error.code === failure;
}
