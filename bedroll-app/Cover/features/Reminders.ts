import type { ReminderMinutes, Vehicle } from "@bedroll/contract";
import type { Cancel } from "../../Ports/Clock";
import type { Notice } from "../../Ports/Notifier";
import type { CoverParts } from "../parts";
import { isMoving } from "../protocol";
import type { Report } from "../Remote";

export const reminderNoticeId = (vehicleId: string): string => `reminder:${vehicleId}`;

/** The left-open reminder. The system shows it, so it must be scheduled before the phone is pocketed. */
export class Reminders {
  readonly dispose: Cancel;

  constructor(private readonly parts: CoverParts) {
    const { remote, ports } = parts;
    remote.events.on("report", (report) => this.hear(report));
    // A notification's text is fixed when it is scheduled, so reword it whenever the app loses sight.
    remote.events.on("unlinked", ({ id }) => this.reschedule(id));
    this.dispose = ports.presence.onChange(() => {
      const { vehicleId, status } = remote.live.getState();
      if (vehicleId && status) this.reschedule(vehicleId);
    });
  }

  choose(vehicleId: string, minutes: ReminderMinutes): void {
    this.parts.stores.reminders.update(vehicleId, { minutes });
    this.reschedule(vehicleId);
  }

  /** Takes the server's choice if this phone has none, and restores an alarm that the system lost. */
  adopt({ id, reminderMinutes }: Vehicle): void {
    const { minutes = reminderMinutes } = this.parts.stores.reminders.get(id);
    this.choose(id, minutes);
  }

  private hear({ vehicleId, status, before }: Report): void {
    const { reminders } = this.parts.stores;
    const { openedAt, dueAt } = reminders.get(vehicleId);
    const now = this.parts.ports.clock.now();

    const isShut = status.pos === 0 && !isMoving(status);
    const firstSeenOpen = openedAt === null && (status.pos > 0 || status.motion === "opening");
    const opensAfterReminder = status.motion === "opening" && dueAt !== null && dueAt <= now;
    const stops = isMoving(before) && !isMoving(status);

    if (isShut ? openedAt !== null : firstSeenOpen || opensAfterReminder || stops) {
      reminders.update(vehicleId, { openedAt: isShut ? null : now });
    } else if (before) {
      return;
    }
    this.reschedule(vehicleId);
  }

  private reschedule(vehicleId: string): void {
    const { stores, ports } = this.parts;
    const { minutes, openedAt, dueAt: scheduledFor } = stores.reminders.get(vehicleId);
    const now = ports.clock.now();

    if (!minutes || openedAt === null) {
      if (scheduledFor === null) return;
      stores.reminders.update(vehicleId, { dueAt: null });
      ports.notifier.cancel(reminderNoticeId(vehicleId)).catch(ports.crashReports.report);
      return;
    }

    const dueAt = openedAt + minutes * 60_000;
    const hasFired = scheduledFor !== null && scheduledFor <= now;
    if (hasFired && dueAt <= now) return;
    stores.reminders.update(vehicleId, { dueAt });
    ports.notifier.schedule(this.notice(vehicleId, minutes), dueAt).catch(ports.crashReports.report);
  }

  private notice(vehicleId: string, minutes: number): Notice {
    const { remote, vehicles, ports } = this.parts;
    const live = remote.live.getState();
    const inSight = live.vehicleId === vehicleId && live.status !== null && ports.presence.onScreen();
    return {
      id: reminderNoticeId(vehicleId),
      title: `${vehicles.get(vehicleId)?.name}: cover ${inSight ? "left open" : "last seen open"}`,
      body: inSight
        ? `It has been open for at least ${minutes} minutes.`
        : "Check that it's closed before you drive off or leave the load.",
      target: { kind: "reminder", vehicleId },
    };
  }
}
