import type { Vehicle } from "@bedroll/contract";
import type { ReactNode } from "react";
import { MenuRow } from "../../../Components/MenuRow";
import { Section } from "../../../Components/Section";
import { SwitchRow } from "../../../Components/SwitchRow";
import { useAction } from "../../../hooks/useAction";
import { useCoverRecord } from "../../../hooks/useCoverRecord";
import { useCoverSettings } from "../../../hooks/useCoverSettings";
import { useDoubleClickBar } from "../../../hooks/useDeviceInfo";
import { useCountdown } from "../../../hooks/useNow";
import { useAccount } from "../../../Providers/contexts";

export function RemotesSection({ vehicle, disabled }: { vehicle: Vehicle; disabled: boolean }): ReactNode {
  const { security } = useAccount().covers;
  const doubleClick = useCoverSettings(vehicle.id)("doubleClick");
  const bar = useDoubleClickBar(vehicle);
  const pair = useAction(() => security.pairRemote(vehicle.id));
  const secondsLeft = useCountdown(useCoverRecord((stores) => stores.links, vehicle.id).pairingUntil);

  return (
    <Section title="Key fobs">
      <SwitchRow
        label="Double-click"
        icon="radio-button-on-outline"
        note={bar ?? "Fob buttons need two presses"}
        {...doubleClick}
        disabled={doubleClick.disabled || bar !== undefined}
      />
      <MenuRow
        label="Pair remote"
        icon="key-outline"
        note={
          secondsLeft > 0
            ? `Press a button on the new remote: ${secondsLeft} s left`
            : "The cover listens for 30 s"
        }
        trailing="add"
        disabled={disabled}
        busy={pair.busy || secondsLeft > 0}
        onPress={pair.run}
      />
    </Section>
  );
}
