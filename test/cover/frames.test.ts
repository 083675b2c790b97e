import { createFrameReader, toPackets } from "@bedroll/app/Cover/wire/frames";
import { readFrame } from "@bedroll/app/Cover/wire/schemas";
import fc from "fast-check";
import { expect, test } from "vitest";
import { Rig } from "./Rig";

const STATUS = { motion: "opening", pos: 42, red: true, white: false, alarm: false, alert: null };

function read(packets) {
  const seen = [];
  const note = (what) => seen.push(what);
  packets.forEach(createFrameReader(note, note));
  return seen;
}

test("a status frame takes five packets at MTU 23", () => {
  expect(toPackets(STATUS, 20).map((packet) => Buffer.from(packet).toString())).toEqual([
    '{"motion":"opening",',
    '"pos":42,"red":true,',
    '"white":false,"alarm',
    '":false,"alert":null',
    "}",
  ]);
});

test("any text survives any packet size, and any noise before it", () => {
  const texts = fc.oneof(fc.string({ unit: "grapheme" }), fc.constant('{"ok"}{"motion"'));
  const property = fc.property(
    texts,
    fc.integer({ min: 20, max: 512 }),
    fc.uint8Array(),
    (text, size, noise) => {
      const frame = { ok: true, info: { name: `Dad’s truck 🛻 ${text}` } };
      expect(read([noise, ...toPackets(frame, size)]).at(-1)).toEqual(frame);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test("a new frame drops an unfinished one", () => {
  expect(read([...toPackets(STATUS, 20).slice(0, 2), ...toPackets({ ok: true }, 20)])).toEqual([
    "unfinished",
    { ok: true },
  ]);
});

test("a frame may have 2,048 bytes and no more", () => {
  const ofBytes = (bytes) => ({ ok: true, a: "x".repeat(bytes - '{"ok":true,"a":""}'.length) });
  expect(read(toPackets(ofBytes(2048), 512))).toEqual([ofBytes(2048)]);
  expect(read(toPackets(ofBytes(2049), 512))).toEqual(["too long"]);
});

test("unknown fields and alerts are ignored, and the rest counts", () => {
  const frame = { ...STATUS, volts: 12, alert: "hail", alerts: ["hail", "rail_service", 7] };
  expect(readFrame(frame)).toEqual({
    motion: "opening",
    pos: 42,
    red: true,
    white: false,
    alarm: false,
    alerts: ["rail_service"],
  });
});

test.each([
  [{ ...STATUS, pos: 101 }],
  [{ ...STATUS, pos: "42" }],
  [{ ...STATUS, motion: "flying" }],
  [{ ok: "yes" }],
  [[{}]],
  [{}],
])("%j is dropped, reported once, and changes nothing", async (frame) => {
  const rig = await Rig.live();
  const before = rig.state;
  rig.cover.send(frame);
  rig.cover.send(frame);
  expect(rig.state).toBe(before);
  expect(rig.phone.reports.map(String)).toEqual(["LinkError: Bluetooth: failed frame malformed"]);
});
