import type { Cancel } from "./Clock";

/** "On screen" is anything but the background, so a Face ID prompt doesn't count as leaving. */
export interface Presence {
  onScreen(): boolean;
  /** Hears real changes only. */
  onChange(listener: (onScreen: boolean) => void): Cancel;
}
