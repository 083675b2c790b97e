import { randomInt } from "node:crypto";
import type { Services } from "../services";
import type { Account } from "../stores";
import { hashSecret, secretMatches } from "./passwords";

const GOOD_FOR_MINUTES = 10;
const TRIES = 5;

export async function mailResetCode({ stores, mailer, now }: Services, email: string): Promise<void> {
  const account = await stores.accounts.byEmail(email);
  if (!account) return;
  const code = String(randomInt(1e8)).padStart(8, "0");
  const expiresAt = new Date(now().getTime() + GOOD_FOR_MINUTES * 60_000);
  await stores.accounts.saveResetCode({
    userId: account.id,
    codeHash: await hashSecret(code),
    expiresAt,
    tries: 0,
  });
  await mailer.sendResetCode(email, code, GOOD_FOR_MINUTES);
}

export async function resetCodeMatches(
  { stores, now }: Services,
  account: Account | undefined,
  code: string,
): Promise<boolean> {
  const saved = account && (await stores.accounts.tryResetCode(account.id));
  const usable = saved && saved.tries <= TRIES && saved.expiresAt > now();
  return secretMatches(usable ? saved.codeHash : undefined, code);
}
