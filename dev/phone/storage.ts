import type { KeyValue } from "@bedroll/app/Ports/KeyValue";
import { secretsOver } from "../../test/fakes/secretsOver";

function partOfLocalStorage(prefix: string): KeyValue {
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}

export const keyValue = partOfLocalStorage("storage/");
export const secrets = secretsOver(partOfLocalStorage("keychain/"));
