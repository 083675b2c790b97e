import { createFrameReader, toPackets } from "@bedroll/app/Cover/wire/frames";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { Rig } from "../cover/Rig";
import { expoModules } from "./fakeExpoModules";
import { launchOverNativeFake, linkOverNativeFake, native } from "./links";

let time, cover, link, radio, setPower;

async function onPlainFake() {
  ({ time, cover, radio } = new Rig());
  link = radio;
  setPower = (on) => radio.setProblem(on ? null : "radioOff");
}

async function onAdapter() {
  ({ time, cover } = new Rig());
  link = await linkOverNativeFake([cover], time);
  radio = native;
  setPower = (on) => native.setState(on ? "PoweredOn" : "PoweredOff");
}

const problemOf = (work) =>
  time.until(
    work.then(
      () => null,
      ({ problem }) => problem,
    ),
  );

function dial(id = radio.idOf(cover), call = new AbortController()) {
  const frames = [];
  const note = (frame) => frames.push(frame);
  const onDrop = jest.fn();
  return {
    frames,
    onDrop,
    call,
    opening: link.connect(id, { onPacket: createFrameReader(note, note), onDrop }, call.signal),
  };
}

async function connect() {
  const line = dial();
  const channel = await time.until(line.opening);
  async function send(command) {
    for (const packet of toPackets(command, channel.packetSize)) await time.until(channel.write(packet));
  }
  return { ...line, channel, send };
}

afterEach(() => expect(native.misuse ?? []).toEqual([]));

describe.each([
  ["the plain fake", onPlainFake],
  ["the real adapter", onAdapter],
])("CoverLink, as %s", (_, setUp) => {
  beforeEach(() => setUp().then(() => time.until(link.ready(true))));

  test("a scan sights the cover by name until it is stopped", async () => {
    const onSighting = jest.fn();
    const stop = link.scan(onSighting, jest.fn());
    await time.advance(500);
    expect(onSighting).toHaveBeenLastCalledWith({
      id: radio.idOf(radio.covers.at(-1)),
      name: expect.stringMatching(/^Bedroll BR-/),
      rssi: -55,
    });
    stop();
    onSighting.mockClear();
    await time.advance(500);
    expect(onSighting).not.toHaveBeenCalled();
  });

  test("Bluetooth going off ends a scan and a link, and is told", async () => {
    const [onFailure, onChange] = [jest.fn(), jest.fn()];
    const { onDrop } = await connect();
    link.onRadioChange(onChange);
    link.scan(jest.fn(), onFailure);
    setPower(false);
    expect(await problemOf(link.ready(false))).toBe("radioOff");
    setPower(true);
    await time.advance(100);
    expect(onFailure.mock.calls).toMatchObject([[{ problem: "radioOff" }]]);
    expect(onChange.mock.calls).toEqual([[false], [true]]);
    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test.each([
    [23, 20],
    [185, 182],
    [517, 512],
  ])("at MTU %i, packets of %i bytes carry any text both ways", async (mtu, size) => {
    radio.mtu = mtu;
    cover.memory.info.model = "Dad’s € 🛻";
    const { channel, send, frames } = await connect();
    await send({ cmd: "auth", pin: "123456", id: 1 });
    await send({ cmd: "info", note: "é€", id: 2 });
    expect(channel.packetSize).toBe(size);
    expect(cover.received[1].note).toBe("é€");
    expect(frames).toMatchObject([
      { ok: true, id: 1 },
      { motion: "idle" },
      { info: { model: "Dad’s € 🛻" } },
    ]);
  });

  test("a drop is told once, and writing then fails", async () => {
    const { channel, onDrop } = await connect();
    cover.drop();
    expect(await problemOf(channel.write(Uint8Array.of(1)))).toBe("unreachable");
    await time.advance(100);
    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test("closing is not a drop, and a connect straight after it holds", async () => {
    const first = await connect();
    first.channel.close();
    const second = await connect();
    await time.advance(30_000);
    expect([first.onDrop.mock.calls, second.onDrop.mock.calls, cover.connected]).toEqual([[], [], true]);
  });

  test("an absent cover, or another phone's id, is given up on within 5 s", async () => {
    cover.setFaults({ outOfRange: true });
    const start = time.now;
    expect(await problemOf(dial().opening)).toBe("unreachable");
    expect(await problemOf(dial("0A1B2C3D-0000-0000-0000-00000000FFFF").opening)).toBe("unknownId");
    expect(time.now - start).toBeLessThan(5000);
  });

  test.each([0, 20, 55])("an attempt aborted after %i ms leaves the cover free", async (ms) => {
    const { opening, call } = dial();
    opening.catch(() => {});
    await time.advance(ms);
    call.abort();
    expect(await problemOf(opening)).toBe("cancelled");
    await time.advance(200);
    expect(cover.connected).toBe(false);
  });
});

describe("the real adapter", () => {
  beforeEach(onAdapter);

  test("makes the native client, which prompts on iOS, only on first use", async () => {
    link.onRadioChange(jest.fn());
    expect(native.clients).toBe(0);
    await time.until(link.ready(true));
    expect(native.clients).toBe(1);
  });

  test("carries on at MTU 23 when the phone refuses more, and ignores an empty notification", async () => {
    native.refusesMtu = true;
    const { channel, frames } = await connect();
    for (const value of ["", null, btoa('{"ok":true}')]) native.notify(value);
    expect([channel.packetSize, frames]).toEqual([20, [{ ok: true }]]);
  });

  test.each([
    [{ attErrorCode: 5 }, "pairingFailed 401 5 -"],
    [{ androidErrorCode: 137 }, "pairingFailed 401 - 137"],
    [{ errorCode: 201, attErrorCode: 8 }, "unreachable 201 8 -"],
    [{ errorCode: 406 }, "failed 406 - -"],
  ])("turns %j into codes alone", async (writeFailure, text) => {
    native.writeFailure = writeFailure;
    const error = await (await connect()).send({ cmd: "auth", pin: "123456" }).catch((error) => error);
    expect([error.message, error.cause]).toEqual([`Bluetooth: ${text}`, undefined]);
  });

  test("reaches live controls in four radio operations, with no scan", async () => {
    const { operations } = await launchOverNativeFake(185);
    expect(operations).toEqual(["discover", "mtu", "subscribe", "write"]);
  });

  test("leaves no listener behind after 1,000 reconnects", async () => {
    const { rig } = await launchOverNativeFake(185);
    const held = () => [
      rig.time.phoneTimers,
      ...["ReadEvent", "DisconnectionEvent", "StateChangeEvent", "ScanEvent"].map((event) =>
        DeviceEventEmitter.listenerCount(event),
      ),
    ];
    await rig.wait(300);
    const before = held();
    for (let drops = 0; drops < 1000; drops++) {
      rig.cover.drop();
      await rig.wait(300);
    }
    expect([rig.state.link, held()]).toEqual(["live", before]);
  });

  if (Platform.OS === "ios") {
    test("reports a refused permission", async () => {
      native.radioState = "Unauthorized";
      expect(await problemOf(link.ready(true))).toBe("denied");
    });
    return;
  }

  test.each([
    [30, ["ACCESS_FINE_LOCATION"]],
    [34, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
  ])("on API level %i asks for %j, but only when told to", async (value, permissions) => {
    const { granted } = NativeModules.PermissionsAndroid;
    Object.defineProperty(Platform, "Version", { value });
    granted.clear();
    expect([await problemOf(link.ready(false)), await problemOf(link.ready(true))]).toEqual(["denied", null]);
    expect([...granted]).toEqual(permissions.map((name) => `android.permission.${name}`));
  });

  test("reports location being off, and a phone without Bluetooth", async () => {
    native.locationOff = true;
    expect(await problemOf(new Promise((resolve, reject) => link.scan(resolve, reject)))).toBe("locationOff");
    expoModules.ExpoDevice.hasPlatformFeatureAsync.mockResolvedValueOnce(false);
    expect(await problemOf(link.ready(true))).toBe("unsupported");
  });
});
