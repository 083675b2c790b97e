import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import Joi from "joi";
import { trimmedText } from "./text";

export const REMINDER_MINUTES = [15, 30, 60, 90, 120] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number] | null;

export interface NewVehicle {
  name: string;
  serial: string;
  bleId: string;
  model: string;
  hardware: string;
  firmware: string;
  /** A calendar day, as 2026-03-14. */
  firmwareDate: string;
}

export interface Vehicle extends NewVehicle {
  id: string;
  userId: string;
  lastSeenAt: string | null;
  reminderMinutes: ReminderMinutes;
  createdAt: string;
}

export type VehicleChange = Partial<
  Pick<Vehicle, "name" | "bleId" | "firmware" | "firmwareDate" | "lastSeenAt" | "reminderMinutes">
>;

function isoText(label: string, shape: RegExp, example: string): Joi.StringSchema {
  return trimmedText(label, 40).custom((value: string, helpers) =>
    shape.test(value) && isValid(parseISO(value))
      ? value
      : helpers.message({ custom: `${label} must be a real date, written like ${example}` }),
  );
}

const name = trimmedText("Vehicle name", 30);
const bleId = trimmedText("Bluetooth id", 64);
const firmware = trimmedText("Firmware", 64);
const firmwareDate = isoText("Firmware date", /^[12]\d{3}-\d\d-\d\d$/, "2026-03-14");

export const vehicleNameSchema = Joi.object<{ name: string }>({ name: name.required() });

export const newVehicleSchema = Joi.object<NewVehicle>({
  name,
  serial: trimmedText("Serial", 16)
    .uppercase()
    .pattern(/^[A-Z0-9-]+$/)
    .messages({ "string.pattern.base": "Serial can hold only letters, digits and dashes" }),
  bleId,
  model: trimmedText("Model", 64),
  hardware: trimmedText("Hardware", 64),
  firmware,
  firmwareDate,
}).prefs({ presence: "required" });

export const vehicleChangeSchema = Joi.object<VehicleChange>({
  name,
  bleId,
  firmware,
  firmwareDate,
  lastSeenAt: isoText(
    "Last seen",
    /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-](0\d|1[0-4]):\d\d)$/,
    "2026-03-14T09:30:00Z",
  ).allow(null),
  reminderMinutes: Joi.valid(...REMINDER_MINUTES, null),
})
  .min(1)
  .messages({ "object.min": "Name at least one field to change" });
