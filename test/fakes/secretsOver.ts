import type { KeyValue } from "@bedroll/app/Ports/KeyValue";
import type { Secrets } from "@bedroll/app/Ports/Secrets";

/** A keychain that keeps its secrets in plain sight. */
export function secretsOver(store: KeyValue): Secrets {
  return {
    get: async (name) => store.get(name),
    set: async (name, value) => store.set(name, value),
    remove: async (name) => store.remove(name),
    names: async () => store.keys(),
  };
}
