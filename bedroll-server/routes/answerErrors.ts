import type { ErrorBody } from "@bedroll/contract";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { Refusal } from "../Refusal";
import { StoreUnavailable } from "../stores";

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof StoreUnavailable) {
    return new Refusal(503, "unavailable", "Bedroll's database can't be reached. Try again in a moment.");
  }
  // Express's own messages can quote the body, so they are replaced.
  const { status, type } = error as { status?: number; type?: string };
  if (status === 413) return new Refusal(413, "too_large", "The request is larger than 64 kB");
  if (type === "entity.parse.failed")
    return new Refusal(400, "bad_input", "The body is not a valid JSON object");
  if (status && status < 500)
    return new Refusal(400, "bad_input", "The request's address or encoding is broken");
  return new Refusal(500, "server_error", "Something went wrong on our side. Try again.");
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, retryAfterSec } = toRefusal(error);
    if (status >= 500 && !(error instanceof Refusal)) log.error({ err: error }, "request failed");
    if (retryAfterSec) response.setHeader("Retry-After", retryAfterSec);
    response.status(status).json({ error: { code, message } } satisfies ErrorBody);
  };
}
