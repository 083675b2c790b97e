import { readFileSync } from "node:fs";
import { openDatabase } from "@bedroll/server/db/open";
import { expect, onTestFinished, test } from "vitest";
import { startBackend } from "../../dev/server/backend";
import phone from "../fixtures/phone-1.json";
import { Caller, PASSWORD, VEHICLE } from "./Caller";
import { scratchDatabase } from "./database";

test("the first release's database opens whole, and its tokens and passwords still work", async () => {
  const database = await scratchDatabase();
  await database.query(readFileSync("test/fixtures/database-1.sql", "utf8"));
  const { stores, close } = await openDatabase(database.url);
  const backend = await startBackend({ stores, now: () => new Date("2027-06-01") });
  onTestFinished(() => backend.close().then(close).then(database.drop));

  const owner = new Caller(backend.url, phone.keychain["session-token"]);
  expect((await owner.logIn(PASSWORD, "owner@example.test")).status).toBe(200);
  expect(await owner.get("/vehicles")).toMatchObject([{ ...VEHICLE, reminderMinutes: 15 }]);
  expect((await owner.get("/news")).items).toMatchObject([{ title: "Winter care" }, { title: "Rail care" }]);
  expect((await owner.get("/news", { q: "rail" })).items).toMatchObject([{ body: "About **rail care**." }]);
  expect(await stores.news.headlines()).toHaveLength(4);
  expect(await owner.get("/push-messages")).toMatchObject([{ title: "Winter care" }]);
  expect(await owner.get("/dealers", { q: "sao" })).toMatchObject([{ name: "Capotas Sul", lat: -23.55 }]);
  expect(await owner.get("/content-links")).toMatchObject([{ category: "manual" }]);
});
