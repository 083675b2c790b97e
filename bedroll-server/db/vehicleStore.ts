import type { Vehicle } from "@bedroll/contract";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { VehicleStore } from "../stores";
import { batched } from "./batched";
import { inTransaction, type Database } from "./connection";
import { users, vehicles } from "./tables";

function toVehicle(row: typeof vehicles.$inferSelect): Vehicle {
  return {
    ...row,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

const owned = (userId: string, id: string): SQL | undefined =>
  and(eq(vehicles.userId, userId), eq(vehicles.id, id));

export function vehicleStore(db: Database): VehicleStore {
  const garages = db
    .select()
    .from(vehicles)
    .where(sql`${vehicles.userId} = any(${sql.placeholder("userIds")})`)
    .orderBy(vehicles.createdAt, vehicles.id)
    .prepare("garages");
  const garageOf = batched(
    (userIds) => garages.execute({ userIds }),
    ({ userId }) => userId,
  );

  return {
    list: async (userId) => (await garageOf(userId)).map(toVehicle),

    add: (userId, vehicle, limit) =>
      inTransaction(db, async (tx) => {
        // Adds to one garage take turns, so that the count below holds.
        const [owner] = await tx
          .select({ id: users.id })
          .from(users)
          .where(eq(users.id, userId))
          .for("update");
        const garage = await tx.select().from(vehicles).where(eq(vehicles.userId, userId));
        const existing = garage.find(({ serial }) => serial === vehicle.serial);
        if (existing) return { vehicle: toVehicle(existing), isNew: false };
        if (!owner || garage.length >= limit) return undefined;
        const [added] = await tx
          .insert(vehicles)
          .values({ ...vehicle, userId })
          .returning();
        return added && { vehicle: toVehicle(added), isNew: true };
      }),

    async change(userId, id, change) {
      const lastSeenAt =
        typeof change.lastSeenAt === "string" ? new Date(change.lastSeenAt) : change.lastSeenAt;
      const [row] = await db
        .update(vehicles)
        .set({ ...change, lastSeenAt })
        .where(owned(userId, id))
        .returning();
      return row && toVehicle(row);
    },

    remove: async (userId, id) => (await db.delete(vehicles).where(owned(userId, id))).rowCount === 1,
  };
}
