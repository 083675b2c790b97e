import { NEWS_PAGE_MAX, type NewsPage } from "@bedroll/contract";
import type { ApiClient } from "../client";

const KEPT_ARTICLES = 100;

export interface TaggedPage extends NewsPage {
  etag?: string;
}

/** The newest 100 articles. A page that hasn't changed is confirmed by its ETag and not sent again. */
export async function fetchNewest(api: ApiClient, cached: TaggedPage[] = []): Promise<TaggedPage[]> {
  const pages: TaggedPage[] = [];
  let cursor: string | null = null;
  do {
    const known = cached[pages.length];
    const { status, data, headers } = await api.request<NewsPage>({
      url: "/news",
      params: { limit: NEWS_PAGE_MAX, cursor },
      headers: { "If-None-Match": known?.etag },
    });
    const page: TaggedPage = status === 304 && known ? known : { ...data, etag: headers.etag };
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor && pages.length * NEWS_PAGE_MAX < KEPT_ARTICLES);
  return pages;
}
