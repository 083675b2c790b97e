import type { NewsItem } from "@bedroll/contract";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { refusedWith } from "../Api/client";
import type { Freshness } from "../Components/StaleBanner";
import { useAccount } from "../Providers/contexts";
import { useFreshness } from "./useFreshness";

export function useIsUnread(id: string): boolean {
  return useStore(useAccount().news.unread, ({ ids }) => ids.includes(id));
}

/** Opens from the phone if it is there, checks for an edit or withdrawal, and marks the article read. */
export function useArticle(id: string): { article?: NewsItem; withdrawn: boolean; freshness: Freshness } {
  const { api, news } = useAccount();
  const query = useQuery({
    queryKey: ["article", id],
    queryFn: () => api.get<NewsItem>(`/news/${encodeURIComponent(id)}`),
    initialData: () => news.cached().find((item) => item.id === id),
    gcTime: 0,
  });

  // After a tapped notification, the feed may learn of the article only once it is open.
  const isUnread = useIsUnread(id);
  useEffect(() => {
    if (isUnread) news.markRead(id);
  }, [isUnread, news, id]);

  return {
    article: query.data,
    withdrawn: refusedWith(query.error, "not_found"),
    freshness: useFreshness(query),
  };
}
