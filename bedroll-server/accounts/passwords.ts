import { randomUUID } from "node:crypto";
import { availableParallelism } from "node:os";
import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import pLimit from "p-limit";
import { Refusal } from "../Refusal";

const COMMON = new Set(dictionary["passwords-common"]);

// Hashing shares the cores and Node's thread pool with everything else, and must not take them all.
const inTurn = pLimit(availableParallelism() > 4 ? 2 : 1);

/** argon2id, at the library's default cost. */
export const hashSecret = (secret: string): Promise<string> => inTurn(() => hash(secret));

const decoy = hashSecret(randomUUID());

/** Takes as long without a hash as with one, so timing doesn't tell which emails have accounts. */
export async function secretMatches(hashed: string | undefined, secret: string): Promise<boolean> {
  const against = hashed ?? (await decoy);
  return inTurn(() => verify(against, secret));
}

export function refuseIfCommon(password: string): void {
  if (COMMON.has(password.toLowerCase())) {
    throw new Refusal(
      400,
      "common_password",
      "That password is too common. Choose one that is harder to guess.",
    );
  }
}
