import { eq, sql } from "drizzle-orm";
import type { SignInStore } from "../stores";
import { stillHasPassword } from "./accountStore";
import { batched } from "./batched";
import { inTransaction, type Database } from "./connection";
import { signIns, users } from "./tables";

export function signInStore(db: Database): SignInStore {
  const findAll = db
    .select({ tokenHash: signIns.tokenHash, userId: signIns.userId, usedAt: signIns.usedAt })
    .from(signIns)
    .where(sql`${signIns.tokenHash} = any(${sql.placeholder("hashes")})`)
    .prepare("find_sign_ins");
  const withHash = batched(
    (hashes) => findAll.execute({ hashes }),
    ({ tokenHash }) => tokenHash,
  );

  return {
    create: (account, signIn) =>
      inTransaction(db, async (tx) => {
        const [user] = await tx
          .select({ id: users.id })
          .from(users)
          .where(stillHasPassword(account))
          .for("share");
        if (user) await tx.insert(signIns).values(signIn);
        return user !== undefined;
      }),

    find: async (tokenHash) => (await withHash(tokenHash))[0],

    async touch(tokenHash, usedAt) {
      await db.update(signIns).set({ usedAt }).where(eq(signIns.tokenHash, tokenHash));
    },

    async remove(tokenHash) {
      await db.delete(signIns).where(eq(signIns.tokenHash, tokenHash));
    },

    async setPushToken(tokenHash, pushToken, now) {
      const pushSince = pushToken === null ? null : sql`coalesce(${signIns.pushSince}, ${now.toISOString()})`;
      await db.update(signIns).set({ pushToken, pushSince }).where(eq(signIns.tokenHash, tokenHash));
    },

    async pushSince(tokenHash) {
      const [signIn] = await db.select().from(signIns).where(eq(signIns.tokenHash, tokenHash));
      return signIn?.pushSince ?? null;
    },
  };
}
