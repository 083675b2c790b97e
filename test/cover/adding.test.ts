import { expect, test } from "vitest";
import { FakeCover } from "../fakes/FakeCover";
import { factoryMemory } from "../fakes/Firmware";
import { Rig } from "./Rig";

async function inAShop() {
  const rig = await Rig.live(({ trucks, time }) => {
    for (let number = 3; number <= 10; number++)
      trucks.push(new FakeCover(factoryMemory(`BR-${number}`), time.world));
  });
  const { nearby, newCover } = rig.app.beginAdding();
  const endings = [newCover.reserveRadio(), nearby.watch()];
  await rig.wait(500);
  return { rig, newCover, list: () => nearby.state.getState(), leave: () => endings.forEach((end) => end()) };
}

test("ten covers keep their rows while their signals change", async () => {
  const { rig, list } = await inAShop();
  const serials = () => list().covers.map(({ serial }) => serial);
  const before = serials();
  rig.trucks.reverse().forEach((truck, index) => (truck.rssi = -45 - 5 * index));
  await rig.wait(500);
  expect(before).toHaveLength(10);
  expect(serials()).toEqual(before);
  expect([list().covers[0].signal, list().covers[9].signal]).toEqual(["Weak", "Strong"]);
});

test("Add cover suspends the garage's link, and leaving restores it", async () => {
  const { rig, leave } = await inAShop();
  await rig.wait(30_000);
  expect(rig.cover.connected).toBe(false);
  leave();
  await rig.wait(300);
  expect(rig.state.link).toBe("live");
  expect(rig.radio.scans.size).toBe(0);
});

test("Bluetooth goes off mid-scan", async () => {
  const { rig, list } = await inAShop();
  rig.radio.setProblem("radioOff");
  await rig.wait(100);
  expect(list()).toEqual({ problem: "radioOff", covers: [] });
  rig.radio.setProblem(null);
  await rig.wait(500);
  expect(list().problem).toBeNull();
  expect(list().covers).toHaveLength(10);
});

test.each([
  ["runs to its end", () => {}],
  ["loses the link", ({ rig }) => rig.cover.drop()],
  ["is left", ({ leave }) => leave()],
])("a flash that %s leaves the lights as they were", async (_, interrupt) => {
  const shop = await inAShop();
  const { rig, newCover, list } = shop;
  rig.cover.memory.red = true;
  const flash = newCover.flashLights(await rig.finish(newCover.introduce(list().covers[0], "123456")));
  await rig.wait(200);
  expect(rig.cover.memory).toMatchObject({ red: false, white: true });
  interrupt(shop);
  await rig.finish(flash);
  expect(rig.cover.memory).toMatchObject({ red: true, white: false });
});
