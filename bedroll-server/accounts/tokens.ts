import { hash, randomBytes } from "node:crypto";
import type { SignedIn } from "@bedroll/contract";
import { signedOut } from "../Refusal";
import type { Services } from "../services";
import type { Account, SignIn } from "../stores";

const DAY_MS = 86_400_000;
const UNUSED_LIMIT_MS = 366 * DAY_MS;

export const digest = (text: string): string => hash("sha256", text, "base64url");

export async function issueToken({ stores, now }: Services, account: Account): Promise<SignedIn> {
  const token = randomBytes(32).toString("base64url");
  const signIn = { tokenHash: digest(token), userId: account.id, usedAt: now() };
  if (!(await stores.signIns.create(account, signIn))) throw signedOut();
  return {
    token,
    user: { id: account.id, email: account.email, createdAt: account.createdAt.toISOString() },
  };
}

export async function redeemToken({ stores, now }: Services, token: string): Promise<SignIn> {
  const signIn = await stores.signIns.find(digest(token));
  const unusedMs = now().getTime() - (signIn?.usedAt.getTime() ?? 0);
  if (!signIn || unusedMs > UNUSED_LIMIT_MS) throw signedOut();
  // Use is recorded once a day, to keep a write off nearly every request.
  if (unusedMs > DAY_MS) await stores.signIns.touch(signIn.tokenHash, now());
  return signIn;
}
