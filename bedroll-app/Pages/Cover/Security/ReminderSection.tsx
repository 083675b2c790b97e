import { REMINDER_MINUTES } from "@bedroll/contract";
import type { ReactNode } from "react";
import { ChoiceRow } from "../../../Components/ChoiceRow";
import { MenuRow } from "../../../Components/MenuRow";
import { Section } from "../../../Components/Section";
import { useHandoff } from "../../../hooks/useHandoff";
import { useReminder } from "../../../hooks/useReminder";
import { usePorts } from "../../../Providers/contexts";
import { NoticesOffBanner } from "../../NoticesOffBanner";

const CHOICES = [null, ...REMINDER_MINUTES];

export function ReminderSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const { minutes, choose } = useReminder(vehicleId);
  const { allowExactAlarms } = usePorts().notifier;
  const handOff = useHandoff();

  return (
    <Section>
      <ChoiceRow
        label="Close reminder"
        icon="alarm-outline"
        note="A notification if the cover is left open"
        choices={CHOICES}
        describe={(choice) => (choice ? `${choice} min` : "Off")}
        value={minutes}
        onChange={choose}
      />
      {minutes !== null && (
        <NoticesOffBanner text="Notifications are off, so this reminder can't reach you." />
      )}
      {minutes !== null && allowExactAlarms && (
        <MenuRow
          label="Keep reminders on time"
          icon="time-outline"
          note="Allow Alarms & reminders for Bedroll, or Android may be up to an hour late"
          trailing="open-outline"
          onPress={() => handOff(allowExactAlarms)}
        />
      )}
    </Section>
  );
}
