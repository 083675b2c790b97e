import { trimmedText } from "@bedroll/contract";
import type Joi from "joi";

/** A heading or key without the case, spaces and punctuation that people vary. */
export const plainName = (name: string): string => name.toLowerCase().replace(/[^a-z]/g, "");

export function httpsUrl(label: string): Joi.StringSchema {
  return trimmedText(label, 2000).custom((value: string, helpers) =>
    /^https:\/\//i.test(value) && URL.canParse(value)
      ? new URL(value).href
      : helpers.message({ custom: `${label} must be an address that starts with https://` }),
  );
}
