import { articleMatches, type NewsItem, type NewsPage } from "@bedroll/contract";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { append, EMPTY_FEED } from "../Api/news/feed";
import type { Freshness } from "../Components/StaleBanner";
import { useAccount, usePorts } from "../Providers/contexts";
import { useFreshness, useOnline } from "./useFreshness";

/** Just after the cached rows are drawn. */
const FIRST_CHECK_MS = 1000;
const CHECK_MS = 60_000;

export interface ArticleList {
  /** Undefined until there is something to show. */
  items?: NewsItem[];
  freshness: Freshness;
  older: "none" | "idle" | "loading" | "failed";
  loadOlder(): void;
}

export function useNewsFeed(): ArticleList & { heldBack: number; edition: number } {
  const { news } = useAccount();
  const { clock, presence } = usePorts();
  const query = useQuery({ ...news.query, refetchOnMount: false });
  const { shown, older, heldBack, edition } = useStore(news.view);
  const isOpen = useIsFocused();

  useEffect(() => news.holdStill(), [news]);
  useEffect(() => {
    if (!isOpen) return;
    let stop = clock.after(FIRST_CHECK_MS, function check() {
      if (presence.onScreen()) void news.refresh();
      stop = clock.after(CHECK_MS, check);
    });
    return () => stop();
  }, [isOpen, news, clock, presence]);

  return {
    items: query.data && shown.items,
    freshness: useFreshness(query),
    older: shown.nextCursor ? older : "none",
    loadOlder: () => void news.loadOlder(),
    heldBack,
    edition,
  };
}

/** Searches the server or, offline, the articles on the phone. */
export function useNewsSearch(q: string): ArticleList {
  const { api, news } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ["news-search", q],
    queryFn: ({ pageParam }) => api.get<NewsPage>("/news", { q, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useOnline() && q !== "",
    gcTime: 0,
  });
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const freshness = useFreshness({ ...query, error: isFetchNextPageError ? null : query.error });
  const { offline } = freshness;

  const items = useMemo(() => {
    if (q && offline) return news.cached().filter((item) => articleMatches(item, q));
    return data?.pages.reduce(append, EMPTY_FEED).items;
  }, [q, offline, news, data]);

  const resting = isFetchNextPageError ? "failed" : "idle";
  const paging = isFetchingNextPage ? "loading" : resting;
  return {
    items,
    freshness,
    older: hasNextPage && !offline ? paging : "none",
    loadOlder: () => void fetchNextPage(),
  };
}

/** Fetches the kept articles' images ahead, so that they are there without signal. */
export function useNewsImagesAhead(): void {
  const { data: urls } = useQuery({
    ...useAccount().news.query,
    refetchOnMount: false,
    select: (pages) => [
      ...new Set(pages.flatMap(({ items }) => items.flatMap(({ imageUrl }) => imageUrl ?? []))),
    ],
  });
  const online = useOnline();
  useEffect(() => {
    // One by one, since a batch ends at its first broken image.
    if (online) urls?.forEach((url) => void Image.prefetch(url, "disk"));
  }, [urls, online]);
}
