export const SERVICE_UUID = "b3d70001-0ec2-4f7f-a559-c7fd67a57141";
export const COMMAND_UUID = "b3d70002-0ec2-4f7f-a559-c7fd67a57141";
export const STATUS_UUID = "b3d70003-0ec2-4f7f-a559-c7fd67a57141";

export const MOTIONS = ["idle", "opening", "closing", "paused", "obstacle", "fault"] as const;
export type Motion = (typeof MOTIONS)[number];

export const ALERT_TYPES = ["water_blocked", "rail_service", "motor_failure"] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** Seconds; 0 keeps the bar on. */
export const WHITE_DURATIONS = [30, 60, 120, 300, 600, 0] as const;

export interface Switches {
  red: boolean;
  white: boolean;
  alarm: boolean;
}

export interface Status extends Switches {
  motion: Motion;
  pos: number;
  alerts: AlertType[];
}

export interface CoverConfig {
  alarmEnabled: boolean;
  redAsBrake: boolean;
  redAsBeam: boolean;
  redBrightness: number;
  whiteBrightness: number;
  whiteDurationSec: number;
  oneTouch: boolean;
  doubleClick: boolean;
  bluetoothEnabled: boolean;
}

export type Settings = CoverConfig & Switches;

export interface DeviceInfo {
  model: string;
  name: string;
  serial: string;
  hardware: string;
  firmware: string;
  firmwareDate: string;
}

export interface Counters {
  cycles: number;
  whiteSeconds: number;
  redSeconds: number;
}

export interface LogEntry {
  ts: string;
  event: string;
  detail: string;
}

export type Move = "open" | "close";
export type Button = Move | "pause";

export type Command =
  | { cmd: Button | "status" | "config" | "info" | "counters" | "pairRemote" | "clearRemotes" }
  | { cmd: "auth"; pin: string }
  | { cmd: "set"; key: keyof Settings; value: boolean | number }
  | { cmd: "log"; from: number }
  | { cmd: "setPin"; old: string; new: string };

export interface Reply {
  ok: boolean;
  id?: number;
  err?: string;
  retryInSec?: number;
}

interface ReplyFields {
  auth: { serial: string };
  config: { config: CoverConfig };
  info: { info: DeviceInfo };
  counters: { counters: Counters };
  log: { entries: LogEntry[]; next: number | null };
  pairRemote: { seconds: number };
}

export type ReplyTo<C extends Command> = Reply &
  (C["cmd"] extends keyof ReplyFields ? ReplyFields[C["cmd"]] : unknown);

export function isMoving(status: { motion?: Motion } | null): boolean {
  return status?.motion === "opening" || status?.motion === "closing";
}

export function isSwitch(key: keyof Settings): key is keyof Switches {
  return key === "red" || key === "white" || key === "alarm";
}

export function advertisedSerial(name: string | null): string | undefined {
  return name?.match(/^Bedroll ([A-Z0-9-]{1,16})$/)?.[1];
}
