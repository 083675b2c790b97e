import type { Notice, NoticeTarget, Notifier } from "@bedroll/app/Ports/Notifier";
import { worldClock } from "./clock";
import { system } from "./system";

const LAUNCH_TAP = "launch-tap";
const tapListeners = new Set<(target: NoticeTarget) => void>();

const without = <T extends Notice>(notices: T[], id: string): T[] =>
  notices.filter((notice) => notice.id !== id);

function deliverDue(): void {
  const { scheduled, shown, noticePermission } = system.getState();
  const due = scheduled.find(({ at }) => at <= worldClock.now());
  if (!due) return;
  system.setState({
    scheduled: without(scheduled, due.id),
    shown: noticePermission === "granted" ? [due, ...without(shown, due.id)] : shown,
  });
}
system.subscribe(deliverDue);
setInterval(deliverDue, 500);

export const notifier: Notifier = {
  permission: async () => system.getState().noticePermission,
  async askPermission() {
    if (system.getState().noticePermission === "unasked") system.setState({ noticePermission: "granted" });
    return system.getState().noticePermission;
  },
  show: (notice) => notifier.schedule(notice, 0),
  schedule: async (notice, at) =>
    system.setState(({ scheduled }) => ({
      scheduled: [...without(scheduled, notice.id), { ...notice, at }],
    })),
  cancel: async (id) =>
    system.setState(({ scheduled, shown }) => ({
      scheduled: without(scheduled, id),
      shown: without(shown, id),
    })),
  cancelAll: async () => system.setState({ scheduled: [], shown: [] }),
  onTap(listener) {
    const launchTap = sessionStorage.getItem(LAUNCH_TAP);
    sessionStorage.removeItem(LAUNCH_TAP);
    if (launchTap) listener(JSON.parse(launchTap));
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  allowExactAlarms: null,
};

export function tapNotice({ id, target }: Notice, coldStart: boolean): void {
  system.setState(({ shown }) => ({ shown: without(shown, id), inBackground: false }));
  if (coldStart || tapListeners.size === 0) sessionStorage.setItem(LAUNCH_TAP, JSON.stringify(target));
  if (coldStart) location.reload();
  else tapListeners.forEach((listener) => listener(target));
}
