import { useStore } from "zustand";
import { useAccount } from "../Providers/contexts";
import type { CoverStores } from "../Storage/coverStores";
import type { RecordStore } from "../Storage/RecordStore";
import { useCountdown } from "./useNow";

/** One of the records that this phone keeps about a cover. */
export function useCoverRecord<T extends object>(
  pick: (stores: CoverStores) => RecordStore<T>,
  key: string,
): T {
  const store = pick(useAccount().covers.stores);
  return useStore(store.all, (all) => all[key] ?? store.blank);
}

export function useLockoutSeconds(serial: string): number {
  return useCountdown(useCoverRecord((stores) => stores.lockouts, serial).until);
}
