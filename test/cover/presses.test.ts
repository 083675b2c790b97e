import { describe, expect, test } from "vitest";
import { halfOpen, MINUTE, RANCH, Rig, TOWN } from "./Rig";

describe.each([
  ["honours ids", false],
  ["ignores ids", true],
])("with a cover that %s", (_, ignoresIds) => {
  const start = () =>
    Rig.live((rig) => {
      halfOpen(rig);
      rig.radio.mtu = 23;
      rig.cover.faults.ignoresIds = ignoresIds;
    });

  test("Open then Pause freezes the position", async () => {
    const rig = await start();
    rig.press("open");
    expect(rig.state.waitingOn).toBe("open");
    await rig.wait(1050);
    rig.press("pause");
    await rig.wait(5000);
    expect(rig.state).toMatchObject({ status: { motion: "paused", pos: 60 }, waitingOn: null });
    expect(rig.phone.spoken).toEqual(["Opening", "Paused at 60%"]);
  });

  test("reversing pauses first, even before the first move is reported", async () => {
    const rig = await start();
    rig.lose((frame) => "motion" in frame);
    await rig.finish(rig.press("open"));
    await rig.finish(rig.press("close"));
    expect(rig.moves).toEqual(["open", "pause", "close"]);
  });

  test("if that Pause gets no answer, the cover is not reversed", async () => {
    const rig = await start();
    await rig.finish(rig.press("open"));
    rig.lose(() => true);
    expect(await rig.finish(rig.press("close"))).toBe("Cover did not respond");
    expect(rig.moves).toEqual(["open", "pause", "pause"]);
  });

  test("a Close whose reply is lost is not sent again onto an obstacle", async () => {
    const rig = await start();
    rig.lose((frame) => frame.motion !== "obstacle");
    rig.press("close");
    await rig.wait(1000);
    rig.cover.firmware.hitObstacle();
    await rig.wait(7000);
    expect(rig.moves).toEqual(["close"]);
    expect(rig.phone.vibrations).toBe(1);
  });

  test("a press made just before a drop is never sent", async () => {
    const rig = await start();
    const outcome = rig.press("close");
    rig.cover.drop();
    await rig.wait(10_000);
    expect(await outcome).toBe("The cover is not connected");
    expect(rig.state.link).toBe("live");
    expect(rig.moves).toEqual([]);
  });

  test("a retry that fell due in the background is not sent on return", async () => {
    const rig = await start();
    rig.lose(() => true);
    rig.press("close");
    await rig.wait(100);
    rig.phone.setOnScreen(false);
    await rig.wait(4000);
    rig.phone.setOnScreen(true);
    await rig.wait(4000);
    expect(rig.moves).toEqual(["close"]);
  });

  test("Pause is written at once while another command's reply is overdue", async () => {
    const rig = await start();
    rig.cover.faults.repliesToLose = 1;
    void rig.app.readings.counters(RANCH.id);
    await rig.wait(500);
    rig.press("pause");
    await rig.wait(10);
    expect(rig.moves).toEqual(["pause"]);
  });
});

test("a command with no reply is tried once more after 3 s, with the same id", async () => {
  const rig = await Rig.live();
  rig.lose(() => true);
  const outcome = rig.press("open");
  await rig.wait(3000);
  expect(rig.moves).toEqual(["open"]);
  await rig.wait(3020);
  expect(rig.received("open")).toEqual(Array(2).fill({ cmd: "open", id: 4 }));
  expect(await outcome).toBe("Cover did not respond");
});

test("a stray reply without an id doesn't settle Pause while the cover still moves", async () => {
  const rig = await Rig.live(({ cover }) => (cover.faults.ignoresIds = true));
  await rig.finish(rig.press("open"));
  const { firmware } = rig.cover;
  firmware.pause = () => delete firmware.pause; // Answers the first Pause, and carries on.
  expect(await rig.finish(rig.press("pause"))).toBe("done");
  expect(rig.moves).toEqual(["open", "pause", "pause"]);
  expect(rig.state.status.motion).toBe("paused");
});

test("a stopped frame from before Open doesn't settle the Pause sent after it", async () => {
  const rig = await Rig.live();
  const stale = rig.cover.firmware.status();
  rig.lose((frame) => frame !== stale);
  rig.press("open");
  await rig.wait(20);
  rig.press("pause");
  await rig.wait(20);
  rig.cover.send(stale);
  await rig.wait(3100);
  expect(rig.moves).toEqual(["open", "pause", "pause"]);
});

test("setting the phone's clock back doesn't freshen a press", async () => {
  const rig = await Rig.live();
  rig.lose(() => true);
  const outcome = rig.press("open");
  await rig.wait(100);
  rig.time.skew = -60 * MINUTE;
  expect(await rig.finish(outcome)).toBe("The cover was slow to answer. Press again.");
  expect(rig.moves).toEqual(["open"]);
});

test("a write that hangs drops the link, so that it can't land later", async () => {
  const rig = await Rig.live();
  const delays = [20_000];
  rig.radio.writeMs = () => delays.pop() ?? 5;
  expect(await rig.finish(rig.press("open"))).toBe("The cover is not connected");
  await rig.wait(30_000);
  expect(rig.moves).toEqual([]);
  expect(rig.state.link).toBe("live");
});

test("a press meant for another vehicle goes nowhere", async () => {
  const rig = await Rig.live();
  expect(await rig.finish(rig.remote.press(TOWN.id, "open"))).toBe("The cover is not connected");
  expect(rig.moves).toEqual([]);
});

test("an obstacle met from a pocket raises a notification, and no second alarm on return", async () => {
  const rig = await Rig.live(halfOpen);
  rig.cover.firmware.move("close");
  rig.phone.setOnScreen(false);
  await rig.wait(1000);
  rig.cover.firmware.hitObstacle();
  expect(rig.phone.deliverDue()).toMatchObject([
    { title: "Ranch truck: obstacle", body: expect.stringContaining("40%") },
  ]);

  rig.phone.setOnScreen(true);
  await rig.wait(10_000);
  expect(rig.state.status.motion).toBe("obstacle");
  expect(rig.phone.vibrations).toBe(1);
});

test("a motor failure bars Open and Close, but not Pause, until a new connection is clear of it", async () => {
  const rig = await Rig.live();
  rig.cover.firmware.setAlert("motor_failure", true);
  rig.remote.reconnect();
  await rig.wait(300);
  rig.cover.firmware.setAlert("motor_failure", false);
  expect(await rig.finish(rig.press("open"))).toMatch("motor has a fault");
  expect(await rig.finish(rig.press("pause"))).toBe("done");

  rig.remote.reconnect();
  await rig.wait(300);
  expect(await rig.finish(rig.press("open"))).toBe("done");
  expect(rig.moves).toEqual(["pause", "open"]);
});

test("a retry never reverses a cover that is still reported moving the other way", async () => {
  const rig = await Rig.live(({ cover }) => (cover.memory.pos = 90));
  await rig.finish(rig.press("close"));
  rig.lose(() => rig.cover.received.at(-1).cmd !== "pause");
  rig.cover.firmware.pause = () => {}; // Answers, and coasts on without a word.
  await rig.finish(rig.press("open"));
  expect(rig.moves).toEqual(["close", "pause", "open"]);
});
