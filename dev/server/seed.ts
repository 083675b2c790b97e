import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join, parse } from "node:path";
import type { PushMessage } from "@bedroll/contract";
import { hashSecret } from "@bedroll/server/accounts/passwords";
import { parseArticle, type Draft } from "@bedroll/server/content/articleFile";
import { parseDealers } from "@bedroll/server/content/dealerSheet";
import { parseLinks } from "@bedroll/server/content/linkSheet";
import { publish } from "@bedroll/server/content/newsDesk";
import { parseFile } from "@bedroll/server/content/textFile";
import type { Stores } from "@bedroll/server/stores";

export const TEST_LOGIN = { email: "owner@bedroll.test", password: "roll-it-open" };

const SAMPLES = join(import.meta.dirname, "../samples");
const SAMPLE_PICTURES = "https://pictures.bedroll.example";
const ARTICLES_APART_MS = 6 * 86_400_000;

async function readSample(file: string, apiUrl: string): Promise<Draft> {
  const draft = await parseFile(join(SAMPLES, file), (text) => parseArticle(parse(file).name, text));
  const local = (text: string): string => text.replaceAll(SAMPLE_PICTURES, `${apiUrl}/dev/pictures`);
  return { ...draft, body: local(draft.body), imageUrl: draft.imageUrl && local(draft.imageUrl) };
}

/** Adds the test login, and sample content of each kind that the database has none of. */
export async function seed({ accounts, news, directory }: Stores, apiUrl: string): Promise<void> {
  const now = new Date();
  const passwordHash = await hashSecret(TEST_LOGIN.password);
  await accounts.create({ id: randomUUID(), email: TEST_LOGIN.email, passwordHash, createdAt: now });

  if ((await news.headlines()).length === 0) {
    const drafts = (await readdir(join(SAMPLES, "articles"))).sort().map(async (file, index) => ({
      ...(await readSample(join("articles", file), apiUrl)),
      publishedAt: new Date(now.getTime() - (index + 0.2) * ARTICLES_APART_MS),
    }));
    await publish(news, await Promise.all(drafts), now);
  }
  if ((await directory.dealers("", 1)).length === 0) {
    await directory.replaceDealers(await parseFile(join(SAMPLES, "dealers.csv"), parseDealers));
  }
  if ((await directory.links()).length === 0) {
    await directory.replaceLinks(await parseFile(join(SAMPLES, "links.csv"), parseLinks));
  }
}

export async function publishFieldNote({ news }: Stores, apiUrl: string): Promise<PushMessage | undefined> {
  const draft = await readSample("field-note.md", apiUrl);
  const number = (await news.headlines()).filter(({ name }) => name.startsWith(draft.name)).length + 1;
  const numbered = {
    ...draft,
    name: `${draft.name}-${number}`,
    title: `Field note ${number}: ${draft.title}`,
  };
  const [article] = await publish(news, [numbered], new Date());
  return article && { newsId: article.id, title: article.title };
}
