import { LinkError } from "../../Ports/CoverLink";
import type { CoverPins } from "../../Storage/CoverPins";
import type { CoverStores } from "../../Storage/coverStores";
import { CoverError, failedWith } from "../CoverError";
import { linkStateAfter } from "./linkState";
import { unlessLockedOut } from "./lockout";
import type { Scanner } from "./Scanner";
import { Session, type LinkPorts } from "./Session";

export interface Target {
  id: string;
  serial: string;
}

export interface LinkParts {
  ports: LinkPorts;
  stores: CoverStores;
  pins: CoverPins;
  scanner: Scanner;
}

export interface Attempt {
  signal: AbortSignal;
  /** The owner asked for it, so the system may raise its permission prompt. */
  asked: boolean;
  /** Tried in place of the saved PINs. */
  typedPin?: string;
  onStage(stage: "searching" | "reached"): void;
}

/** One try at a live session: straight to the stored id, then by a scan for the serial. */
export function dial(parts: LinkParts, target: Target, attempt: Attempt): Promise<Session> {
  const { ports, stores, pins, scanner } = parts;
  const { signal, typedPin } = attempt;

  async function reach(bleId: string, candidates: string[]): Promise<Session> {
    const session = await Session.open(ports, bleId, signal);
    attempt.onStage("reached");
    try {
      await offer(session, candidates);
    } catch (error) {
      session.close();
      // Android reports a declined pairing as a bare drop, and redialling would prompt again and again.
      const isFirstMeeting = stores.links.get(target.id).bleId === null;
      throw isFirstMeeting && failedWith(error, "disconnected") ? new LinkError("pairingFailed") : error;
    }
    if (!signal.aborted) stores.links.update(target.id, { bleId, bluetoothOff: false });
    return session;
  }

  async function offer(session: Session, [pin, ...others]: string[]): Promise<void> {
    if (pin === undefined) throw new CoverError("bad_pin");
    try {
      await session.authenticate(pin, target.serial);
    } catch (error) {
      if (!failedWith(error, "bad_pin")) throw error;
      if (!typedPin) await pins.retire(target.id, pin);
      return offer(session, others);
    }
    // The controls don't wait for the keychain.
    pins.confirm(target.id, pin).catch(ports.crashReports.report);
  }

  return unlessLockedOut(stores, ports.clock, target.serial, async () => {
    const [candidates] = await Promise.all([
      typedPin ? [typedPin] : pins.candidates(target.id),
      ports.coverLink.ready(attempt.asked),
    ]);
    if (signal.aborted) throw new LinkError("cancelled");
    if (candidates.length === 0) throw new CoverError("bad_pin");

    const { bleId } = stores.links.get(target.id);
    if (bleId) {
      try {
        return await reach(bleId, candidates);
      } catch (error) {
        if (signal.aborted || linkStateAfter(error) !== "outOfRange") throw error;
        // Another truck has this id now, and must not be offered the PIN again.
        if (failedWith(error, "wrongCover")) stores.links.update(target.id, { bleId: null });
        attempt.onStage("searching");
      }
    }
    return reach(await scanner.find(target.serial, signal), candidates);
  });
}
