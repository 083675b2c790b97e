import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));
const MIGRATION_LOCK = 0xbed2011;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** `queryMs` turns a database that has gone silent into an error. */
export function connect(url: string, queryMs?: number): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000, query_timeout: queryMs });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return drizzle(pool);
}

/** Drizzle's own pooled transaction never returns a connection that broke at BEGIN. */
export async function inTransaction<T>(db: Database, work: (tx: NodePgDatabase) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  try {
    const result = await drizzle(client).transaction(work);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Servers that start together take turns. The lock ends with its connection. */
export async function applyMigrations(url: string): Promise<void> {
  const pool = connect(url).$client;
  const client = await pool.connect();
  try {
    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(db, { migrationsFolder: MIGRATIONS });
  } finally {
    client.release();
    await pool.end();
  }
}
