import { supportsDoubleClick } from "@bedroll/app/Cover/features/Security";
import { expect, test } from "vitest";
import { MINUTE, RANCH, Rig } from "./Rig";

const shown = ({ app }, key) =>
  app.settings.drafts.getState()[key] ?? app.stores.readings.get(RANCH.id).config[key];

test("a two-second drag keeps one value waiting at most, and the last one wins", async () => {
  const rig = await Rig.live();
  rig.cover.faults.replyDelayMs = 485;
  for (let value = 1; value <= 100; value++) {
    void rig.app.settings.change(RANCH.id, "redBrightness", value);
    expect(shown(rig, "redBrightness")).toBe(value);
    await rig.wait(20);
  }
  await rig.wait(1000);
  expect(rig.received("set").map(({ value }) => value)).toEqual([1, 25, 49, 74, 98, 100]);
  expect(shown(rig, "redBrightness")).toBe(100);
});

test("a refusal reverts to the last confirmed value", async () => {
  const rig = await Rig.live();
  await rig.finish(rig.app.settings.change(RANCH.id, "whiteBrightness", 0));
  rig.cover.faults.refusing = true;
  expect(await rig.finish(rig.app.settings.change(RANCH.id, "whiteBrightness", 55))).toBe(
    "The cover refused that value",
  );
  expect(shown(rig, "whiteBrightness")).toBe(0);
});

test("a change that ran but was never answered is found by reading the cover again", async () => {
  const rig = await Rig.live();
  rig.cover.faults.repliesToLose = 2;
  expect(await rig.finish(rig.app.settings.change(RANCH.id, "oneTouch", true))).toBe("Cover did not respond");
  expect(shown(rig, "oneTouch")).toBe(false);
  await rig.wait(100);
  expect(shown(rig, "oneTouch")).toBe(true);
});

test.each(
  Object.entries({
    2.9: false,
    2.16: false,
    "2.16.9": false,
    unknown: false,
    2.17: true,
    "2.100": true,
    "3.0": true,
  }),
)("firmware %s has double-click: %s", (firmware, has) => expect(supportsDoubleClick(firmware)).toBe(has));

test("disabling Bluetooth ends redialling until Reconnect succeeds", async () => {
  const rig = await Rig.live();
  await rig.finish(rig.app.security.disableBluetooth(RANCH.id));
  const dials = rig.radio.connectStarts.length;
  rig.launch();
  await rig.wait(5 * MINUTE);
  expect(rig.radio.connectStarts).toHaveLength(dials);
  rig.remote.reconnect();
  await rig.wait(MINUTE);
  expect(rig.state.link).toBe("coverOff");

  rig.cover.memory.config.bluetoothEnabled = true;
  rig.remote.reconnect();
  await rig.wait(300);
  expect(rig.state.link).toBe("live");
  expect(rig.app.stores.links.get(RANCH.id).bluetoothOff).toBe(false);
});

const changePin = (rig, old, pin) => rig.finish(rig.app.security.changePin(RANCH.id, old, pin));
const dropSoon = (rig) => rig.time.world.after(1, () => rig.cover.drop());
async function changeUnanswered(rig) {
  rig.cover.faults.repliesToLose = 2;
  await changePin(rig, "123456", "000042");
  await rig.wait(100);
}

test.each([
  ["succeeds", "000042", (rig) => changePin(rig, "123456", "000042")],
  ["is refused", "123456", (rig) => changePin(rig, "999999", "000042")],
  ["runs, but both replies are lost", "000042", changeUnanswered],
  ["is cut off before it arrives", "123456", (rig) => dropSoon(rig) && changePin(rig, "123456", "000042")],
  [
    "goes unanswered and is typed again",
    "000042",
    (rig) => changeUnanswered(rig).then(() => changePin(rig, "123456", "000042")),
  ],
  [
    "goes unanswered, and the next is cut off",
    "000042",
    (rig) => changeUnanswered(rig).then(() => dropSoon(rig) && changePin(rig, "000042", "777777")),
  ],
])("a PIN change that %s never locks the owner out", async (_, pin, change) => {
  const rig = await Rig.live();
  await change(rig);
  rig.launch();
  await rig.wait(1000);
  expect(rig.cover.memory.pin).toBe(pin);
  expect(rig.state.link).toBe("live");
  expect(await rig.pins.candidates(RANCH.id)).toEqual([pin]);
});

test("a cover that someone else has locked doesn't cost the saved PIN", async () => {
  const rig = await Rig.live(({ cover, time }) => (cover.memory.lockedUntil = time.now + MINUTE));
  expect(rig.state.link).toBe("lockedOut");
  await rig.wait(MINUTE + 1000);
  expect(rig.state.link).toBe("live");
});
