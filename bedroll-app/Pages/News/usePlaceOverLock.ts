import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useState, type RefObject } from "react";
import { useAccount } from "../../Providers/contexts";

interface Place {
  locked: boolean;
  firstVisible?: number;
}

/** Behind the app lock a FlashList would measure its rows as empty, so it is unmounted and resumed from here. */
export function usePlaceOverLock<Item>(ref: RefObject<FlashListRef<Item> | null>): Place {
  const { state } = useAccount().lock;
  const [place, setPlace] = useState<Place>(state.getState());
  useEffect(
    () =>
      state.subscribe(({ locked }) => {
        const shown = ref.current?.props.data?.length ? ref.current.getFirstVisibleIndex() : undefined;
        setPlace(({ firstVisible }) => ({ locked, firstVisible: shown ?? firstVisible }));
      }),
    [state, ref],
  );
  return place;
}
