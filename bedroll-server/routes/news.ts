import { NEWS_PAGE_MAX, type NewsItem, type NewsPage } from "@bedroll/contract";
import { Router } from "express";
import Joi from "joi";
import { checked, notFound, Refusal } from "../Refusal";
import type { Services } from "../services";
import type { Article, NewsQuery } from "../stores";
import { idOf, searchText, UUID } from "./params";
import { sendAnswer, sharedAnswer, toAnswer } from "./sharedAnswers";

const pageQuery = Joi.object<{ cursor?: string; limit: number; q: string }>({
  cursor: Joi.string().empty(""),
  limit: Joi.number().integer().min(1).max(NEWS_PAGE_MAX).empty("").default(20),
  q: searchText,
}).unknown();

export function newsRoutes({ stores: { news }, now }: Services): Router {
  async function readPage(limit: number, q = "", cursor?: string): Promise<NewsPage> {
    const before = cursor === undefined ? undefined : fromCursor(cursor);
    const articles = await news.page({ now: now(), before, q, limit: limit + 1 });
    const last = articles.length > limit ? articles[limit - 1] : undefined;
    return { items: articles.slice(0, limit).map(toItem), nextCursor: last ? toCursor(last) : null };
  }
  const firstPage = sharedAnswer<number>(readPage);

  return Router()
    .param("id", idOf("article"))

    .get("/", async (request, response) => {
      const { cursor, limit, q } = checked(pageQuery, request.query);
      const answer = cursor || q ? toAnswer(await readPage(limit, q, cursor)) : await firstPage(limit);
      await sendAnswer(request, response, answer);
    })

    .get("/:id", async (request, response) => {
      const article = await news.findLive(request.params.id, now());
      if (!article) throw notFound("article");
      response.json(toItem(article));
    });
}

function toItem({ id, title, body, imageUrl, publishedAt }: Article): NewsItem {
  return { id, title, body, imageUrl, publishedAt: publishedAt.toISOString() };
}

/** A place in the order, not an offset, so publishing meanwhile makes no page skip or repeat. */
export function toCursor({ publishedAt, id }: Pick<Article, "publishedAt" | "id">): string {
  return `${publishedAt.getTime()}_${id}`;
}

function fromCursor(cursor: string): NewsQuery["before"] {
  const [, time, id = ""] = cursor.match(/^(\d{1,13})_(.+)$/) ?? [];
  if (!UUID.test(id))
    throw new Refusal(400, "bad_input", "The cursor must be the nextCursor of an earlier page");
  return { publishedAt: new Date(Number(time)), id };
}
