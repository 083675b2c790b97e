import type Joi from "joi";

/** A request that the server turns down. The message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export const signedOut = (): Refusal => new Refusal(401, "signed_out", "Sign in to continue");

export const notFound = (what: string): Refusal => new Refusal(404, "not_found", `No such ${what}`);

export function checked<T>(schema: Joi.ObjectSchema<T>, input: unknown): T {
  if (typeof input !== "object" || input === null || Array.isArray(input)) {
    throw new Refusal(400, "bad_input", "Send a JSON object, as application/json");
  }
  const result = schema.validate(input);
  if (result.error) throw new Refusal(400, "bad_input", result.error.message);
  return result.value;
}
