import { articleMatches, dealerMatches, foldText, type ContentLink, type Dealer } from "@bedroll/contract";
import type { Article, Stores } from "@bedroll/server/stores";
import orderBy from "lodash/orderBy.js";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { memoryAccounts } from "./memoryAccounts";

const placeOf = ({ publishedAt, id }: Pick<Article, "publishedAt" | "id">): string =>
  publishedAt.toISOString() + id;

/** Stands in for PostgreSQL under the real routes. */
export function memoryStores(): Stores {
  const articles = new Map<string, Article>();
  let dealers: Dealer[] = [];
  let links: ContentLink[] = [];

  const newestFirst = (): Article[] => orderBy([...articles.values()], placeOf, "desc");
  const liveAt = (now: Date): Article[] =>
    newestFirst().filter(({ withdrawn, publishedAt }) => !withdrawn && publishedAt <= now);

  return {
    ...memoryAccounts(),
    limiter: (options) => new RateLimiterMemory(options),
    ping: async () => {},

    news: {
      page: async ({ now, before, q, limit }) =>
        liveAt(now)
          .filter(
            (article) =>
              (!before || placeOf(article) < placeOf(before)) && (!q || articleMatches(article, q)),
          )
          .slice(0, limit),
      findLive: async (id, now) => liveAt(now).find((article) => article.id === id),
      wentLive: async (since, now, limit) =>
        orderBy(liveAt(now), "liveAt", "desc")
          .filter((article) => article.liveAt >= since)
          .slice(0, limit)
          .map(({ id, title }) => ({ newsId: id, title })),
      named: async (names) => names.flatMap((name) => articles.get(name) ?? []),
      headlines: async () => newestFirst(),
      save: async (saved) => saved.forEach((article) => articles.set(article.name, article)),
    },

    directory: {
      dealers: async (q, limit) => dealers.filter((dealer) => dealerMatches(dealer, q)).slice(0, limit),
      links: async () => links,
      replaceDealers: async (list) => void (dealers = orderBy(list, ({ name }) => foldText(name))),
      replaceLinks: async (list) => void (links = list),
    },
  };
}
