import { createPollingPush } from "@bedroll/app/Api/pollingPush";
import { expect, test } from "vitest";
import sample from "../fixtures/phone-1.json";
import { VEHICLE } from "../server/Caller";
import { Owner } from "./Owner";

/** A phone as the first release left it, started with the server out of reach. */
async function upgraded() {
  const owner = await Owner.withApp();
  owner.stores.signIns.find = () => new Promise(() => {});
  owner.rig.time.now = sample.savedAt;
  for (const part of ["storage", "keychain"]) {
    for (const entry of Object.entries(sample[part])) owner.phone[part].set(...entry);
  }
  await owner.launch();
  return owner;
}

test("format 1 opens with its sign-in, caches and choices", async () => {
  const { account, phone } = await upgraded();
  const cached = (name) => account.queries.getQueryData([name]);
  expect(account.user.email).toBe("owner@example.test");
  expect(cached("garage")).toMatchObject([VEHICLE]);
  expect(cached("links")).toMatchObject([{ title: "Owner's manual" }]);
  expect(cached("dealers")).toMatchObject([{ city: "São Paulo" }]);

  const articles = account.news.cached();
  expect(articles).toMatchObject([{ title: "Winter care" }, { title: "Rail care" }]);
  expect(account.news.unread.getState().ids).toEqual([articles[0].id]);
  expect(account.contactDraft.getState().subject).toBe("A rattle");
  expect(account.preferences.getState().pushEnabled).toBe(true);
  const push = createPollingPush(phone.ports, { define() {}, start: async () => {} });
  expect(sample.storage.push).toContain(await push.register());
});

test("format 1 opens with all that it knew of the cover", async () => {
  const { account, phone } = await upgraded();
  const { stores } = account.covers;
  const id = stores.lastUsed.getState().vehicleId;
  expect(stores.lastSeen.get(id).status.pos).toBe(40);
  expect(stores.readings.get(id)).toMatchObject({
    config: { redBrightness: 70 },
    info: { serial: "BR-1" },
    counters: { cycles: 312 },
  });
  expect(stores.alerts.get(id)).toMatchObject({ water_blocked: { acknowledged: true, dismissedAt: null } });
  expect(stores.lockouts.get("BR-2").until).toBe(sample.savedAt + 60_000);
  expect([...phone.scheduled.values()]).toMatchObject([{ title: "Ranch truck: cover last seen open" }]);
});

test.each(["123456", "004217"])("format 1 unlocks, and reaches a cover whose PIN is %s", async (pin) => {
  const { account, rig } = await upgraded();
  rig.cover.memory.pin = pin;
  expect(account.lock.state.getState().locked).toBe(true);
  await account.lock.provePin("2468");
  account.lock.unlock();
  await rig.wait(300);
  expect([account.covers.remote.live.getState().link, rig.radio.scanStarts]).toEqual(["live", []]);
});
