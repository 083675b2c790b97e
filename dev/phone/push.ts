import { createPollingPush, newsNotice } from "@bedroll/app/Api/pollingPush";
import type { Ports } from "@bedroll/app/Ports";
import type { BackgroundJob } from "@bedroll/app/Ports/BackgroundJob";
import type { PushService } from "@bedroll/app/Ports/PushService";
import type { PushMessage } from "@bedroll/contract";
import { notifier } from "./notifier";
import { system } from "./system";

const FIXED_TOKEN = "dev-push-token";
const listeners = new Set<(message: PushMessage) => void>();
let job: (() => Promise<void>) | undefined;

const fakePush: PushService = {
  async register() {
    system.setState({ fakePushRegistered: true });
    return FIXED_TOKEN;
  },
  unregister: async () => system.setState({ fakePushRegistered: false }),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

const backgroundJob: BackgroundJob = {
  define: (run) => (job = run),
  start: async () => system.setState({ backgroundJobStarted: true }),
  stop: async () => system.setState({ backgroundJobStarted: false }),
};

export function choosePush(phone: Omit<Ports, "push">): PushService {
  return system.getState().usesReleasePush ? createPollingPush(phone, backgroundJob) : fakePush;
}

export function emitFakePush(message: PushMessage): void {
  const { fakePushRegistered, usesReleasePush, offline } = system.getState();
  if (!fakePushRegistered || usesReleasePush || offline) return;
  listeners.forEach((listener) => listener(message));
  void notifier.show(newsNotice(message));
}

export function runBackgroundJob(): void {
  if (system.getState().backgroundJobStarted) void job?.();
}
