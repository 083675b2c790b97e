import type { Clock } from "@bedroll/app/Ports/Clock";
import { system } from "./system";

const now = (): number => Date.now() + system.getState().clockAheadMs;

function movableClock(isFrozen: () => boolean): Clock {
  return {
    now,
    after(ms, run) {
      const due = now() + ms;
      let timer: number | undefined;
      function arm(): void {
        clearTimeout(timer);
        if (isFrozen()) return;
        timer = window.setTimeout(() => {
          cancel();
          run();
        }, due - now());
      }
      function cancel(): void {
        clearTimeout(timer);
        unsubscribe();
      }
      const unsubscribe = system.subscribe(arm);
      arm();
      return cancel;
    },
  };
}

export const worldClock = movableClock(() => false);

/** As on a phone, the app's timers stop in the background. */
export const appClock = movableClock(() => system.getState().inBackground);

export function moveClockOn(ms: number): void {
  system.setState(({ clockAheadMs }) => ({ clockAheadMs: clockAheadMs + ms }));
}
