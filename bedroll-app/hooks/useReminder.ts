import type { ReminderMinutes } from "@bedroll/contract";
import { useAccount } from "../Providers/contexts";
import { useCoverRecord } from "./useCoverRecord";
import { useNoticePermission } from "./useSystemAnswer";

interface Reminder {
  minutes: ReminderMinutes;
  choose(minutes: ReminderMinutes): void;
}

export function useReminder(vehicleId: string): Reminder {
  const { covers, garage } = useAccount();
  const { ask } = useNoticePermission();
  const { minutes = null } = useCoverRecord((stores) => stores.reminders, vehicleId);

  function choose(reminderMinutes: ReminderMinutes): void {
    covers.reminders.choose(vehicleId, reminderMinutes);
    // The server's copy only starts other phones off, so the choice stands without it.
    garage.change(vehicleId, { reminderMinutes }).catch(() => {});
    if (reminderMinutes) ask();
  }
  return { minutes, choose };
}
