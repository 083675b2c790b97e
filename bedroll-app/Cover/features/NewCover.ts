import pLimit from "p-limit";
import { wait } from "../../helper/wait";
import type { Cancel } from "../../Ports/Clock";
import { isWorthReporting } from "../link/linkState";
import { unlessLockedOut } from "../link/lockout";
import { Session } from "../link/Session";
import type { CoverParts } from "../parts";
import type { DeviceInfo } from "../protocol";
import type { NearbyCover } from "./NearbyCovers";

const BLINK_MS = 400;

/** A cover that has accepted its PIN and is not yet in the garage. */
export interface Introduced extends NearbyCover {
  pin: string;
  info: DeviceInfo;
}

/** The link that Add cover uses. It can work the lights, and has no way to move the cover. */
export class NewCover {
  private readonly oneAtATime = pLimit(1);
  private call = new AbortController();
  private session: Session | null = null;
  private flashing = false;

  constructor(private readonly parts: CoverParts) {}

  /** Takes the radio from the garage's covers until the result is called. */
  reserveRadio(): Cancel {
    const resume = this.parts.remote.suspend();
    const stopWatchingScreen = this.parts.ports.presence.onChange((onScreen) => {
      if (!onScreen) void this.oneAtATime(() => this.session?.close());
    });
    return () => {
      stopWatchingScreen();
      void this.hangUp().then(resume);
    };
  }

  /** Lets a flash finish first, so that the lights are put back. */
  hangUp(): Promise<void> {
    if (!this.flashing) this.call.abort();
    return this.oneAtATime(() => this.call.abort());
  }

  introduce(cover: NearbyCover, pin: string): Promise<Introduced> {
    return this.oneAtATime(async () => {
      const session = await this.connect(cover, pin);
      const { info } = await session.ask({ cmd: "info" });
      this.parts.ports.crashReports.setFirmware(info.firmware);
      return { ...cover, pin, info };
    });
  }

  flashLights(cover: Introduced): Promise<void> {
    const linked = async (): Promise<Session> =>
      this.session && !this.session.ended ? this.session : this.connect(cover, cover.pin);
    const light = async (session: Session, red: boolean, white: boolean): Promise<void> => {
      await session.ask({ cmd: "set", key: "red", value: red });
      await session.ask({ cmd: "set", key: "white", value: white });
    };

    return this.oneAtATime(async () => {
      const session = await linked();
      const { red = false, white = false } = session.status ?? {};
      this.flashing = true;
      try {
        for (const flipped of [true, false, true]) {
          await light(session, red !== flipped, white !== flipped);
          await wait(this.parts.ports.clock, BLINK_MS);
        }
      } finally {
        // On a new link, if the first one dropped part way.
        await linked()
          .then((again) => light(again, red, white))
          .finally(() => (this.flashing = false));
      }
    });
  }

  /** Stores what this phone needs to connect without a scan or a question. */
  async keep(vehicleId: string, { bleId, pin, info }: Introduced): Promise<void> {
    const { stores, pins, ports } = this.parts;
    stores.links.update(vehicleId, { bleId, bluetoothOff: false });
    stores.readings.update(vehicleId, { info });
    // The vehicle is saved either way; without the PIN, Control asks for it.
    await pins.confirm(vehicleId, pin).catch(ports.crashReports.report);
  }

  private connect({ bleId, serial }: NearbyCover, pin: string): Promise<Session> {
    const { ports, stores } = this.parts;
    this.call.abort();
    const call = (this.call = new AbortController());
    return unlessLockedOut(stores, ports.clock, serial, async () => {
      try {
        this.session = await Session.open(ports, bleId, call.signal);
        await this.session.authenticate(pin, serial);
        return this.session;
      } catch (error) {
        call.abort();
        if (isWorthReporting(error)) ports.crashReports.report(error);
        throw error;
      }
    });
  }
}
