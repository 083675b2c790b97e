import {
  isSwitch,
  type AlertType,
  type Counters,
  type CoverConfig,
  type DeviceInfo,
  type LogEntry,
  type Motion,
  type Move,
  type Settings,
  type Switches,
} from "@bedroll/app/Cover/protocol";
import { FRAME_MAX_BYTES } from "@bedroll/app/Cover/wire/frames";
import { CONFIG_FIELDS } from "@bedroll/app/Cover/wire/schemas";
import type { Cancel, Clock } from "@bedroll/app/Ports/Clock";

export const FACTORY_PIN = "123456";
const STEP_MS = 100;

export type Frame = Record<string, unknown>;

/** All that a cover keeps. It is plain JSON, so the preview can carry it over a reload. */
export interface CoverMemory extends Switches {
  info: DeviceInfo;
  config: CoverConfig;
  counters: Counters;
  log: LogEntry[];
  motion: Motion;
  pos: number;
  alerts: AlertType[];
  pin: string;
  wrongPins: number;
  lockedUntil: number;
  remotes: number;
}

export function factoryMemory(serial: string): CoverMemory {
  return {
    info: {
      model: "Bedroll RT-65",
      name: `Bedroll ${serial}`,
      serial,
      hardware: "C2",
      firmware: "2.17",
      firmwareDate: "2026-09-14",
    },
    config: {
      alarmEnabled: true,
      redAsBrake: false,
      redAsBeam: false,
      redBrightness: 80,
      whiteBrightness: 80,
      whiteDurationSec: 120,
      oneTouch: false,
      doubleClick: false,
      bluetoothEnabled: true,
    },
    counters: { cycles: 0, whiteSeconds: 0, redSeconds: 0 },
    log: [],
    motion: "idle",
    pos: 0,
    red: false,
    white: false,
    alarm: false,
    alerts: [],
    pin: FACTORY_PIN,
    wrongPins: 0,
    lockedUntil: 0,
    remotes: 2,
  };
}

const OK = { ok: true };
export const refusal = (err: string): Frame => ({ ok: false, err });

/** The motor, lights and commands of a simulated cover. FakeCover gives it a radio. */
export class Firmware {
  private stopMotor?: Cancel;
  private stopWhiteTimer?: Cancel;
  private countedAt: number;

  constructor(
    readonly memory: CoverMemory,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.countedAt = clock.now();
    if (this.moving) this.stopMotor = clock.after(STEP_MS, () => this.step());
  }

  get moving(): boolean {
    return this.memory.motion === "opening" || this.memory.motion === "closing";
  }

  status(): Frame {
    const { motion, pos, red, white, alarm, alerts } = this.memory;
    return { motion, pos, red, white, alarm, alert: alerts[0] ?? null, ...(alerts.length > 1 && { alerts }) };
  }

  /** False if the motor has failed. The fob and the slat call this too. */
  move(move: Move): boolean {
    const { memory } = this;
    if (memory.alerts.includes("motor_failure")) return false;
    this.note(move, `from ${memory.pos}%`);
    const motion = move === "open" ? "opening" : "closing";
    this.enter(memory.pos === (move === "open" ? 100 : 0) ? "idle" : motion);
    return true;
  }

  pause(): void {
    if (!this.moving) return;
    this.note("pause", `at ${this.memory.pos}%`);
    this.enter("paused");
  }

  hitObstacle(): void {
    this.note("obstacle", `at ${this.memory.pos}%`);
    this.enter("obstacle");
  }

  setAlert(type: AlertType, active: boolean): void {
    const { memory } = this;
    memory.alerts = [...memory.alerts.filter((other) => other !== type), ...(active ? [type] : [])];
    this.note("alert", `${type} ${active ? "raised" : "cleared"}`);
    if (type === "motor_failure" && active) this.enter("fault");
    else if (type === "motor_failure" && memory.motion === "fault") this.enter("idle");
    else this.onChange();
  }

  run(command: Frame): Frame {
    const { memory } = this;
    switch (command.cmd) {
      case "auth":
        return this.refusePin(command.pin) ?? { ...OK, serial: memory.info.serial };
      case "status":
        return OK;
      case "open":
      case "close":
        return this.move(command.cmd) ? OK : refusal("fault");
      case "pause":
        this.pause();
        return OK;
      case "set":
        return this.set(command.key as keyof Settings, command.value);
      case "config":
      case "info":
      case "counters":
        this.countLightTime();
        return { ...OK, [command.cmd]: { ...memory[command.cmd] } };
      case "log":
        return this.logPage(Number(command.from));
      case "setPin":
        return this.refusePin(command.old) ?? this.setPin(String(command.new));
      case "pairRemote":
        memory.remotes++;
        return { ...OK, seconds: 30 };
      case "clearRemotes":
        memory.remotes = 0;
        return OK;
      default:
        return refusal("unknown_cmd");
    }
  }

  private enter(motion: Motion): void {
    this.stopMotor?.();
    this.memory.motion = motion;
    if (this.moving) this.stopMotor = this.clock.after(STEP_MS, () => this.step());
    this.onChange();
  }

  private step(): void {
    const { memory } = this;
    memory.pos += memory.motion === "opening" ? 1 : -1;
    if (memory.pos === 0) memory.counters.cycles++;
    this.enter(memory.pos % 100 === 0 ? "idle" : memory.motion);
  }

  private set(key: keyof Settings, value: unknown): Frame {
    const { memory } = this;
    if (!isSwitch(key)) {
      if (!Object.hasOwn(CONFIG_FIELDS, key)) return refusal("bad_value");
      if (CONFIG_FIELDS[key].validate(value, { convert: false }).error) return refusal("bad_value");
      Object.assign(memory.config, { [key]: value });
      this.note("set", `${key} ${String(value)}`);
      return OK;
    }
    if (typeof value !== "boolean") return refusal("bad_value");
    if (key === "alarm" && value && !memory.config.alarmEnabled) return refusal("bad_value");
    this.countLightTime();
    memory[key] = value;
    if (key === "white") {
      this.stopWhiteTimer?.();
      const ms = memory.config.whiteDurationSec * 1000;
      if (value && ms > 0) this.stopWhiteTimer = this.clock.after(ms, () => this.set("white", false));
    }
    this.onChange();
    return OK;
  }

  private refusePin(pin: unknown): Frame | null {
    const { memory } = this;
    const now = this.clock.now();
    if (now >= memory.lockedUntil) {
      memory.wrongPins = pin === memory.pin ? 0 : memory.wrongPins + 1;
      if (memory.wrongPins < 3) return memory.wrongPins === 0 ? null : refusal("bad_pin");
      memory.wrongPins = 0;
      memory.lockedUntil = now + 60_000;
    }
    return { ...refusal("locked"), retryInSec: Math.ceil((memory.lockedUntil - now) / 1000) };
  }

  private setPin(pin: string): Frame {
    if (!/^\d{6}$/.test(pin)) return refusal("bad_value");
    this.memory.pin = pin;
    this.note("pin", "changed");
    return OK;
  }

  private logPage(from: number): Frame {
    const { log } = this.memory;
    let room = FRAME_MAX_BYTES - 64; // The rest of the reply.
    let next = from;
    for (; next < log.length; next++) {
      room -= new TextEncoder().encode(JSON.stringify(log[next])).length + 1;
      if (room < 0) break;
    }
    return { ...OK, entries: log.slice(from, next), next: next < log.length ? next : null };
  }

  private countLightTime(): void {
    const { memory } = this;
    const seconds = Math.max(0, Math.floor((this.clock.now() - this.countedAt) / 1000));
    this.countedAt += seconds * 1000;
    if (memory.white) memory.counters.whiteSeconds += seconds;
    if (memory.red) memory.counters.redSeconds += seconds;
  }

  private note(event: string, detail: string): void {
    this.memory.log.push({ ts: new Date(this.clock.now()).toISOString(), event, detail });
  }
}
