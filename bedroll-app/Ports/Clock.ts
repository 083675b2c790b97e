/** Ends a timer or a subscription. Calling it twice is harmless. */
export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Timers freeze in the background and fire late, so check `now()` where lateness matters. */
  after(ms: number, run: () => void): Cancel;
}
