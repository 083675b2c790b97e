import { parseDealers } from "@bedroll/server/content/dealerSheet";
import { parseLinks } from "@bedroll/server/content/linkSheet";
import { publish, withdraw } from "@bedroll/server/content/newsDesk";
import { beforeAll, expect, test } from "vitest";
import { Caller } from "./Caller";
import { onBothStores } from "./onBothStores";

const HOUR = 3_600_000;
const titlesOf = (items) => items.map(({ title }) => title);

onBothStores((api) => {
  let reader;
  beforeAll(async () => void (reader = await Caller.signedUp(api.url)));

  const draft = (name, fields) => ({ name, title: name, body: "Text", imageUrl: null, ...fields });
  const put = (...drafts) => publish(api.stores.news, drafts, api.now());
  const found = async (q) => titlesOf((await reader.get("/news", { q })).items);

  test.each(["", "tied"])(
    "paging %j never skips or repeats, with equal times and publishing going on",
    async (q) => {
      const tied = Array.from({ length: 300 }, (_, n) =>
        draft(`tied ${n}`, { publishedAt: new Date(1e12 + (n % 3)) }),
      );
      await put(...tied);
      const seen = [];
      for (let cursor = ""; cursor !== null;) {
        const page = await reader.get("/news", { cursor, q, limit: 43 });
        seen.push(...page.items);
        cursor = page.nextCursor;
        await put(draft(`meanwhile ${q.length} ${seen.length}`));
      }
      expect(titlesOf(seen).sort()).toEqual(titlesOf(tied).sort());
      const dates = seen.map(({ publishedAt }) => publishedAt);
      expect(dates).toEqual(dates.toSorted().reverse());
    },
  );

  test("an unchanged page is confirmed by its ETag, and an edit shows soon", async () => {
    await put(draft("tagged"));
    const { headers, body } = await reader.call("GET /news");
    const again = () => reader.call("GET /news", undefined, { "if-none-match": headers.get("etag") });
    expect(body.items).toHaveLength(20);
    expect((await again()).status).toBe(304);
    await put(draft("tagged", { body: "Edited" }));
    await expect
      .poll(async () => (await again()).body.items?.[0])
      .toEqual({ ...body.items[0], body: "Edited" });
  });

  test("each word of a search matches the start of a word, whatever its case or accents", async () => {
    await put(draft("Café racks", { body: "The **running** boards fit firmware 2.17, e-mail us." }));
    for (const q of ["cafe", "RUN rac", "the boa", "2.17", "mail", "racks & (café)!:*"]) {
      expect(await found(q), q).toEqual(["Café racks"]);
    }
    for (const q of ["unning", "runs", "racks zebra", "'\\%"]) expect(await found(q), q).toEqual([]);
  });

  test("a scheduled article appears when due, and a withdrawn one goes", async () => {
    const [{ id }] = await put(draft("embargoed", { publishedAt: new Date(Date.now() + HOUR) }));
    const visibility = async () => [await reader.status(`GET /news/${id}`), await found("embargoed")];
    expect(await visibility()).toEqual([404, []]);
    api.aheadMs = HOUR;
    expect(await visibility()).toEqual([200, ["embargoed"]]);
    await withdraw(api.stores.news, "embargoed");
    expect(await visibility()).toEqual([404, []]);
  });

  test("push lists what went live since this phone registered, and no edit", async () => {
    const phone = await Caller.signedUp(api.url);
    const otherPhone = await phone.secondPhone();
    const messages = async (caller = phone) => titlesOf(await caller.get("/push-messages"));
    await put(draft("earlier"), draft("later", { publishedAt: new Date(Date.now() + 2 * HOUR) }));
    api.aheadMs = HOUR;
    expect(await phone.status("PUT /push-token", { token: "abc" })).toBe(204);
    await put(draft("earlier", { body: "Edited" }), draft("backdated", { publishedAt: new Date(1e12) }));
    expect(await messages()).toEqual(["backdated"]);
    expect(await messages(otherPhone)).toEqual([]);

    api.aheadMs = 3 * HOUR;
    await otherPhone.call("PUT /push-token", { token: "abc" });
    await otherPhone.call("DELETE /push-token");
    expect(await messages()).toEqual(["later", "backdated"]);
    await put(...Array.from({ length: 12 }, (_, n) => draft(`burst ${n}`)));
    expect(await messages()).toHaveLength(10);
    expect(await phone.status("DELETE /push-token")).toBe(204);
    expect(await messages()).toEqual([]);
  });

  test("dealers are found by name or city as plain text, the first 100 by name", async () => {
    const rows = [
      "Zeta 100%,São Paulo",
      "ábc_def,Łódź",
      "O’Neil,Reno",
      ...Array.from({ length: 120 }, (_, n) => `Mid ${n},Reno`),
    ];
    const sheet = ["name,city,lat,lng,phone", ...rows.map((row) => `${row},1.5,2,555 0100`)].join("\n");
    await api.stores.directory.replaceDealers(parseDealers(sheet));
    const names = async (q) => (await reader.get("/dealers", { q })).map(({ name }) => name);

    for (const q of [" SAO  paulo", "%"]) expect(await names(q)).toEqual(["Zeta 100%"]);
    for (const q of ["lodz", "_"]) expect(await names(q)).toEqual(["ábc_def"]);
    expect(await names("o'neil")).toEqual(["O’Neil"]);
    for (const q of ["\\", "def lodz"]) expect(await names(q)).toEqual([]);
    const all = await reader.get("/dealers");
    expect(all).toHaveLength(100);
    expect(all[0]).toEqual({
      id: expect.any(String),
      name: "ábc_def",
      city: "Łódź",
      lat: 1.5,
      lng: 2,
      phone: "555 0100",
    });
  });

  test("links keep the order of their file", async () => {
    const links = parseLinks(
      "category,title,url\nvideo,Z,https://example.test/z\nshop,A,https://example.test/a",
    );
    await api.stores.directory.replaceLinks(links);
    expect(await reader.get("/content-links")).toEqual(links);
  });
});
