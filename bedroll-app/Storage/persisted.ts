import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValue } from "../Ports/KeyValue";

/** Stored with every value. To change a stored shape, raise it and give `persist` a `migrate`. */
const STORAGE_FORMAT = 1;

export type Shelf = Omit<KeyValue, "keys">;

/** A store that is read before this returns and written on each change. */
export function persisted<T extends object>(shelf: Shelf, name: string, initial: T): StoreApi<T> {
  return createStore<T>()(
    persist(() => initial, {
      name,
      version: STORAGE_FORMAT,
      storage: createJSONStorage(() => ({
        getItem: shelf.get,
        setItem: shelf.set,
        removeItem: shelf.remove,
      })),
    }),
  );
}
