import type { Notice, NoticePermission } from "@bedroll/app/Ports/Notifier";
import type { RadioProblem } from "@bedroll/app/Ports/CoverLink";
import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

const FRESH_PHONE = {
  offline: false,
  inBackground: false,
  radioProblem: null as RadioProblem | null,
  clockAheadMs: 0,
  noticePermission: "unasked" as NoticePermission,
  scheduled: [] as (Notice & { at: number })[],
  shown: [] as Notice[],
  biometricEnrolled: true,
  biometricFails: false,
  videoFails: false,
  usesReleasePush: false,
  fakePushRegistered: false,
  backgroundJobStarted: false,
  sharedFile: null as { name: string; text: string } | null,
  /** What the app has asked of the phone, newest first. */
  activity: [] as string[],
};

export type System = typeof FRESH_PHONE;

/** What a phone's own system keeps, and so what outlasts a restart of the app. */
export const system: StoreApi<System> = createStore<System>()(persist(() => FRESH_PHONE, { name: "system" }));

// Launching the app brings it to the front.
system.setState({ inBackground: false });

export function record(line: string): void {
  system.setState(({ activity }) => ({ activity: [line, ...activity].slice(0, 50) }));
}

export const apiUrl = new URLSearchParams(location.search).get("api") ?? "http://127.0.0.1:4000";
