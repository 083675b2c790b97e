import type { ReactNode } from "react";
import { useStore } from "zustand";
import { system, type System } from "../phone/system";

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Check({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={on} onChange={({ target }) => onChange(target.checked)} /> {label}
    </label>
  );
}

type Flag = { [Key in keyof System]: System[Key] extends boolean ? Key : never }[keyof System];

export function SystemCheck({ label, flag }: { label: string; flag: Flag }): ReactNode {
  return (
    <Check label={label} on={useStore(system)[flag]} onChange={(on) => system.setState({ [flag]: on })} />
  );
}

export function Lines({ label, lines }: { label: string; lines: string[] }): ReactNode {
  return (
    <ul aria-label={label} tabIndex={0}>
      {(lines.length > 0 ? lines : [`${label}: none`]).map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </ul>
  );
}
