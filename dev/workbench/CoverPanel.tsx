import { ALERT_TYPES } from "@bedroll/app/Cover/protocol";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { NO_FAULTS, type FakeCover, type Faults } from "../../test/fakes/FakeCover";
import { coverActivity, covers } from "../phone/covers";
import { Check, Lines, Panel } from "./controls";

const FAULTS: { label: string; fault: keyof Faults; value: boolean | number }[] = [
  { label: "Out of range", fault: "outOfRange", value: true },
  { label: "Slow replies", fault: "replyDelayMs", value: 2000 },
  { label: "Lose replies", fault: "repliesToLose", value: Number.MAX_SAFE_INTEGER },
  { label: "Refuse commands", fault: "refusing", value: true },
];

/** Works whichever cover the app last connected to, or the one chosen here. */
export function CoverPanel(): ReactNode {
  useStore(coverActivity);
  const connected = covers.findIndex((cover) => cover.connected);
  const [choice, setChoice] = useState({ index: 0, connected: -1 });
  if (connected !== -1 && connected !== choice.connected) setChoice({ index: connected, connected });

  const cover = covers[choice.index] as FakeCover;
  const { firmware, memory, faults, received } = cover;
  const edit = (target: object, fields: object): void => {
    Object.assign(target, fields);
    cover.onActivity?.();
  };
  const commands = received
    .filter(({ cmd }) => cmd !== "status")
    .slice(-5)
    .reverse();

  return (
    <Panel title="Sample covers">
      <select
        aria-label="Sample cover"
        value={choice.index}
        onChange={({ target }) => setChoice({ index: Number(target.value), connected })}
      >
        {covers.map(({ memory: { info } }, index) => (
          <option key={info.serial} value={index}>
            {info.serial}
          </option>
        ))}
      </select>
      <p>
        {memory.motion} at {memory.pos}% · {cover.connected ? "linked" : "no link"} · PIN {memory.pin} ·{" "}
        {memory.remotes} fobs
      </p>
      <button onClick={() => firmware.hitObstacle()}>Hit an obstacle</button>
      <button onClick={() => firmware.move("open")}>Fob: open</button>
      <button onClick={() => firmware.pause()}>Fob: stop</button>
      <button onClick={() => firmware.move("close")}>Fob: close</button>
      {!memory.config.bluetoothEnabled && (
        <button onClick={() => edit(memory.config, { bluetoothEnabled: true })}>
          Re-enable Bluetooth at the cover
        </button>
      )}
      {FAULTS.map(({ label, fault, value }) => (
        <Check
          key={fault}
          label={label}
          on={Boolean(faults[fault])}
          onChange={(on) => cover.setFaults({ [fault]: on ? value : NO_FAULTS[fault] })}
        />
      ))}
      <Check
        label="Firmware 2.16"
        on={memory.info.firmware === "2.16"}
        onChange={(on) => edit(memory.info, { firmware: on ? "2.16" : "2.17" })}
      />
      {ALERT_TYPES.map((type) => (
        <Check
          key={type}
          label={`Alert: ${type.replace("_", " ")}`}
          on={memory.alerts.includes(type)}
          onChange={(on) => firmware.setAlert(type, on)}
        />
      ))}
      <Lines
        label="Commands received"
        lines={commands.map(({ cmd, key, value }) => [cmd, key, value].join(" ").trim())}
      />
    </Panel>
  );
}
