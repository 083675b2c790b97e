import type { DeviceInfo, LogEntry } from "../protocol";

/** Firmware may log a PIN, an old or mistyped one too, so every lone run of six digits is masked. */
const PIN_LIKE = /(?<!\d)\d{6}(?!\d)/g;

function toLine({ ts, event, detail }: LogEntry): string {
  return `${ts}  ${`${event}  ${detail}`.replace(PIN_LIKE, "******")}`.replace(/[\r\n]+/g, " ").trimEnd();
}

export function toLogFile(info: DeviceInfo, log: LogEntry[], now: number): { name: string; text: string } {
  const readAt = new Date(now).toISOString();
  const heading = [
    "Bedroll operation log",
    `Model: ${info.model}`,
    `Device name: ${info.name}`,
    `Serial number: ${info.serial}`,
    `Hardware: ${info.hardware}`,
    `Firmware: ${info.firmware} (${info.firmwareDate})`,
    `Read at: ${readAt}`,
    `Entries: ${log.length}`,
  ];
  return {
    name: `bedroll-${info.serial.replace(/[^\w-]/g, "_")}-${readAt.slice(0, 10)}.txt`,
    text: [...heading, "", ...log.map(toLine), ""].join("\n"),
  };
}
