import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useRef, type RefObject } from "react";

/** A hidden FlashList measures its rows as empty and loses its place. These props put it back. */
export function useKeptPlace<Item>(
  ref: RefObject<FlashListRef<Item> | null>,
): Pick<FlashListProps<Item>, "onScroll" | "onCommitLayoutEffect"> {
  const place = useRef<{ index: number; viewOffset: number }>(null);
  const wasHidden = useRef(false);

  return {
    onScroll() {
      const list = ref.current;
      if (!list?.props.data?.length || wasHidden.current) return;
      const index = list.getFirstVisibleIndex();
      place.current = {
        index,
        viewOffset: list.getAbsoluteLastScrollOffset() - (list.getLayout(index)?.y ?? 0),
      };
    },
    onCommitLayoutEffect() {
      const list = ref.current;
      if (!list || !place.current) return;
      const isHidden = list.getWindowSize().height === 0;
      if (wasHidden.current && !isHidden) void list.scrollToIndex({ ...place.current, animated: false });
      wasHidden.current = isHidden;
    },
  };
}
