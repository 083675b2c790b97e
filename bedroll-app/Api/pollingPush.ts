import type { PushMessage } from "@bedroll/contract";
import mitt from "mitt";
import pLimit from "p-limit";
import type { Ports } from "../Ports";
import type { BackgroundJob } from "../Ports/BackgroundJob";
import type { Notice } from "../Ports/Notifier";
import type { PushService } from "../Ports/PushService";
import { persisted } from "../Storage/persisted";
import { SESSION_TOKEN } from "../Storage/secretNames";
import { ApiClient, ApiError } from "./client";

/** Well over the ten that the server lists, since a withdrawal can bring an older one back among them. */
const REMEMBERED = 200;

type PushPorts = Pick<
  Ports,
  "build" | "clock" | "crashReports" | "crypto" | "keyValue" | "notifier" | "presence" | "secrets"
>;

export function newsNotice({ newsId, title }: PushMessage): Notice {
  return { id: `news:${newsId}`, title: "Bedroll news", body: title, target: { kind: "news", newsId } };
}

/** Push without a vendor: asks our own server on each return to the app, and when the system runs the job. */
export function createPollingPush(ports: PushPorts, job: BackgroundJob): PushService {
  const store = persisted(ports.keyValue, "push", {
    token: null as string | null,
    announced: [] as string[],
  });
  const events = mitt<{ message: PushMessage }>();
  const oneAtATime = pLimit(1);

  async function announceNews(): Promise<void> {
    const { token } = store.getState();
    const sessionToken = token && (await ports.secrets.get(SESSION_TOKEN));
    if (!sessionToken) return;
    const messages = await new ApiClient(ports, sessionToken).get<PushMessage[]>("/push-messages");
    for (const message of messages.reverse()) {
      const { announced, token: stillRegistered } = store.getState();
      if (stillRegistered !== token || announced.includes(message.newsId)) continue;
      store.setState({ announced: [message.newsId, ...announced].slice(0, REMEMBERED) });
      events.emit("message", message);
      await ports.notifier.show(newsNotice(message));
    }
  }

  const check = (): Promise<void> =>
    oneAtATime(announceNews).catch((error: unknown) => {
      if (!(error instanceof ApiError)) ports.crashReports.report(error);
    });

  job.define(check);
  ports.presence.onChange((onScreen) => onScreen && void check());
  if (ports.presence.onScreen()) void check();

  return {
    async register() {
      const token = store.getState().token ?? ports.crypto.randomId();
      store.setState({ token });
      // With background refresh off, checking on each return still works.
      await job.start().catch(ports.crashReports.report);
      return token;
    },
    async unregister() {
      store.setState({ token: null, announced: [] });
      await job.stop().catch(ports.crashReports.report);
    },
    onMessage(listener) {
      events.on("message", listener);
      return () => events.off("message", listener);
    },
  };
}
