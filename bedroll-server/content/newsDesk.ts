import { randomUUID } from "node:crypto";
import type { Article, NewsStore } from "../stores";
import type { Draft } from "./articleFile";

/** Adds each draft, or updates the article of its name. All are saved or none. */
export async function publish(news: NewsStore, drafts: Draft[], now: Date): Promise<Article[]> {
  const names = new Set<string>();
  for (const { name } of drafts) {
    if (names.has(name)) throw new Error(`Two of the files are named "${name}"`);
    names.add(name);
  }
  const existing = new Map((await news.named([...names])).map((article) => [article.name, article]));

  const articles = drafts.map((draft): Article => {
    const before = existing.get(draft.name);
    const publishedAt = draft.publishedAt ?? before?.publishedAt ?? now;
    const firstLive = publishedAt > now ? publishedAt : now;
    // Push goes by this time, so keeping it is what stops an edit from being announced.
    const liveAt = before && before.liveAt <= now ? before.liveAt : firstLive;
    return { ...draft, id: before?.id ?? randomUUID(), publishedAt, liveAt, withdrawn: false };
  });
  await news.save(articles);
  return articles;
}

export async function withdraw(news: NewsStore, name: string): Promise<void> {
  const [article] = await news.named([name]);
  if (!article) throw new Error(`No article is named "${name}". "news list" shows the names.`);
  await news.save([{ ...article, withdrawn: true }]);
}
