import { useEffect, useReducer } from "react";
import { usePorts } from "../Providers/contexts";

/** The time, with a render every `everyMs` and on each return to the screen. Null stops the ticking. */
export function useNow(everyMs: number | null): number {
  const { clock, presence } = usePorts();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => (everyMs === null ? undefined : clock.after(everyMs, tick)), [clock, everyMs, ticks]);
  useEffect(() => presence.onChange(() => tick()), [presence]);
  return clock.now();
}

/** Whole seconds left until a stored deadline. */
export function useCountdown(until: number): number {
  const { clock } = usePorts();
  const now = useNow(clock.now() < until ? 250 : null);
  return Math.max(0, Math.ceil((until - now) / 1000));
}
