import { toLogFile } from "@bedroll/app/Cover/features/logFile";
import { formatHours } from "@bedroll/app/helper/format";
import { expect, test } from "vitest";
import { RANCH, Rig, TOWN } from "./Rig";

const entries = Array.from({ length: 500 }, (_, n) => ({
  ts: "2027-01-04T09:00:00Z",
  event: "open",
  detail: `№ ${n}`,
}));
const withLog = () => Rig.live(({ cover }) => (cover.memory.log = entries));

test("a dismissed alert returns only after a frame without it", async () => {
  const rig = await Rig.live();
  const water = () => rig.app.stores.alerts.get(RANCH.id).water_blocked;
  rig.cover.firmware.setAlert("rail_service", true);
  rig.cover.firmware.setAlert("water_blocked", true);
  expect(water()).toMatchObject({ acknowledged: false, dismissedAt: null });

  rig.app.alerts.dismiss(RANCH.id, "water_blocked");
  rig.launch();
  await rig.wait(10_000);
  expect(water()).toMatchObject({ acknowledged: true, dismissedAt: expect.any(Number) });

  rig.cover.firmware.setAlert("water_blocked", false);
  rig.cover.firmware.setAlert("water_blocked", true);
  expect(water()).toMatchObject({ acknowledged: false, dismissedAt: null, raisedAt: rig.time.now });
});

test.each([
  [0, "0.0"],
  [179, "0.0"],
  [180, "0.1"],
  [4140, "1.2"],
  [153_000, "42.5"],
])("%i s are %s hours", (seconds, hours) => {
  expect(formatHours(seconds)).toBe(hours);
});

test("the whole log is read, in order, with progress", async () => {
  const rig = await withLog();
  const progress = [];
  expect(await rig.finish(rig.app.readings.log(RANCH.id, (count) => progress.push(count)))).toEqual(entries);
  expect(progress.length).toBeGreaterThan(10);
  expect(progress.at(-1)).toBe(500);
});

test("a drop midway gives an error, never a short log", async () => {
  const rig = await withLog();
  const reading = rig.app.readings.log(RANCH.id, (count) => count > 200 && rig.cover.drop());
  expect(await rig.finish(reading)).toBe("The cover is not connected");
});

test("the file is headed by the device info, has a line an entry, and holds no PIN", async () => {
  const { cover, time } = new Rig();
  const log = [{ ts: "2027-01-01T08:00:00Z", event: "setPin", detail: "old=123456\nnew=000042 at 40%" }];
  const { name, text } = toLogFile(cover.memory.info, log, time.now);
  expect(name).toBe("bedroll-BR-1-2027-01-04.txt");
  expect(text).toContain("Serial number: BR-1\nHardware: C2\nFirmware: 2.17 (2026-09-14)\n");
  expect(text).toContain("\n\n2027-01-01T08:00:00Z  setPin  old=****** new=****** at 40%\n");
});

test("removing a vehicle erases all that the phone kept for it, and sends the cover nothing", async () => {
  const rig = await Rig.live();
  rig.cover.firmware.setAlert("rail_service", true);
  await rig.finish(rig.app.readings.counters(RANCH.id));
  const kept = () => JSON.stringify([...rig.phone.storage, ...rig.phone.keychain]);
  const commands = rig.cover.received.length;
  expect(kept()).toMatch(/ranch/);

  rig.app.setGarage([TOWN]);
  await rig.wait(30_000);
  expect(kept()).not.toMatch(/ranch|BR-1/);
  expect(kept()).toMatch(/cover-pin.owner.town/);
  expect(rig.cover.received).toHaveLength(commands);
  expect(rig.cover.connected).toBe(false);
});
