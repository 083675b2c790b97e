import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import type { Stores } from "../stores";
import { accountStore } from "./accountStore";
import { applyMigrations, connect } from "./connection";
import { directoryStore } from "./directoryStore";
import { explain, explained } from "./failures";
import { newsStore } from "./newsStore";
import { signInStore } from "./signInStore";
import { rateLimits } from "./tables";
import { vehicleStore } from "./vehicleStore";

const QUERY_MS = 8000;

/** Brings the database up to date and opens the stores on it. */
export async function openDatabase(url: string): Promise<{ stores: Stores; close: () => Promise<void> }> {
  await applyMigrations(url).catch(explain);
  const db = connect(url, QUERY_MS);
  const pool = db.$client;
  const table = {
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
  };

  const stores: Stores = {
    accounts: explained(accountStore(db)),
    signIns: explained(signInStore(db)),
    vehicles: explained(vehicleStore(db)),
    news: explained(newsStore(db)),
    directory: explained(directoryStore(db)),
    limiter: (options) => explained(new RateLimiterPostgres({ ...options, ...table })),
    ping: () => pool.query("select 1").then(() => {}, explain),
  };
  return { stores, close: () => pool.end() };
}
