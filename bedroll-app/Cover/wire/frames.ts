export const FRAME_MAX_BYTES = 2048;

const encoder = new TextEncoder();
const decoder = new TextDecoder();
const OPENINGS = ['{"cmd"', '{"ok"', '{"motion"'].map((text) => encoder.encode(text));
const CLOSING_BRACE = 0x7d;

export function toPackets(frame: object, packetSize: number): Uint8Array[] {
  const bytes = encoder.encode(JSON.stringify(frame));
  const packets: Uint8Array[] = [];
  for (let at = 0; at < bytes.length; at += packetSize) packets.push(bytes.subarray(at, at + packetSize));
  return packets;
}

export type FrameFault = "unfinished" | "too long";

/** Joins packets into frames. It joins before it decodes, since a character can span two packets. */
export function createFrameReader(
  onFrame: (frame: unknown) => void,
  onFault: (fault: FrameFault) => void,
): (packet: Uint8Array) => void {
  const bytes = new Uint8Array(FRAME_MAX_BYTES);
  let length = 0;

  function discard(fault: FrameFault): void {
    length = 0;
    onFault(fault);
  }

  return (packet) => {
    const opens = OPENINGS.some((opening) => opening.every((byte, at) => packet[at] === byte));
    if (opens && length > 0) discard("unfinished");
    if (length + packet.length > FRAME_MAX_BYTES) return discard("too long");
    bytes.set(packet, length);
    length += packet.length;
    if (!packet.includes(CLOSING_BRACE)) return;

    let frame: unknown;
    try {
      frame = JSON.parse(decoder.decode(bytes.subarray(0, length)));
    } catch {
      return; // More is on its way.
    }
    length = 0;
    onFrame(frame);
  };
}
