import { and, eq, ne, sql, type SQL } from "drizzle-orm";
import type { Account, AccountStore } from "../stores";
import { inTransaction, type Database } from "./connection";
import { resetCodes, signIns, users } from "./tables";

export const stillHasPassword = ({ id, passwordHash }: Account): SQL | undefined =>
  and(eq(users.id, id), eq(users.passwordHash, passwordHash));

export function accountStore(db: Database): AccountStore {
  return {
    create: async (account) => (await db.insert(users).values(account).onConflictDoNothing()).rowCount === 1,

    byEmail: async (email) => (await db.select().from(users).where(eq(users.email, email)))[0],

    byId: async (userId) => (await db.select().from(users).where(eq(users.id, userId)))[0],

    async remove(userId) {
      await db.delete(users).where(eq(users.id, userId));
    },

    setPassword: (account, passwordHash, keptTokenHash = "") =>
      inTransaction(db, async (tx) => {
        const { rowCount } = await tx.update(users).set({ passwordHash }).where(stillHasPassword(account));
        if (rowCount === 0) return false;
        await tx.delete(resetCodes).where(eq(resetCodes.userId, account.id));
        await tx
          .delete(signIns)
          .where(and(eq(signIns.userId, account.id), ne(signIns.tokenHash, keptTokenHash)));
        return true;
      }),

    async saveResetCode(code) {
      await db.insert(resetCodes).values(code).onConflictDoUpdate({ target: resetCodes.userId, set: code });
    },

    async tryResetCode(userId) {
      const [code] = await db
        .update(resetCodes)
        .set({ tries: sql`${resetCodes.tries} + 1` })
        .where(eq(resetCodes.userId, userId))
        .returning();
      return code;
    },
  };
}
