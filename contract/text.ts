import Joi from "joi";

// PostgreSQL refuses NUL, and half a surrogate pair would be stored as another character.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text kept exactly as typed. Lengths are in code points, where joi would count an emoji as two. */
export function exactText(label: string, min: number, max: number): Joi.StringSchema {
  return Joi.string()
    .label(label)
    .custom((value: string, helpers) => {
      if (UNSTORABLE.test(value)) return helpers.error("text.unstorable");
      const length = Array.from(value).length;
      if (length < min) return helpers.error("string.min", { limit: min });
      if (length > max) return helpers.error("string.max", { limit: max });
      return value;
    })
    .prefs({ errors: { wrap: { label: false } } })
    .messages({
      "string.base": "{#label} must be text",
      "string.empty": "{#label} is required",
      "string.min": "{#label} needs at least {#limit} characters",
      "string.max": "{#label} can have at most {#limit} characters",
      "text.unstorable": "{#label} has a character that can't be saved",
    });
}

export function trimmedText(label: string, max: number): Joi.StringSchema {
  return exactText(label, 1, max).trim();
}
