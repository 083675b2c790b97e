import type { RadioProblem } from "@bedroll/app/Ports/CoverLink";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { moveClockOn } from "../phone/clock";
import { system } from "../phone/system";
import { Check, Lines, Panel, SystemCheck } from "./controls";

const RADIO_PROBLEMS: [RadioProblem, string][] = [
  ["radioOff", "Bluetooth off"],
  ["denied", "Permission denied"],
  ["locationOff", "Location off"],
  ["unsupported", "No Bluetooth hardware"],
];

export function SystemPanel(): ReactNode {
  const { radioProblem, clockAheadMs, activity, sharedFile } = useStore(system);
  return (
    <>
      <Panel title="System">
        <SystemCheck label="Offline" flag="offline" />
        <SystemCheck label="App in background" flag="inBackground" />
        {RADIO_PROBLEMS.map(([problem, label]) => (
          <Check
            key={problem}
            label={label}
            on={radioProblem === problem}
            onChange={(on) => system.setState({ radioProblem: on ? problem : null })}
          />
        ))}
        <SystemCheck label="Biometric enrolled" flag="biometricEnrolled" />
        <SystemCheck label="Biometric fails" flag="biometricFails" />
        <SystemCheck label="Videos fail" flag="videoFails" />
        <Lines label="Asked of the system" lines={activity} />
      </Panel>
      <Panel title="Clock">
        {[1, 5, 15, 60].map((minutes) => (
          <button key={minutes} onClick={() => moveClockOn(minutes * 60_000)}>
            +{minutes} min
          </button>
        ))}
        <p>{Math.round(clockAheadMs / 60_000)} min ahead</p>
      </Panel>
      {sharedFile && (
        <Panel title="Share sheet">
          <p>{sharedFile.name}</p>
          <pre tabIndex={0}>{sharedFile.text}</pre>
        </Panel>
      )}
    </>
  );
}
