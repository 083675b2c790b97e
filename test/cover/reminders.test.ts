import { expect, test } from "vitest";
import { MINUTE, RANCH, Rig, TOWN } from "./Rig";

const titles = (rig) => rig.phone.deliverDue().map(({ title }) => title);

async function leftOpen(minutes = 15) {
  const rig = await Rig.live();
  rig.app.reminders.choose(RANCH.id, minutes);
  rig.press("open");
  await rig.wait(4050);
  await rig.finish(rig.press("pause"));
  return rig;
}

test("it fires the chosen time after motion ends, and only once", async () => {
  const rig = await leftOpen();
  await rig.wait(15 * MINUTE - 1000);
  expect(titles(rig)).toEqual([]);
  await rig.wait(1000);
  expect(titles(rig)).toEqual(["Ranch truck: cover left open"]);
  rig.launch();
  await rig.wait(20 * MINUTE);
  expect(titles(rig)).toHaveLength(1);
});

test("restarting and reconnecting don't restart its clock, and restore it if the system lost it", async () => {
  const rig = await leftOpen();
  await rig.wait(10 * MINUTE);
  rig.app.dispose();
  rig.phone.scheduled.clear();
  rig.launch();
  await rig.wait(5 * MINUTE);
  expect(titles(rig)).toEqual(["Ranch truck: cover left open"]);
});

test("an owner who taps Open and pockets the phone is told that it was last seen open", async () => {
  const rig = await Rig.live();
  rig.app.reminders.choose(RANCH.id, 15);
  await rig.finish(rig.press("open"));
  rig.phone.setOnScreen(false);
  rig.lose(() => true);
  await rig.wait(15 * MINUTE);
  expect(titles(rig)).toEqual(["Ranch truck: cover last seen open"]);
});

test("a link that drops while the cover is closing leaves the reminder standing", async () => {
  const rig = await leftOpen();
  await rig.finish(rig.press("close"));
  rig.cover.setFaults({ outOfRange: true });
  await rig.wait(15 * MINUTE);
  expect(titles(rig)).toEqual(["Ranch truck: cover last seen open"]);
});

test.each([
  ["closing the cover", (rig) => rig.press("close")],
  ["choosing Off", (rig) => rig.app.reminders.choose(RANCH.id, null)],
  ["removing the vehicle", (rig) => rig.app.setGarage([TOWN])],
])("%s cancels it", async (_, cancel) => {
  const rig = await leftOpen();
  expect(rig.phone.scheduled.size).toBe(1);
  cancel(rig);
  await rig.wait(20 * MINUTE);
  expect(titles(rig)).toEqual([]);
});

test("changing the interval moves it, to now if that has passed", async () => {
  const rig = await leftOpen();
  rig.app.reminders.choose(RANCH.id, 60);
  await rig.wait(40 * MINUTE);
  expect(titles(rig)).toEqual([]);
  rig.app.reminders.choose(RANCH.id, 30);
  expect(titles(rig)).toHaveLength(1);
});

test("each vehicle has its own", async () => {
  const rig = await leftOpen();
  rig.trucks[1].memory.pos = 10;
  rig.app.reminders.choose(TOWN.id, 30);
  rig.remote.choose(TOWN);
  await rig.wait(31 * MINUTE);
  expect(titles(rig)).toEqual(["Ranch truck: cover last seen open", "Town truck: cover left open"]);
});

test("the server's choice starts a phone off, and never overrules the phone's own", async () => {
  const rig = new Rig();
  rig.launch([{ ...RANCH, reminderMinutes: 90 }]);
  expect(rig.app.stores.reminders.get(RANCH.id).minutes).toBe(90);
  rig.app.reminders.choose(RANCH.id, null);
  rig.launch([{ ...RANCH, reminderMinutes: 90 }]);
  expect(rig.app.stores.reminders.get(RANCH.id).minutes).toBeNull();
});
