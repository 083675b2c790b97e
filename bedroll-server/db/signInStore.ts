import DataLoader from "dataloader";
import { eq, sql } from "drizzle-orm";
import type { SignIn, SignInStore } from "../stores";
import { stillHasPassword } from "./accountStore";
import { inTransaction, type Database } from "./connection";
import { signIns, users } from "./tables";

export function signInStore(db: Database): SignInStore {
  const findAll = db
    .select({ tokenHash: signIns.tokenHash, userId: signIns.userId, usedAt: signIns.usedAt })
    .from(signIns)
    .where(sql`${signIns.tokenHash} = any(${sql.placeholder("hashes")})`)
    .prepare("find_sign_ins");

  // Requests that arrive together share a query. Nothing is cached, so a revoked token fails at once.
  const finder = new DataLoader<string, SignIn | undefined>(
    async (hashes) => {
      const found = new Map((await findAll.execute({ hashes })).map((row) => [row.tokenHash, row]));
      return hashes.map((hash) => found.get(hash));
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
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

    find: (tokenHash) => finder.load(tokenHash),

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
