import { StoreUnavailable } from "@bedroll/server/stores";
import { expect, test } from "vitest";
import { Caller, VEHICLE } from "../server/Caller";
import { Owner } from "./Owner";

async function ownerWithTruck() {
  const owner = await Owner.withApp();
  await owner.signUp();
  const { garage, covers, lock } = owner.account;
  const vehicle = await garage.add(VEHICLE);
  owner.rig.cover.memory.pos = 40;
  covers.reminders.choose(vehicle.id, 15);
  covers.remote.choose(vehicle);
  await owner.rig.finish(covers.remote.enterPin("123456"));
  await lock.setPin("2468");
  return owner;
}

test("a 401 signs out: the link ends, and all is cleared but the cover's PIN", async () => {
  const owner = await ownerWithTruck();
  const { phone, rig, backend } = owner;
  expect(phone.scheduled.size).toBe(1);
  await new Caller(backend.url, phone.keychain.get("session-token")).call("POST /auth/logout");
  await owner.account.news.refresh();

  expect([owner.account, rig.cover.connected, phone.scheduled.size]).toEqual([null, false, 0]);
  expect([...phone.storage.keys(), ...phone.keychain.values()]).toEqual(["signed-in", "123456"]);
});

test("a failing server signs nobody out, and costs nothing that is cached", async () => {
  const owner = await ownerWithTruck();
  owner.stores.signIns.find = () => Promise.reject(new StoreUnavailable("The test took it away"));
  await owner.launch();
  await owner.account.queries.refetchQueries();
  expect(owner.account.queries.getQueryState(["garage"])).toMatchObject({ status: "error", data: [VEHICLE] });
});

test("caching the Extras links leaves the cover's link record alone", async () => {
  const owner = await ownerWithTruck();
  const links = () => owner.account.covers.stores.links.all.getState();
  const before = links();
  owner.account.queries.setQueryData(["links"], []);
  await owner.launch();
  expect(links()).toEqual(before);
});

test("the cover isn't dialled until the app is unlocked", async () => {
  const owner = await ownerWithTruck();
  await owner.launch();
  await owner.rig.wait(5000);
  expect(owner.rig.cover.connected).toBe(false);
  owner.account.lock.unlock();
  await owner.rig.wait(300);
  expect(owner.rig.cover.connected).toBe(true);
});

test.each([
  ["4 min 59 s away", 299_000, false],
  ["5 min away", 300_000, true],
  ["a clock set back", -1000, true],
])("the lock after %s", async (_, skew, locked) => {
  const { phone, rig, account } = await ownerWithTruck();
  phone.setOnScreen(false);
  rig.time.skew = skew;
  phone.setOnScreen(true);
  expect(account.lock.state.getState()).toEqual({ locked });
});

test("the app PIN is kept salted and hashed, and losing it leads to sign-in", async () => {
  const owner = await ownerWithTruck();
  const first = owner.phone.keychain.get("app-pin");
  await owner.account.lock.setPin("2468");
  expect(owner.phone.keychain.get("app-pin")).toMatch(/^[\w-]{36}:\w{64}$/);
  expect(owner.phone.keychain.get("app-pin")).not.toBe(first);

  owner.phone.keychain.delete("app-pin");
  await owner.launch();
  expect(owner.account.lock.state.getState().locked).toBe(true);
  await expect(owner.account.lock.provePin("2468")).rejects.toThrow();
  expect(owner.account).toBeNull();
});

test("an unreadable keychain leads to sign-in, and the next account sees nothing of the last", async () => {
  const owner = await ownerWithTruck();
  const { secrets } = owner.phone.ports;
  const { get } = secrets;
  secrets.get = () => Promise.reject(new Error("Could not decrypt"));
  await owner.launch();
  expect(owner.gate.state.getState()).toMatchObject({ starting: false, account: null });

  secrets.get = get;
  await owner.signUp("next@example.test");
  expect(JSON.stringify([...owner.phone.storage, ...owner.phone.scheduled])).not.toMatch(/Ranch|owner@/);
  const { remote } = owner.account.covers;
  remote.choose(await owner.account.garage.add(VEHICLE));
  await owner.rig.wait(1000);
  expect(remote.live.getState().link).toBe("pinNeeded");
});

test("signing in again finds the cover without asking for its PIN", async () => {
  const owner = await ownerWithTruck();
  owner.account.signOut();
  await owner.signIn();
  const { covers, queries, lock } = owner.account;
  covers.remote.choose(queries.getQueryData(["garage"])[0]);
  await owner.rig.wait(1000);
  expect([covers.remote.live.getState().link, lock.isOn]).toEqual(["live", false]);
});

test.each([
  ["the first", (owner) => owner.gate.signUp({ email: "a@example.test", password: "a-long-password" })],
  ["a later", (owner) => owner.signUp()],
])(
  "%s garage list, if it was on its way during an add, doesn't lose the new vehicle",
  async (which, signUp) => {
    const owner = await Owner.withApp();
    const { vehicles } = owner.stores;
    const { list } = vehicles;
    const stall = () =>
      new Promise((asked) => (vehicles.list = () => ((vehicles.list = list), new Promise(asked))));

    let stalled = which === "the first" && stall();
    await signUp(owner);
    stalled ||= stall();
    void owner.account.queries.refetchQueries();
    const answer = await stalled;
    const { id } = await owner.account.garage.add(VEHICLE);
    expect(owner.account.garage.find(id)).toBeDefined();
    answer([]);
    await expect.poll(() => owner.account.queries.isFetching()).toBe(0);
    expect(owner.account.garage.find(id)).toBeDefined();
  },
);
