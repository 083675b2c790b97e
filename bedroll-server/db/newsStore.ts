import { SEARCH_MAX, searchWords } from "@bedroll/contract";
import { and, desc, eq, getTableColumns, gte, inArray, lte, not, sql, type SQL } from "drizzle-orm";
import chunk from "lodash/chunk.js";
import type { Article, NewsStore } from "../stores";
import { inTransaction, type Database } from "./connection";
import { articles } from "./tables";

const RECENT_ARTICLES = 250;
const ROWS_PER_INSERT = 100;

const { words, ...fields } = getTableColumns(articles);
const NEWEST_FIRST = [desc(articles.publishedAt), desc(articles.id)];
const REPLACED = Object.fromEntries(
  Object.entries({ ...fields, words })
    .filter(([key]) => key !== "id")
    .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
);

const isLive = (now: Date): SQL | undefined => and(not(articles.withdrawn), lte(articles.publishedAt, now));

/** Split as the app's offline search splits them, and cut to a length that PostgreSQL accepts. */
function lexemes(text: string): string[] {
  return [...new Set(searchWords(text))].map((word) => `'${word.slice(0, 2 * SEARCH_MAX)}'`);
}

export function newsStore(db: Database): NewsStore {
  const newest = (where: SQL | undefined, limit: number): Promise<Article[]> =>
    db
      .select(fields)
      .from(articles)
      .where(where)
      .orderBy(...NEWEST_FIRST)
      .limit(limit);

  /** The planner can't tell a rare prefix from a common one, so each gets the plan that suits it. */
  async function search(scope: SQL | undefined, q: string, limit: number): Promise<Article[]> {
    const starts = lexemes(q).map((word) => `${word}:*`);
    if (starts.length === 0) return [];
    const matches = sql`${words} @@ ${starts.join(" & ")}::tsquery`;

    const firstOf = (source: SQL, where: SQL | undefined): Promise<Article[]> => {
      const order = sql.join(NEWEST_FIRST, sql`, `);
      const ids = sql`select id from (${source}) as ${articles} where ${where} order by ${order} limit ${limit}`;
      return newest(sql`${articles.id} = any(array(${ids}))`, limit);
    };
    const recent = db
      .select()
      .from(articles)
      .where(scope)
      .orderBy(...NEWEST_FIRST)
      .limit(RECENT_ARTICLES);
    const common = await firstOf(recent.getSQL(), matches);
    if (common.length === limit) return common;
    // The offset keeps the outer ordering from drawing the planner away from the word index.
    return firstOf(sql`select * from ${articles} where ${matches} offset 0`, scope);
  }

  return {
    page({ now, before, q, limit }) {
      const older =
        before &&
        sql`(${articles.publishedAt}, ${articles.id}) < (${before.publishedAt.toISOString()}, ${before.id})`;
      const scope = and(isLive(now), older);
      return q ? search(scope, q, limit) : newest(scope, limit);
    },

    findLive: async (id, now) => (await newest(and(eq(articles.id, id), isLive(now)), 1))[0],

    wentLive: (since, now, limit) =>
      db
        .select({ newsId: articles.id, title: articles.title })
        .from(articles)
        .where(and(isLive(now), gte(articles.liveAt, since)))
        .orderBy(desc(articles.liveAt), ...NEWEST_FIRST)
        .limit(limit),

    named: (names) => newest(inArray(articles.name, names), names.length),

    headlines() {
      const { name, title, publishedAt, withdrawn } = articles;
      return db
        .select({ name, title, publishedAt, withdrawn })
        .from(articles)
        .orderBy(...NEWEST_FIRST);
    },

    save: (saved) =>
      inTransaction(db, async (tx) => {
        for (const batch of chunk(saved, ROWS_PER_INSERT)) {
          const rows = batch.map((row) => ({ ...row, words: lexemes(`${row.title} ${row.body}`).join(" ") }));
          await tx.insert(articles).values(rows).onConflictDoUpdate({ target: articles.name, set: REPLACED });
        }
      }),
  };
}
