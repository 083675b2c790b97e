import type { KeyValue } from "../Ports/KeyValue";
import type { Shelf } from "./persisted";

const PREFIX = "account.";

/** One account's part of phone storage. Once closed it takes no writes, so a late reply leaves nothing. */
export function openAccountShelf(keyValue: KeyValue, userId: string): Shelf & { close(): void } {
  const keyOf = (name: string): string => `${PREFIX}${userId}.${name}`;
  let open = true;
  return {
    get: (name) => keyValue.get(keyOf(name)),
    set: (name, value) => open && keyValue.set(keyOf(name), value),
    remove: (name) => keyValue.remove(keyOf(name)),
    close: () => (open = false),
  };
}

/** Erases every account's shelf but the one named, and says whether there was any. */
export function eraseShelves(keyValue: KeyValue, keptUserId?: string): boolean {
  const keys = keyValue
    .keys()
    .filter((key) => key.startsWith(PREFIX) && !(keptUserId && key.startsWith(`${PREFIX}${keptUserId}.`)));
  keys.forEach((key) => keyValue.remove(key));
  return keys.length > 0;
}
