import Joi from "joi";
import { ALERT_TYPES, MOTIONS, WHITE_DURATIONS, type Command, type Reply, type Status } from "../protocol";

const flag = Joi.boolean().required();
const text = Joi.string().required();
const count = Joi.number().integer().min(0).required();
const percent = count.max(100);

function frame<T>(fields: Joi.SchemaMap): Joi.ObjectSchema<T> {
  return Joi.object(fields).required().prefs({ allowUnknown: true, convert: false });
}

const statusFrame = frame<Omit<Status, "alerts"> & { alert?: unknown; alerts?: unknown[] | null }>({
  motion: Joi.valid(...MOTIONS).required(),
  pos: percent,
  red: flag,
  white: flag,
  alarm: flag,
  alerts: Joi.array().allow(null),
});

const replyFrame = frame<Reply>({
  ok: flag,
  id: count.optional(),
  err: text.optional(),
  retryInSec: count.optional(),
});

export const CONFIG_FIELDS = {
  alarmEnabled: flag,
  redAsBrake: flag,
  redAsBeam: flag,
  redBrightness: percent,
  whiteBrightness: percent,
  whiteDurationSec: Joi.valid(...WHITE_DURATIONS).required(),
  oneTouch: flag,
  doubleClick: flag,
  bluetoothEnabled: flag,
};

const REPLY_FIELDS: Partial<Record<Command["cmd"], Joi.ObjectSchema>> = {
  auth: frame({ serial: text }),
  config: frame({ config: Joi.object(CONFIG_FIELDS).required() }),
  info: frame({
    info: Joi.object({
      model: text,
      name: text,
      serial: text,
      hardware: text,
      firmware: text,
      firmwareDate: text,
    }).required(),
  }),
  counters: frame({
    counters: Joi.object({ cycles: count, whiteSeconds: count, redSeconds: count }).required(),
  }),
  log: frame({
    entries: Joi.array()
      .items({ ts: text, event: text, detail: text.allow("") })
      .required(),
    next: count.allow(null),
  }),
  pairRemote: frame({ seconds: count }),
};

/** Null for a frame that fails its schema. */
export function readFrame(value: unknown): Status | Reply | null {
  if (typeof value === "object" && value !== null && "ok" in value) {
    const reply = replyFrame.validate(value);
    return reply.error ? null : reply.value;
  }
  const status = statusFrame.validate(value);
  if (status.error) return null;
  const { motion, pos, red, white, alarm, alert, alerts } = status.value;
  const known = ALERT_TYPES.filter((type) => type === alert || alerts?.includes(type));
  return { motion, pos, red, white, alarm, alerts: known };
}

export function replyFits(command: Command, reply: Reply): boolean {
  return !reply.ok || !REPLY_FIELDS[command.cmd]?.validate(reply).error;
}
