import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

const SERVER_URL = process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

async function query(url, text, values) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

/** Runs before any test, so that a missing PostgreSQL is one plain message. */
export async function setup() {
  await query(SERVER_URL, "select 1").catch(({ message, code }) => {
    throw new Error(
      `The tests need PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a server where you may create databases.`,
    );
  });
}

/** A new, empty database on the server at DATABASE_URL. */
export async function scratchDatabase() {
  const name = `bedroll_test_${randomBytes(6).toString("hex")}`;
  await query(SERVER_URL, `create database ${name} encoding 'UTF8' template template0`);
  const url = Object.assign(new URL(SERVER_URL), { pathname: name }).href;
  return {
    url,
    query: (text, values) => query(url, text, values),
    drop: () => query(SERVER_URL, `drop database ${name} with (force)`),
  };
}
