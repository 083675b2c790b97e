import type { RequestHandler, Response } from "express";
import { redeemToken } from "../accounts/tokens";
import { signedOut } from "../Refusal";
import type { Services } from "../services";
import type { SignIn } from "../stores";

export function authenticate(services: Services): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw signedOut();
    response.locals.signIn = await redeemToken(services, token);
    // The app keeps its own cache, and clears it on signing out; the system's would outlive that.
    response.setHeader("Cache-Control", "no-store");
    next();
  };
}

export const callerOf = (response: Response): SignIn => response.locals.signIn as SignIn;
