import { createStore, type StoreApi } from "zustand/vanilla";
import { PlainError } from "../helper/PlainError";
import type { Ports } from "../Ports";
import type { Cancel } from "../Ports/Clock";
import { persisted, type Shelf } from "../Storage/persisted";
import { APP_PIN } from "../Storage/secretNames";

const AWAY_MS = 5 * 60_000;
const TRIES = 5;

interface LockSettings {
  /** The skippable set-up after signing in is still to be shown. */
  offerSetup: boolean;
  hasPin: boolean;
  biometric: boolean;
  wrongTries: number;
}

/** The app's own PIN and biometric lock. That a PIN exists is kept outside the keychain, so losing it opens nothing. */
export class AppLock {
  readonly settings: StoreApi<LockSettings>;
  readonly state: StoreApi<{ locked: boolean }>;
  readonly dispose: Cancel;

  constructor(
    private readonly ports: Pick<Ports, "biometrics" | "clock" | "crypto" | "presence" | "secrets">,
    shelf: Shelf,
    private readonly signOut: (reason: string) => void,
  ) {
    const blank: LockSettings = { offerSetup: true, hasPin: false, biometric: false, wrongTries: 0 };
    this.settings = persisted(shelf, "lock", blank);
    this.state = createStore(() => ({ locked: this.isOn }));

    let leftAt = ports.clock.now();
    this.dispose = ports.presence.onChange((onScreen) => {
      const away = ports.clock.now() - leftAt;
      if (!onScreen) leftAt = ports.clock.now();
      else if (this.isOn && (away >= AWAY_MS || away < 0)) this.state.setState({ locked: true });
    });
  }

  get isOn(): boolean {
    const { hasPin, biometric } = this.settings.getState();
    return hasPin || biometric;
  }

  unlock(): void {
    this.state.setState({ locked: false });
  }

  /** Rejects unless the PIN is right. */
  async provePin(pin: string): Promise<void> {
    // Counted before it is checked, so that killing the app in between gains no try.
    const wrongTries = this.settings.getState().wrongTries + 1;
    this.settings.setState({ wrongTries });

    const saved = await this.ports.secrets.get(APP_PIN).catch(() => null);
    const [salt = ""] = saved?.split(":") ?? [];
    if (wrongTries <= TRIES && saved === (await this.hash(salt, pin))) {
      return this.settings.setState({ wrongTries: 0 });
    }
    if (!saved) this.signOut("Your app PIN couldn't be read. Sign in to set a new one.");
    else if (wrongTries >= TRIES) this.signOut(`You were signed out after ${TRIES} wrong PINs.`);
    const left = TRIES - wrongTries;
    throw new PlainError(`Wrong PIN. ${left} ${left === 1 ? "try" : "tries"} left before you're signed out.`);
  }

  /** Rejects unless the phone recognises its owner. */
  async proveBiometric(): Promise<void> {
    if (!(await this.ports.biometrics.confirm("Unlock Bedroll"))) {
      throw new PlainError("The phone didn't recognize your face or fingerprint.");
    }
    this.settings.setState({ wrongTries: 0 });
  }

  async setPin(pin: string): Promise<void> {
    await this.ports.secrets.set(APP_PIN, await this.hash(this.ports.crypto.randomId(), pin));
    this.settings.setState({ hasPin: true, wrongTries: 0 });
  }

  async removePin(): Promise<void> {
    this.settings.setState({ hasPin: false });
    await this.ports.secrets.remove(APP_PIN);
  }

  async setBiometric(biometric: boolean): Promise<void> {
    // Tried once first, so that nobody locks the app with a sensor that doesn't know them.
    if (biometric) await this.proveBiometric();
    this.settings.setState({ biometric });
  }

  finishSetup(): void {
    this.settings.setState({ offerSetup: false });
  }

  /** A slow hash would add nothing for six digits: the keychain and the five tries are what protect it. */
  private async hash(salt: string, pin: string): Promise<string> {
    return `${salt}:${await this.ports.crypto.sha256(`${salt}:${pin}`)}`;
  }
}
