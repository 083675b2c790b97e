import { basename } from "node:path";
import { program } from "commander";
import { openDatabase } from "../db/open";
import { readDatabaseUrl } from "../settings";
import type { Article, Stores } from "../stores";
import { parseArticle, type Draft } from "./articleFile";
import { parseDealers } from "./dealerSheet";
import { parseLinks } from "./linkSheet";
import { publish, withdraw } from "./newsDesk";
import { parseFile } from "./textFile";

// npm runs scripts from the project's root; paths are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? ".");

const nameOf = (path: string): string =>
  basename(path)
    .replace(/\.(md|markdown)$/i, "")
    .normalize();

async function withStores<T>(work: (stores: Stores) => Promise<T>): Promise<T> {
  const { stores, close } = await openDatabase(readDatabaseUrl());
  return work(stores).finally(close);
}

async function readDrafts(paths: string[]): Promise<Draft[]> {
  const drafts: Draft[] = [];
  const problems: string[] = [];
  for (const path of paths) {
    await parseFile(path, (text) => parseArticle(nameOf(path), text)).then(
      (draft) => drafts.push(draft),
      (error: Error) => problems.push(error.message),
    );
  }
  if (problems.length > 0) throw new Error([...problems, "Nothing was published."].join("\n"));
  return drafts;
}

function print({
  name,
  title,
  publishedAt,
  withdrawn,
}: Omit<Article, "id" | "body" | "imageUrl" | "liveAt">): void {
  const due = publishedAt > new Date() ? "scheduled" : "live";
  console.log([(withdrawn ? "withdrawn" : due).padEnd(9), publishedAt.toISOString(), name, title].join("  "));
}

program.name("npm run content --").description("Publishes Bedroll's news, dealers and links");
const news = program.command("news").description("publish, withdraw and list articles");

news
  .command("publish <files...>")
  .description("add each Markdown file, or update the article of the same file name")
  .action(async (paths: string[]) => {
    const drafts = await readDrafts(paths);
    (await withStores((stores) => publish(stores.news, drafts, new Date()))).forEach(print);
  });

news
  .command("withdraw <name>")
  .description("take an article out of the feed")
  .action(async (name: string) => {
    await withStores((stores) => withdraw(stores.news, nameOf(name)));
    console.log(`Withdrew ${nameOf(name)}`);
  });

news
  .command("list")
  .description("show every article, newest first")
  .action(async () => {
    const articles = await withStores((stores) => stores.news.headlines());
    if (articles.length === 0) console.log("No articles yet");
    articles.forEach(print);
  });

function addImport<Row>(
  what: string,
  parse: (text: string) => Row[],
  replace: (stores: Stores, rows: Row[]) => Promise<void>,
): void {
  program
    .command(what)
    .description(`import the ${what}`)
    .command("import <file>")
    .description(`replace all ${what} with those in a CSV file`)
    .action(async (path: string) => {
      const rows = await parseFile(path, parse);
      await withStores((stores) => replace(stores, rows));
      console.log(`Imported ${what}: ${rows.length}`);
    });
}

addImport("dealers", parseDealers, ({ directory }, rows) => directory.replaceDealers(rows));
addImport("links", parseLinks, ({ directory }, rows) => directory.replaceLinks(rows));

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
