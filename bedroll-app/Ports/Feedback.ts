/** What the owner feels and hears. */
export interface Feedback {
  tap(): void;
  /** A strong vibration, on a silenced phone too. */
  warn(): void;
  /** Spoken by the screen reader. */
  announce(text: string): void;
}
