/** An expected failure whose message is written for the owner. Any other error is a fault to report. */
export class PlainError extends Error {
  /** The server's or the cover's name for the cause. */
  readonly code: string;

  constructor(message: string, code = "") {
    super(message);
    this.code = code;
  }
}
