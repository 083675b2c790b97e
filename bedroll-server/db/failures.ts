import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { StoreUnavailable } from "../stores";

/** SQLSTATE classes: connection, sign-in, missing database, resources, object state, shutdown. */
const OUTAGE = /^(08|28|3D|53|55|57)/;

/** Keeps only the cause's message: Drizzle's errors and PostgreSQL's details quote values, hashes included. */
export function explain(thrown: unknown): never {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error) || error instanceof TypeError || error instanceof RangeError) throw error;
  const { code = "" } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError && !OUTAGE.test(code))
    throw new Error(`PostgreSQL: ${error.message}`);
  throw new StoreUnavailable(`PostgreSQL can't be reached: ${error.message || code}`);
}

/** The same object, with each method's failures explained. */
export function explained<T extends object>(store: T): T {
  type Method = (...args: unknown[]) => Promise<unknown>;
  return new Proxy(store, {
    get:
      (target, name): Method =>
      (...args) =>
        (Reflect.get(target, name) as Method).apply(target, args).catch(explain),
  });
}
