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

export function eraseShelves(keyValue: KeyValue): void {
  for (const key of keyValue.keys()) if (key.startsWith(PREFIX)) keyValue.remove(key);
}
