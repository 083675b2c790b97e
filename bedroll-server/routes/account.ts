import { contactSchema, passwordChangeSchema } from "@bedroll/contract";
import { Router, type Response } from "express";
import type { Limits } from "../accounts/limits";
import { hashSecret, refuseIfCommon, secretMatches } from "../accounts/passwords";
import { checked, Refusal, signedOut } from "../Refusal";
import type { Services } from "../services";
import type { Account } from "../stores";
import { callerOf } from "./authenticate";

export function accountRoutes({ stores, mailer, log }: Services, limits: Limits): Router {
  async function accountOf(response: Response): Promise<Account> {
    const account = await stores.accounts.byId(callerOf(response).userId);
    if (!account) throw signedOut();
    return account;
  }

  return Router()
    .post("/auth/password", async (request, response) => {
      const { currentPassword, newPassword } = checked(passwordChangeSchema, request.body);
      refuseIfCommon(newPassword);
      const account = await accountOf(response);
      const changed =
        (await limits.guess(request, account.id, () =>
          secretMatches(account.passwordHash, currentPassword),
        )) &&
        (await stores.accounts.setPassword(
          account,
          await hashSecret(newPassword),
          callerOf(response).tokenHash,
        ));
      // Not a 401, which would sign the user out.
      if (!changed) throw new Refusal(403, "wrong_password", "The current password is not right");
      response.sendStatus(204);
    })

    .post("/auth/logout", async (_request, response) => {
      await stores.signIns.remove(callerOf(response).tokenHash);
      response.sendStatus(204);
    })

    .delete("/account", async (_request, response) => {
      await stores.accounts.remove(callerOf(response).userId);
      response.sendStatus(204);
    })

    .post("/contact", async (request, response) => {
      const message = checked(contactSchema, request.body);
      const account = await accountOf(response);
      await limits.contact(account.id);
      await mailer.sendToSupport(account.email, message).catch((err: unknown) => {
        log.error({ err }, "contact mail failed");
        throw new Refusal(502, "mail_failed", "Our mail server didn't take your message");
      });
      response.sendStatus(204);
    });
}
