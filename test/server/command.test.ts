import { beforeAll, expect, test } from "vitest";
import { scratchDatabase } from "./database";
import { runContent } from "./programs";
import { scratchFile } from "./scratchFile";

let database;
beforeAll(async () => (database = await scratchDatabase()).drop);

const content = (...args) => runContent(database.url, ...args);
const rows = async (query) => (await database.query(query)).rows;

test("articles are published, updated by file name, listed and withdrawn", async () => {
  const clean = "---\ntitle: Café\n---\n\nOne\nTwo\n";
  await content(
    "news",
    "publish",
    scratchFile("cafe.md", clean),
    scratchFile("soon.md", "---\ntitle: Soon\npublishedAt: 2150-01-01\n---\nText"),
  );
  const before = await rows("select * from articles order by name");
  expect(before[0]).toMatchObject({ title: "Café", body: "One\nTwo" });

  const fromWindows = scratchFile("cafe.md", `\uFEFF${clean.replaceAll("\n", "\r\n")}`);
  expect((await content("news", "publish", fromWindows)).code).toBe(0);
  expect(await rows("select * from articles order by name")).toEqual(before);

  await content("news", "withdraw", "cafe.md");
  expect((await content("news", "list")).output).toMatch(
    /^scheduled .* soon {2}Soon\nwithdrawn .* cafe {2}Café\n$/,
  );
});

test("one bad file is named with its cause, and nothing in that call is published", async () => {
  const good = scratchFile("good.md", "---\ntitle: Good\n---\nText");
  const { code, output } = await content("news", "publish", good, scratchFile("bad.md", "Just text"));
  expect(code).toBe(1);
  expect(output).toMatch(/bad\.md: it must start with front matter.*\nNothing was published/);
  expect(await rows("select from articles where name = 'good'")).toEqual([]);
});

test("an import replaces the whole list, and a file that isn't UTF-8 changes nothing", async () => {
  const sheet = "name;city;lat;lng;phone\r\nCapotas;São Paulo;-23,5;-46,6;555 0100\r\n";
  expect((await content("dealers", "import", "dev/samples/dealers.csv")).output).toBe(
    "Imported dealers: 12\n",
  );
  await content("dealers", "import", scratchFile("dealers.csv", `\uFEFF${sheet}`));

  const refused = await content("dealers", "import", scratchFile("old.csv", Buffer.from(sheet, "latin1")));
  expect(refused).toEqual({
    code: 1,
    output: expect.stringContaining('not UTF-8. Save it again as "CSV UTF-8"'),
  });
  expect(await rows("select name, city, lat from dealers")).toEqual([
    { name: "Capotas", city: "São Paulo", lat: -23.5 },
  ]);
});
