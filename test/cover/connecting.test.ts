import { expect, test } from "vitest";
import { MINUTE, RANCH, Rig, TOWN } from "./Rig";

const pinsOffered = (rig) => rig.received("auth").map(({ pin }) => pin);

async function secondPhone() {
  const rig = new Rig();
  rig.launch();
  rig.remote.choose(RANCH);
  await rig.wait(100);
  return rig;
}

test("a known cover is dialled at launch with no scan, and is live before config and info load", async () => {
  const rig = await Rig.live();
  rig.cover.received.length = 0;
  rig.launch();
  await rig.time.until(new Promise((resolve) => rig.remote.events.on("report", resolve)));
  expect(rig.state.link).toBe("live");
  expect(rig.cover.received).toEqual([{ cmd: "auth", pin: "123456", id: 1 }]);
  await rig.wait(100);
  expect(rig.cover.received.map(({ cmd }) => cmd)).toEqual(["auth", "config", "info"]);
  expect(rig.radio.scanStarts).toEqual([]);
  expect(rig.phone.firmwareTag).toBe("2.17");
});

test("the first reply is lost", async () => {
  const rig = await Rig.live(({ cover }) => (cover.faults.repliesToLose = 1));
  expect(rig.state).toMatchObject({ link: "connecting", status: null });
  await rig.wait(3000);
  expect(rig.state.link).toBe("live");
  expect(rig.received("auth").map(({ id }) => id)).toEqual([1, 1]);
});

test("the first status frame is lost", async () => {
  let seen = 0;
  const rig = await Rig.live((rig) => rig.lose((frame) => "motion" in frame && ++seen === 1));
  expect(rig.state.link).toBe("connecting");
  await rig.wait(3000);
  expect(rig.state.link).toBe("live");
});

test("the saved id stops working after Bluetooth is toggled", async () => {
  const rig = await Rig.live();
  rig.radio.setProblem("radioOff");
  await rig.wait(MINUTE);
  expect(rig.state.link).toBe("radioOff");
  rig.radio.idEpoch++;
  rig.radio.setProblem(null);
  await rig.wait(1000);
  expect(rig.state.link).toBe("live");
  expect(rig.app.stores.links.get(RANCH.id).bleId).toBe(rig.radio.idOf(rig.cover));
});

test("the PIN was changed on another phone", async () => {
  const rig = await Rig.live(({ cover }) => (cover.memory.pin = "007007"));
  expect(rig.state.link).toBe("pinNeeded");
  rig.launch();
  rig.remote.reconnect();
  await rig.wait(5 * MINUTE);
  expect(pinsOffered(rig)).toEqual(["123456"]);

  expect(await rig.finish(rig.remote.enterPin("007007"))).toBe("done");
  rig.launch();
  await rig.wait(300);
  expect(rig.state.link).toBe("live");
});

test("two trucks with the same PIN stand side by side, and the saved id leads to the wrong one", async () => {
  const rig = await Rig.live();
  const other = rig.trucks[1];
  other.memory.pos = 77;
  const shown = new Set();
  rig.remote.live.subscribe(({ status }) => status && shown.add(status.pos));
  rig.app.stores.links.update(RANCH.id, { bleId: rig.radio.idOf(other) });
  rig.remote.reconnect();
  await rig.wait(1000);
  await rig.finish(rig.press("open"));

  expect(other.received.map(({ cmd }) => cmd)).toEqual(["auth"]);
  expect(rig.moves).toEqual(["open"]);
  expect([...shown]).toEqual([0]);
});

test("a second phone with only the synced record asks for the PIN, then finds the cover by its serial", async () => {
  const rig = await secondPhone();
  expect(rig.state.link).toBe("pinNeeded");
  expect(await rig.finish(rig.remote.enterPin("123456"))).toBe("done");
  expect(rig.state.link).toBe("live");
  expect(rig.trucks[1].received).toEqual([]);
});

test("three wrong PINs make the phone wait 60 s, across a restart", async () => {
  const rig = await secondPhone();
  const tryPin = (pin) => rig.finish(rig.remote.enterPin(pin));
  expect(await tryPin("000001")).toBe("That PIN is not right");
  await tryPin("000002");
  expect(await tryPin("000003")).toMatch("60 s");

  rig.launch();
  await rig.wait(59_000);
  expect(await tryPin("123456")).toMatch("60 s");
  expect(rig.state.link).toBe("lockedOut");
  expect(pinsOffered(rig)).toHaveLength(3);
  await rig.wait(1100);
  expect(await tryPin("123456")).toBe("done");
});

test("the first write may wait on the pairing prompt, and a failed pairing waits for Reconnect", async () => {
  const rig = await Rig.live(({ radio }) => (radio.writeMs = () => 10 * MINUTE));
  await rig.wait(29_000);
  expect(rig.state.link).toBe("connecting");
  await rig.wait(MINUTE);
  rig.phone.setOnScreen(false);
  rig.phone.setOnScreen(true);
  await rig.wait(MINUTE);
  expect(rig.state.link).toBe("pairingFailed");
  expect(rig.radio.connectStarts).toHaveLength(1);

  rig.radio.writeMs = () => 5;
  rig.remote.reconnect();
  await rig.wait(300);
  expect(rig.state.link).toBe("live");
});

test("after a drop it redials at once, keeps within Android's scan limit, and finds the truck's return", async () => {
  const rig = await Rig.live();
  const droppedAt = rig.time.now;
  rig.cover.setFaults({ outOfRange: true });
  await rig.wait(MINUTE);
  expect(rig.radio.connectStarts[1]).toBe(droppedAt);
  expect(rig.state.link).toBe("outOfRange");
  for (let taps = 0; taps < 40; taps++) {
    rig.remote.reconnect();
    await rig.wait(1500);
  }
  const starts = rig.radio.scanStarts;
  expect(starts.length).toBeGreaterThan(10);
  expect(starts.filter((at, index) => at - starts[index - 5] <= 30_000)).toEqual([]);

  rig.cover.setFaults({ outOfRange: false });
  await rig.wait(10_000);
  expect(rig.state.link).toBe("live");
  expect(rig.phone.reports).toEqual([]);
});

test("a link that has gone dead without a word is found and replaced", async () => {
  const rig = await Rig.live();
  rig.lose(() => rig.radio.connectStarts.length === 1);
  await rig.wait(10_000);
  expect(rig.radio.connectStarts).toHaveLength(2);
  expect(rig.state.link).toBe("live");
});

test("off screen, the link is kept until the cover stops and then released", async () => {
  const rig = await Rig.live();
  await rig.finish(rig.press("open"));
  rig.phone.setOnScreen(false);
  await rig.wait(9000);
  expect(rig.cover.connected).toBe(true);
  await rig.wait(2000);
  expect(rig.cover.connected).toBe(false);
  expect(rig.app.stores.lastSeen.get(RANCH.id).status).toMatchObject({ motion: "idle", pos: 100 });
});

test("choosing another vehicle moves the one link to it", async () => {
  const rig = await Rig.live();
  rig.remote.choose(TOWN);
  await rig.wait(300);
  expect(rig.trucks.map(({ connected }) => connected)).toEqual([false, true]);
});

test("1,000 reconnects leave no listener or timer behind", async () => {
  const rig = await Rig.live();
  const held = () => [
    rig.time.phoneTimers,
    rig.phone.screenListeners.size,
    rig.radio.radioListeners.size,
    rig.radio.scans.size,
  ];
  const before = held();
  for (let drops = 0; drops < 1000; drops++) {
    rig.press("pause");
    rig.cover.drop();
    await rig.wait(300);
  }
  expect(rig.received("auth")).toHaveLength(1001);
  expect(held()).toEqual(before);
  rig.app.dispose();
  await rig.wait(0);
  expect(held()).toEqual([0, 0, 0, 0]);
});

test("a stop that was missed off screen is learnt on returning", async () => {
  const rig = await Rig.live();
  await rig.finish(rig.press("open"));
  rig.phone.setOnScreen(false);
  rig.lose(() => !rig.phone.onScreen);
  rig.cover.firmware.pause();
  rig.phone.setOnScreen(true);
  await rig.wait(20);
  expect(rig.state.status.motion).toBe("paused");
});
