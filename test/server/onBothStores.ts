import { openDatabase } from "@bedroll/server/db/open";
import { pino } from "pino";
import { afterAll, beforeAll, beforeEach, describe, expect } from "vitest";
import { startBackend } from "../../dev/server/backend";
import { memoryStores } from "../../dev/server/memoryStores";
import { PASSWORD } from "./Caller";
import { scratchDatabase } from "./database";

/** Fails on any password, hash, token, token hash or reset code. */
export function expectNoSecrets(log) {
  const text = log.replace(/"(stack|hostname)":"(\\.|[^"])*"/g, "");
  expect(text).toContain("request completed");
  expect(text.match(/"[\w-]{43}"|[Bb]earer|argon2|(?<![\w/-])\d{8}(?![\w-])/g)).toBeNull();
  expect(log.includes(PASSWORD)).toBe(false);
}

/** Runs one suite against the real routes twice: on PostgreSQL, and on the in-memory stores. */
export function onBothStores(suite) {
  describe.each(["PostgreSQL", "memory"])("on %s", (kind) => {
    const api = { aheadMs: 0, now: () => new Date(Date.now() + api.aheadMs) };
    let written = "";

    beforeAll(async () => {
      const database = kind === "PostgreSQL" ? await scratchDatabase() : undefined;
      const { stores, close } = database ? await openDatabase(database.url) : { stores: memoryStores() };
      const log = pino({}, { write: (line) => (written += line) });
      Object.assign(api, { stores }, await startBackend({ stores, log, now: api.now }));
      return async () => {
        await api.close();
        await close?.();
        await database?.drop();
      };
    });
    beforeEach(() => void (api.aheadMs = 0));
    afterAll(() => expectNoSecrets(written));

    suite(api);
  });
}
