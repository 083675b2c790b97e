import * as Keychain from "react-native-keychain";
import type { KeyValue } from "../Ports/KeyValue";
import type { Secrets } from "../Ports/Secrets";

const PREFIX = "bedroll.";
const INSTALL_MARKER = "installed";

/** A service holds one secret, so each secret is a service of its own. */
const serviceOf = (name: string): { service: string } => ({ service: PREFIX + name });

async function listNames(): Promise<string[]> {
  const services = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });
  return services
    .filter((service) => service.startsWith(PREFIX))
    .map((service) => service.slice(PREFIX.length));
}

export function createSecrets(keyValue: KeyValue): Secrets {
  // On iOS the keychain outlives an uninstall, and ordinary storage doesn't.
  async function wipeEarlierInstall(): Promise<void> {
    if (keyValue.get(INSTALL_MARKER)) return;
    // Marked first: a wipe that was tried again at a later launch would take this install's secrets.
    keyValue.set(INSTALL_MARKER, "yes");
    for (const name of await listNames()) await Keychain.resetGenericPassword(serviceOf(name));
  }
  const ready = wipeEarlierInstall().catch(() => {});

  return {
    async get(name) {
      await ready;
      const entry = await Keychain.getGenericPassword(serviceOf(name));
      return entry ? entry.password : null;
    },
    async set(name, value) {
      await ready;
      // Readable by the background job on a locked phone, and never copied to another phone.
      const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      const saved = await Keychain.setGenericPassword("bedroll", value, { ...serviceOf(name), accessible });
      if (!saved) throw new Error("The keychain refused to save");
    },
    async remove(name) {
      await ready;
      await Keychain.resetGenericPassword(serviceOf(name));
    },
    names: () => ready.then(listNames),
  };
}
