import type { Vehicle } from "@bedroll/contract";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { EmptyState } from "../../../Components/EmptyState";
import { MenuRow } from "../../../Components/MenuRow";
import { Section } from "../../../Components/Section";
import type { NearbyCover, NearbyCovers } from "../../../Cover/features/NearbyCovers";
import { LINK_ADVICE, type LinkAdvice } from "../../../helper/linkAdvice";
import { useRemedy } from "../../Cover/useRemedy";

const SCAN_FAILED: LinkAdvice = {
  title: "The search stopped",
  text: "This phone's Bluetooth didn't finish the search.",
  action: "Search again",
  remedy: "reconnect",
};

interface Props {
  nearby: NearbyCovers;
  garage: Vehicle[];
  onChoose(cover: NearbyCover): void;
  onOpen(vehicle: Vehicle): void;
}

export function ScanStep({ nearby, garage, onChoose, onOpen }: Props): ReactNode {
  const { problem, covers } = useStore(nearby.state);
  const remedyFor = useRemedy(() => nearby.scan(true));
  useEffect(() => nearby.watch(), [nearby]);

  if (problem) {
    const advice = problem === "scanFailed" ? SCAN_FAILED : LINK_ADVICE[problem];
    return <EmptyState icon="bluetooth" title={advice.title} text={advice.text} action={remedyFor(advice)} />;
  }
  return (
    <>
      {covers.length > 0 && (
        <Section title="Covers nearby">
          {covers.map((cover) => {
            const added = garage.find(({ serial }) => serial === cover.serial);
            return (
              <MenuRow
                key={cover.serial}
                icon={added ? "checkmark-circle" : "bluetooth"}
                label={cover.name}
                note={added ? `Already added as ${added.name}` : `${cover.signal} signal`}
                onPress={() => (added ? onOpen(added) : onChoose(cover))}
              />
            );
          })}
        </Section>
      )}
      <EmptyState
        busy
        title="Looking for covers…"
        text="Each is named for its serial number. One that's connected to another phone won't show."
      />
    </>
  );
}
