import { openDatabase } from "@bedroll/server/db/open";
import { test as base, expect, inject } from "vitest";
import { launchChromium } from "../../dev/chromium";
import { startBackend } from "../../dev/server/backend";
import { seed } from "../../dev/server/seed";
import { scratchDatabase } from "../server/database";
import { Phone } from "./Phone";

/** Each file gets the real server on a database of its own; each test gets a new phone, whose console must stay clean. */
export const test = base.extend({
  backend: [
    async ({}, use) => {
      const database = await scratchDatabase();
      const { stores, close } = await openDatabase(database.url);
      const backend = await startBackend({ stores });
      await seed(stores, backend.url);
      await use({ ...backend, stores, database });
      await backend.close().then(close).then(database.drop);
    },
    { scope: "file" },
  ],
  browser: [
    async ({}, use) => {
      const browser = await launchChromium();
      await use(browser);
      await browser.close();
    },
    { scope: "file" },
  ],
  async openPhone({ browser, backend }, use) {
    const phones = [];
    await use(async (options) => {
      phones.push(await Phone.open(browser, `${inject("previewUrl")}/?api=${backend.url}`, options));
      return phones.at(-1);
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap(({ complaints }) => complaints)).toEqual([]);
  },
  phone: async ({ openPhone }, use) => use(await openPhone()),
});
