import { SEARCH_MAX, trimmedText } from "@bedroll/contract";
import type { RequestParamHandler } from "express";
import { notFound } from "../Refusal";

export const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const searchText = trimmedText("The search", SEARCH_MAX).empty("").default("");

/** PostgreSQL would throw on an id that isn't a UUID. */
export function idOf(what: string): RequestParamHandler {
  return (_request, _response, next, id: string) => next(UUID.test(id) ? undefined : notFound(what));
}
