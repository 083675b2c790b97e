import type { Cancel } from "./Clock";

export interface Network {
  /** Reports the present state soon after subscribing, then each change. Unknown counts as connected. */
  watch(listener: (connected: boolean) => void): Cancel;
}
