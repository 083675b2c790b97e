import type { NewsItem, NewsPage } from "@bedroll/contract";

/** An unbroken run of articles from the newest down. */
export type Feed = NewsPage;

export const EMPTY_FEED: Feed = { items: [], nextCursor: null };

function isOlder(item: NewsItem, than: NewsItem): boolean {
  return item.publishedAt === than.publishedAt ? item.id < than.id : item.publishedAt < than.publishedAt;
}

/** The feed would hold this article if it had been live when the feed was fetched. */
function spans({ items, nextCursor }: Feed, item: NewsItem): boolean {
  const last = items.at(-1);
  return nextCursor === null || (last !== undefined && !isOlder(item, last));
}

/** An article whose date was edited can turn up on two pages; it keeps its first place. */
export function append(feed: Feed, page: NewsPage): Feed {
  const known = new Set(feed.items.map(({ id }) => id));
  return {
    items: [...feed.items, ...page.items.filter(({ id }) => !known.has(id))],
    nextCursor: page.nextCursor,
  };
}

export function arrivals(before: Feed, fresh: Feed): NewsItem[] {
  const known = new Set(before.items.map(({ id }) => id));
  return fresh.items.filter((item) => !known.has(item.id) && spans(before, item));
}

/** Applies edits and withdrawals, and leaves arrivals out. */
export function revise(shown: Feed, fresh: Feed): Feed {
  const edited = new Map(fresh.items.map((item) => [item.id, item]));
  return {
    ...shown,
    items: shown.items.flatMap((item) => edited.get(item.id) ?? (spans(fresh, item) ? [] : item)),
  };
}

/** The fresh articles, then the deeper ones already loaded, unless a gap would lie between. */
export function replaceTop(shown: Feed, fresh: Feed): Feed {
  const deeper = shown.items.filter((item) => !spans(fresh, item));
  const joins = deeper.length > 0 && deeper.length < shown.items.length;
  return joins ? append(fresh, { items: deeper, nextCursor: shown.nextCursor }) : fresh;
}
