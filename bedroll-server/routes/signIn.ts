import { randomUUID } from "node:crypto";
import { forgotSchema, passwordResetSchema, signInSchema, signUpSchema } from "@bedroll/contract";
import { Router } from "express";
import type { Limits } from "../accounts/limits";
import { hashSecret, refuseIfCommon, secretMatches } from "../accounts/passwords";
import { mailResetCode, resetCodeMatches } from "../accounts/resetCodes";
import { issueToken } from "../accounts/tokens";
import { checked, Refusal } from "../Refusal";
import type { Services } from "../services";

/** The routes that need no token. */
export function signInRoutes(services: Services, limits: Limits): Router {
  const { stores, log, now } = services;
  return Router()
    .post("/signup", async (request, response) => {
      const { email, password } = checked(signUpSchema, request.body);
      refuseIfCommon(password);
      await limits.signUp(request);
      const account = { id: randomUUID(), email, passwordHash: await hashSecret(password), createdAt: now() };
      if (!(await stores.accounts.create(account))) {
        throw new Refusal(409, "email_taken", "That email already has an account. Sign in instead.");
      }
      response.status(201).json(await issueToken(services, account));
    })

    .post("/login", async (request, response) => {
      const { email, password } = checked(signInSchema, request.body);
      const account = await stores.accounts.byEmail(email);
      const isRight = await limits.guess(request, email, () =>
        secretMatches(account?.passwordHash, password),
      );
      if (!account || !isRight) throw new Refusal(401, "wrong_credentials", "Wrong email or password");
      response.json(await issueToken(services, account));
    })

    .post("/forgot", async (request, response) => {
      const { email } = checked(forgotSchema, request.body);
      await limits.resetRequest(request, email);
      // Answered before the email is even looked up, so that the time taken tells nothing.
      response.status(202).json({});
      services.finishLater(
        mailResetCode(services, email).catch((err: unknown) => log.error({ err }, "reset mail failed")),
      );
    })

    .post("/reset", async (request, response) => {
      const { email, code, password } = checked(passwordResetSchema, request.body);
      refuseIfCommon(password);
      const account = await stores.accounts.byEmail(email);
      const isRight = await limits.guess(request, `code ${email}`, () =>
        resetCodeMatches(services, account, code),
      );
      if (!account || !isRight || !(await stores.accounts.setPassword(account, await hashSecret(password)))) {
        throw new Refusal(
          400,
          "bad_code",
          "That code is wrong or has expired. Check it, or ask for a new one.",
        );
      }
      await limits.forgive(request, email);
      response.sendStatus(204);
    });
}
