import type { Cancel } from "./Clock";

/** What a tap on the notification opens. */
export type NoticeTarget =
  { kind: "obstacle" | "reminder"; vehicleId: string } | { kind: "news"; newsId: string };

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export type NoticePermission = "granted" | "denied" | "unasked";

/** Local notifications. */
export interface Notifier {
  permission(): Promise<NoticePermission>;
  /** Prompts if the system still allows it. */
  askPermission(): Promise<NoticePermission>;
  show(notice: Notice): Promise<void>;
  /** A time that has passed shows the notice at once. */
  schedule(notice: Notice, at: number): Promise<void>;
  /** Removes the notice, whether it is waiting or shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The tap that launched the app reaches the first listener, once. */
  onTap(listener: (target: NoticeTarget) => void): Cancel;
  /** Opens the system page that allows on-time alarms. Null where the system needs no such leave. */
  allowExactAlarms: (() => Promise<void>) | null;
}
