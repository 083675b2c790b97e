import type { ReactNode } from "react";
import { ChoiceRow } from "../../Components/ChoiceRow";
import { PageFrame } from "../../Components/PageFrame";
import { Section } from "../../Components/Section";
import { SliderRow } from "../../Components/SliderRow";
import { SwitchRow } from "../../Components/SwitchRow";
import { WHITE_DURATIONS } from "../../Cover/protocol";
import { useCoverSettings } from "../../hooks/useCoverSettings";
import { CoverTitle } from "./CoverTitle";
import type { VehiclePageProps } from "./forVehicle";
import { LinkBanner } from "./LinkBanner";

function describeDuration(seconds: number): string {
  if (seconds === 0) return "Always on";
  return seconds < 60 ? `${seconds} s` : `${seconds / 60} min`;
}

export function LightSettings({ vehicle }: VehiclePageProps): ReactNode {
  const setting = useCoverSettings(vehicle.id);
  return (
    <PageFrame header={<CoverTitle title="Light settings" vehicleId={vehicle.id} />}>
      <LinkBanner vehicle={vehicle} />
      <Section title="Red bar and logo">
        <SwitchRow label="Red as brake light" icon="car-outline" {...setting("redAsBrake")} />
        <SwitchRow label="Red as beam light" icon="flashlight-outline" {...setting("redAsBeam")} />
        <SliderRow
          label="Red brightness"
          icon="sunny-outline"
          note="Match it to the truck's own lights"
          {...setting("redBrightness")}
        />
      </Section>
      <Section title="White bar">
        <SliderRow
          label="White brightness"
          icon="sunny-outline"
          note="Set it to suit the load"
          {...setting("whiteBrightness")}
        />
        <ChoiceRow
          label="White duration"
          icon="timer-outline"
          choices={WHITE_DURATIONS}
          describe={describeDuration}
          {...setting("whiteDurationSec")}
        />
      </Section>
      <Section title="Alarm and slat">
        <SwitchRow
          label="Emergency alarm"
          icon="megaphone-outline"
          note="Lets the alarm be turned on"
          {...setting("alarmEnabled")}
        />
        <SwitchRow
          label="One-touch slat"
          icon="hand-left-outline"
          note="The rear slat works as a button"
          {...setting("oneTouch")}
        />
      </Section>
    </PageFrame>
  );
}
