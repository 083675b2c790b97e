import Joi from "joi";

interface Settings {
  DATABASE_URL: string;
  PORT: number;
  SMTP_URL: string;
  MAIL_FROM: string;
  SUPPORT_EMAIL: string;
  TRUST_PROXY: number | string;
}

const required = Joi.string().trim().empty("").required();
const address = (scheme: RegExp, example: string): Joi.StringSchema =>
  required.pattern(scheme).messages({ "string.pattern.base": `{#label} must start with ${example}` });

const DATABASE_URL = address(/^postgres(ql)?:\/\//, "postgres://");

const serverSettings = Joi.object<Settings>({
  DATABASE_URL,
  PORT: Joi.number().port().empty("").default(4000),
  SMTP_URL: address(/^smtps?:\/\//, "smtp:// or smtps://"),
  MAIL_FROM: required,
  SUPPORT_EMAIL: required.email({ tlds: false }),
  // "On" means one proxy: trusting them all would let a caller choose the address that rate limits count.
  TRUST_PROXY: Joi.alternatives(
    Joi.number().integer().min(0),
    Joi.boolean().truthy("on").falsy("off").cast("number"),
    Joi.string(),
  )
    .empty("")
    .default(0),
});

function read<T>(schema: Joi.ObjectSchema<T>): T {
  const result = schema.validate(
    { ...process.env },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (result.error) throw new Error(result.error.message);
  return result.value;
}

export const readSettings = (): Settings => read(serverSettings);

export const readDatabaseUrl = (): string => read(Joi.object<Settings>({ DATABASE_URL })).DATABASE_URL;
