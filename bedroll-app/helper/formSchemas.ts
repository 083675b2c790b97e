import Joi from "joi";

/** Kept as text, so that leading zeros stay. Spaces are dropped, since manuals print "123 456". */
function digits(shape: RegExp, rule: string): Joi.StringSchema {
  return Joi.string()
    .replace(/\s/g, "")
    .pattern(shape)
    .required()
    .messages({ "string.empty": rule, "string.pattern.base": rule });
}

const coverPin = digits(/^\d{6}$/, "The PIN has 6 digits");
const appPin = digits(/^\d{4,6}$/, "Use 4 to 6 digits");
const repeated = Joi.string()
  .replace(/\s/g, "")
  .valid(Joi.ref("pin"))
  .messages({ "any.only": "The PINs don't match", "string.empty": "Enter the PIN again" });

export const coverPinSchema = Joi.object<{ pin: string }>({ pin: coverPin });

export const coverPinChangeSchema = Joi.object<{ old: string; pin: string; repeated: string }>({
  old: coverPin,
  pin: coverPin.custom((pin: string, helpers) =>
    pin && pin === helpers.state.ancestors[0].old
      ? helpers.message({ custom: "Choose a PIN that differs from the old one" })
      : pin,
  ),
  repeated,
});

export const appPinSchema = Joi.object<{ pin: string }>({ pin: appPin });

export const newAppPinSchema = Joi.object<{ pin: string; repeated: string }>({ pin: appPin, repeated });

export const deleteAccountSchema = Joi.object<{ word: string }>({
  word: Joi.string().trim().valid("DELETE").messages({ "*": "Type DELETE, in capitals" }),
});
