import { randomUUID } from "node:crypto";
import type { Vehicle } from "@bedroll/contract";
import type { Account, ResetCode, SignIn, Stores } from "@bedroll/server/stores";

/** The stores of what belongs to users, in memory. */
export function memoryAccounts(): Pick<Stores, "accounts" | "signIns" | "vehicles"> {
  const accounts = new Map<string, Account>();
  const resetCodes = new Map<string, ResetCode>();
  const garages = new Map<string, Map<string, Vehicle>>();
  const signIns = new Map<string, SignIn & { pushSince?: Date }>();

  const byEmail = (email: string): Account | undefined =>
    [...accounts.values()].find((account) => account.email === email);
  const stillHasPassword = ({ id, passwordHash }: Account): boolean =>
    accounts.get(id)?.passwordHash === passwordHash;
  const garageOf = (userId: string): Vehicle[] => [...(garages.get(userId)?.values() ?? [])];

  function endAccess(userId: string, keptTokenHash?: string): void {
    resetCodes.delete(userId);
    for (const [hash, signIn] of signIns)
      if (signIn.userId === userId && hash !== keptTokenHash) signIns.delete(hash);
  }

  return {
    accounts: {
      async create(account) {
        if (byEmail(account.email)) return false;
        accounts.set(account.id, account);
        garages.set(account.id, new Map());
        return true;
      },
      byEmail: async (email) => byEmail(email),
      byId: async (userId) => accounts.get(userId),
      async remove(userId) {
        accounts.delete(userId);
        garages.delete(userId);
        endAccess(userId);
      },
      async setPassword(account, passwordHash, keptTokenHash) {
        if (!stillHasPassword(account)) return false;
        accounts.set(account.id, { ...account, passwordHash });
        endAccess(account.id, keptTokenHash);
        return true;
      },
      saveResetCode: async (code) => void resetCodes.set(code.userId, code),
      async tryResetCode(userId) {
        const code = resetCodes.get(userId);
        return code && { ...code, tries: ++code.tries };
      },
    },

    signIns: {
      create: async (account, signIn) =>
        stillHasPassword(account) && Boolean(signIns.set(signIn.tokenHash, signIn)),
      find: async (tokenHash) => signIns.get(tokenHash),
      touch: async (tokenHash, usedAt) => void Object.assign(signIns.get(tokenHash) ?? {}, { usedAt }),
      remove: async (tokenHash) => void signIns.delete(tokenHash),
      async setPushToken(tokenHash, pushToken, now) {
        const signIn = signIns.get(tokenHash);
        if (signIn) signIn.pushSince = pushToken === null ? undefined : (signIn.pushSince ?? now);
      },
      pushSince: async (tokenHash) => signIns.get(tokenHash)?.pushSince ?? null,
    },

    vehicles: {
      list: async (userId) => garageOf(userId),
      async add(userId, fields, limit) {
        const existing = garageOf(userId).find(({ serial }) => serial === fields.serial);
        if (existing) return { vehicle: existing, isNew: false };
        const garage = garages.get(userId);
        if (!garage || garage.size >= limit) return undefined;
        const createdAt = new Date().toISOString();
        const vehicle = {
          ...fields,
          id: randomUUID(),
          userId,
          lastSeenAt: null,
          reminderMinutes: null,
          createdAt,
        };
        garage.set(vehicle.id, vehicle);
        return { vehicle, isNew: true };
      },
      async change(userId, id, change) {
        const vehicle = garages.get(userId)?.get(id);
        return vehicle && Object.assign(vehicle, change);
      },
      remove: async (userId, id) => garages.get(userId)?.delete(id) ?? false,
    },
  };
}
