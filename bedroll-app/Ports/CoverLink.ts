import type { Cancel } from "./Clock";

/** Why this phone can't use Bluetooth at all. */
export type RadioProblem = "radioOff" | "denied" | "locationOff" | "unsupported";

export type LinkProblem =
  | RadioProblem
  /** Out of range, held by another phone, or the link was lost. */
  | "unreachable"
  /** The id means nothing to this phone, or names something that is not a cover. */
  | "unknownId"
  /** The system's pairing was declined or failed. */
  | "pairingFailed"
  | "cancelled"
  | "failed";

/** The only error that crosses this port. It holds codes, never a library's text, which can quote a frame. */
export class LinkError extends Error {
  readonly problem: LinkProblem;

  constructor(problem: LinkProblem, codes = "") {
    super(`Bluetooth: ${problem} ${codes}`.trim());
    this.name = "LinkError";
    this.problem = problem;
  }
}

export interface Sighting {
  /** This phone's own id for the cover. */
  id: string;
  /** The advertised name, which some adverts lack. */
  name: string | null;
  rssi: number | null;
}

export interface ChannelEvents {
  onPacket(packet: Uint8Array): void;
  /** At most once, and never after `close()`. */
  onDrop(cause?: LinkError): void;
}

export interface Channel {
  /** The most bytes that one write carries. */
  packetSize: number;
  /** Resolves on the cover's acknowledgement. The caller never overlaps two writes. */
  write(packet: Uint8Array): Promise<void>;
  close(): void;
}

/** The radio. It carries packets and knows nothing of frames. */
export interface CoverLink {
  /** Resolves when the radio is usable, else rejects with a RadioProblem. Only `ask` may raise a prompt. */
  ready(ask: boolean): Promise<void>;
  /** Hears Bluetooth going on or off. Subscribing raises no prompt. */
  onRadioChange(listener: (on: boolean) => void): Cancel;
  /** The caller runs one scan at a time. A failure, such as Bluetooth going off, ends it. */
  scan(onSighting: (sighting: Sighting) => void, onFailure: (error: LinkError) => void): Cancel;
  /**
   * Connects, discovers, agrees the MTU and subscribes. It gives up on an absent cover within a few
   * seconds, and may be called straight after a `close()` or an abort. No event comes before it resolves.
   */
  connect(id: string, events: ChannelEvents, signal: AbortSignal): Promise<Channel>;
}
