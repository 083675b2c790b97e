import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { NEWS_PAGE_MAX, type NewsItem, type NewsPage } from "@bedroll/contract";
import { Router } from "express";
import Joi from "joi";
import { LRUCache } from "lru-cache";
import { digest } from "../accounts/tokens";
import { checked, notFound, Refusal } from "../Refusal";
import type { Services } from "../services";
import type { Article, NewsQuery } from "../stores";
import { idOf, searchText, UUID } from "./params";

const FIRST_PAGE_KEPT_MS = 1000;

const pageQuery = Joi.object<{ cursor?: string; limit: number; q: string }>({
  cursor: Joi.string().empty(""),
  limit: Joi.number().integer().min(1).max(NEWS_PAGE_MAX).empty("").default(20),
  q: searchText,
}).unknown();

interface RenderedPage {
  json: Buffer;
  etag: string;
  gzipped?: Promise<Buffer>;
}

export function newsRoutes({ stores: { news }, now }: Services): Router {
  async function render(limit: number, q = "", cursor?: string): Promise<RenderedPage> {
    const before = cursor === undefined ? undefined : fromCursor(cursor);
    const articles = await news.page({ now: now(), before, q, limit: limit + 1 });
    const last = articles.length > limit ? articles[limit - 1] : undefined;
    const page: NewsPage = {
      items: articles.slice(0, limit).map(toItem),
      nextCursor: last ? toCursor(last) : null,
    };
    const json = JSON.stringify(page);
    return { json: Buffer.from(json), etag: `W/"${digest(json)}"` };
  }

  // Every phone asks for the same first page, so it is read, serialised and compressed once for all.
  const firstPages = new LRUCache<number, RenderedPage>({
    max: NEWS_PAGE_MAX,
    ttl: FIRST_PAGE_KEPT_MS,
    fetchMethod: (limit) => render(limit),
  });

  return Router()
    .param("id", idOf("article"))

    .get("/", async (request, response) => {
      const { cursor, limit, q } = checked(pageQuery, request.query);
      const page = await (cursor || q ? render(limit, q, cursor) : firstPages.forceFetch(limit));
      response.set({ ETag: page.etag, Vary: "Accept-Encoding" });
      // Express's own check fails whenever a client adds "Cache-Control: no-cache", as fetch does.
      if (request.headers["if-none-match"] === page.etag) return void response.status(304).end();
      response.type("json");
      if (!request.acceptsEncodings("gzip")) return void response.send(page.json);
      response.set("Content-Encoding", "gzip").send(await (page.gzipped ??= promisify(gzip)(page.json)));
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
