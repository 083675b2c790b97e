import type { Request } from "express";
import ipaddr from "ipaddr.js";
import { RateLimiterRes } from "rate-limiter-flexible";
import { Refusal } from "../Refusal";
import type { Stores } from "../stores";
import { digest } from "./tokens";

type Limiter = ReturnType<Stores["limiter"]>;

export interface Limits {
  signUp(request: Request): Promise<void>;
  resetRequest(request: Request, email: string): Promise<void>;
  contact(userId: string): Promise<void>;
  /** Checks a password or code. Only wrong ones use up the allowance. */
  guess(request: Request, target: string, isRight: () => Promise<boolean>): Promise<boolean>;
  /** Whoever has just reset a password has usually guessed at the old one first. */
  forgive(request: Request, target: string): Promise<unknown>;
}

/** No allowance is counted by email alone, since a stranger could then use up the owner's. */
export function createLimits(stores: Stores): Limits {
  const allow = (keyPrefix: string, points: number, minutes: number): Limiter =>
    stores.limiter({ keyPrefix, points, duration: minutes * 60 });
  const signUps = allow("sign-up", 100, 60);
  const resets = allow("reset", 50, 60);
  const resetsOfOne = allow("reset-one", 5, 60);
  const guesses = allow("guess", 200, 15);
  const guessesAtOne = allow("guess-one", 10, 15);
  const messages = allow("contact", 10, 60);

  return {
    signUp: (request) => spend(signUps, keyOf(request)),
    contact: (userId) => spend(messages, digest(userId)),
    forgive: (request, target) => guessesAtOne.delete(keyOf(request, target)),
    async resetRequest(request, email) {
      await spend(resetsOfOne, keyOf(request, email));
      await spend(resets, keyOf(request));
    },
    async guess(request, target, isRight) {
      // Paid first and refunded, so that guesses sent all at once can't slip past the count.
      await spend(guessesAtOne, keyOf(request, target));
      await spend(guesses, keyOf(request));
      if (!(await isRight())) return false;
      await Promise.all([guessesAtOne.delete(keyOf(request, target)), guesses.reward(keyOf(request))]);
      return true;
    },
  };
}

async function spend(limiter: Limiter, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const seconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new Refusal(
      429,
      "too_many_tries",
      `Too many tries. Try again in ${Math.ceil(seconds / 60)} min.`,
      seconds,
    );
  }
}

function keyOf({ ip = "" }: Request, target = ""): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  // One IPv6 customer has a whole /64.
  const caller = address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
  return digest(`${caller} ${target}`);
}
