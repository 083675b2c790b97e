import fc from "fast-check";
import { RANCH, Rig, TOWN } from "./Rig";

const step = (weight, kind, ...choices) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(kind),
    fc.constantFrom(...choices),
    fc.constantFrom(0, 0, 3, 8, 20, 120, 600, 3100),
  ),
});

/** Each step is what happens, how, and how many milliseconds pass after it. */
export const scenarios = fc.record({
  mtu: fc.oneof(fc.constant(23), fc.integer({ min: 23, max: 517 })),
  startAt: fc.constantFrom(0, 4, 12, 50, 88, 96, 100),
  steps: fc.array(
    fc.oneof(
      step(12, "press", "open", "close", "open", "close", "pause"),
      step(2, "setting", 0, 35, 100),
      step(2, "fob", "open", "close", "pause"),
      step(3, "obstacle", null),
      step(1, "motor", true, false, false),
      step(5, "reply", "lose", "lose", "late", "veryLate", "repeat", "cut", "garble"),
      step(2, "status", "lose", "cut", "garble"),
      step(2, "deaf", 200, 3500, 6500),
      step(3, "write", "garble", "garble", 400, 2900, 2900, 60_000),
      step(1, "drop", null),
      step(1, "away", 1, 50, 2000, 120_000),
      step(1, "awayAwake", 50, 4000),
      step(1, "freeze", 5000, 9000),
      step(1, "vehicle", RANCH, TOWN),
    ),
    { minLength: 6, maxLength: 24, size: "max" },
  ),
});

const garbled = (packet) => packet.map((byte, at) => (at === packet.length - 1 ? 0 : byte));

/** Plays a scenario, and returns the log of all that the app was told, wrote and showed. */
export async function play({ mtu, startAt, steps }, ignoresIds) {
  const log = [];
  const mischief = { reply: [], status: [], write: [], deafUntil: 0 };
  let note;

  const rig = await Rig.live((rig) => {
    note = (kind, fields) => log.push({ kind, at: rig.time.now, ...fields });
    rig.radio.mtu = mtu;
    for (const truck of rig.trucks) {
      truck.memory.pos = startAt;
      truck.faults.ignoresIds = ignoresIds;
      truck.interfere = interference(rig, mischief);
    }
    eavesdrop(rig, mischief, note);
  });

  const truck = () => rig.trucks[rig.state.vehicleId === RANCH.id ? 0 : 1];
  async function goAway(ms, freezes) {
    note("left");
    rig.phone.setOnScreen(false, freezes);
    await rig.wait(ms);
    rig.phone.setOnScreen(true);
  }
  const actions = {
    press(button) {
      const { link, motorFailed, vehicleId } = rig.state;
      if (link === "live") note("press", { button, vehicleId, refused: motorFailed && button !== "pause" });
      void rig.press(button);
    },
    setting: (value) =>
      void rig.app.settings.change(rig.state.vehicleId, "redBrightness", value).catch(() => {}),
    fob: (button) => (button === "pause" ? truck().firmware.pause() : truck().firmware.move(button)),
    obstacle: () => truck().firmware.moving && truck().firmware.hitObstacle(),
    motor: (failed) => truck().firmware.setAlert("motor_failure", failed),
    reply: (how) => mischief.reply.push(how),
    status: (how) => mischief.status.push(how),
    write: (how) => mischief.write.push(how),
    deaf: (ms) => (mischief.deafUntil = rig.time.now + ms),
    drop: () => truck().drop(),
    away: (ms) => goAway(ms, true),
    awayAwake: (ms) => goAway(ms, false),
    async freeze(ms) {
      rig.time.frozen = true;
      await rig.wait(ms);
      rig.time.frozen = false;
    },
    vehicle(vehicle) {
      if (vehicle.id !== rig.state.vehicleId) note("left");
      rig.remote.choose(vehicle);
    },
  };

  for (const [kind, how, ms] of steps) {
    await actions[kind](how);
    if (ms > 0) await rig.wait(ms);
  }
  await rig.wait(3200);
  rig.app.dispose();
  return log;
}

function interference({ time }, mischief) {
  return (frame, packets, send) => {
    if (time.now < mischief.deafUntil) return;
    const how = mischief["ok" in frame ? "reply" : "status"].shift();
    const delay = { late: 700, veryLate: 3400, repeat: 150 }[how];
    if (delay) time.world.after(delay, () => send(packets));
    if (how === "cut") send([packets[0].subarray(0, 9)]);
    if (how === "garble") send(packets.map(garbled));
    if (!how || how === "repeat") send(packets);
  };
}

/** Logs at the app's edges: the radio port, the vibration motor and the live state. */
function eavesdrop(rig, mischief, note) {
  const { radio, phone } = rig;
  const connect = radio.connect.bind(radio);
  const text = (packet) => String.fromCharCode(...packet);

  radio.connect = async (id, events, signal) => {
    const onPacket = (packet) => {
      note("heard", { text: text(packet) });
      events.onPacket(packet);
    };
    const channel = await connect(id, { ...events, onPacket }, signal);
    note("linked");
    return {
      packetSize: channel.packetSize,
      close() {
        note("unlinked");
        channel.close();
      },
      async write(packet) {
        note("wrote", { text: text(packet) });
        const how = mischief.write.shift();
        radio.writeMs = () => (typeof how === "number" ? how : 5);
        await channel.write(how === "garble" ? garbled(packet) : packet);
        note("acked");
      },
    };
  };
  phone.ports.feedback.warn = () => note("vibrated");

  const launch = rig.launch.bind(rig);
  rig.launch = () => {
    launch();
    rig.remote.live.subscribe(({ link, status, vehicleId }) => note("showed", { link, status, vehicleId }));
  };
}
