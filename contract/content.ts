import deburr from "lodash/deburr.js";

export interface NewsItem {
  id: string;
  title: string;
  /** Markdown. */
  body: string;
  imageUrl: string | null;
  publishedAt: string;
}

/** Newest first: by `publishedAt` to the millisecond, then by `id`, both descending. */
export interface NewsPage {
  items: NewsItem[];
  nextCursor: string | null;
}

export interface PushMessage {
  newsId: string;
  title: string;
}

export const LINK_CATEGORIES = [
  "shop",
  "offers",
  "manual",
  "install_manual",
  "video",
  "brochure",
  "features",
] as const;
export type LinkCategory = (typeof LINK_CATEGORIES)[number];

export interface ContentLink {
  id: string;
  category: LinkCategory;
  title: string;
  url: string;
}

export interface Dealer {
  id: string;
  name: string;
  city: string;
  lat: number;
  lng: number;
  phone: string;
}

export const NEWS_PAGE_MAX = 50;
export const DEALERS_MAX = 100;
export const SEARCH_MAX = 100;

/** Text as every search compares it: no case, no accents, and one kind of space and apostrophe. */
export function foldText(text: string): string {
  return deburr(text.normalize("NFKD")).toLowerCase().replace(/\s+/g, " ").replace(/[‘’]/g, "'");
}

export function searchWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Each word of the query starts a word of the title or body. */
export function articleMatches(article: Pick<NewsItem, "title" | "body">, query: string): boolean {
  const wanted = searchWords(query);
  const words = searchWords(`${article.title} ${article.body}`);
  return wanted.length > 0 && wanted.every((start) => words.some((word) => word.startsWith(start)));
}

export function dealerMatches(dealer: Pick<Dealer, "name" | "city">, query: string): boolean {
  const wanted = foldText(query.trim());
  return foldText(dealer.name).includes(wanted) || foldText(dealer.city).includes(wanted);
}
