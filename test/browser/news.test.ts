import { publish, withdraw } from "@bedroll/server/content/newsDesk";
import { expect } from "vitest";
import { runContent } from "../server/programs";
import { scratchFile } from "../server/scratchFile";
import { test } from "./fixtures";

const cards = (phone) => phone.app.getByTestId("article-card");
const search = (phone, text) => phone.role("searchbox").fill(text);

async function openNews(phone) {
  await phone.signUp();
  await phone.tab("News");
  await cards(phone).first().hover();
}

async function scrollUntil(phone, text) {
  const scroll = () => phone.page.mouse.wheel(0, 600).then(() => phone.text(text).count());
  await expect.poll(scroll, { timeout: 60_000 }).toBeGreaterThan(0);
}

async function turnOnPush(phone, backend) {
  await phone.tab("Account");
  await phone.role("switch", "Push notifications").click();
  await expect.poll(() => pushTokens(phone, backend)).toHaveLength(1);
}

async function pushTokens({ email }, { database }) {
  const query =
    "select from sign_ins join users on users.id = user_id where email = $1 and push_token is not null";
  return (await database.query(query, [email])).rows;
}

test("acceptance 11: in airplane mode News says Offline, and Control still works", async ({ phone }) => {
  await phone.reachControl();
  await phone.tap("Back");
  await phone.page.context().setOffline(true);
  await phone.tab("News");
  expect(await phone.role("alert").innerText()).toMatch(/Offline\s+Updated \w+ \d+/);
  await phone.sees(/first hard freeze/);
  await phone.tab("Garage");
  await phone.tap(/^Ranch truck/);
  await phone.tap("Open");
  await phone.sees("Opening");
});

test("a file published by the command is pushed, opened from a cold start, and read again offline", async ({
  phone,
  backend,
}) => {
  await Promise.all([phone.page.waitForEvent("load"), phone.set("Use the release push service")]);
  await phone.signUp();
  await turnOnPush(phone, backend);
  await phone.set("App in background");
  const file = scratchFile("recall.md", "---\ntitle: Free rail clamps\n---\nAsk any dealer for a set.");
  expect((await runContent(backend.database.url, "news", "publish", file)).code).toBe(0);

  await phone.work("Run the background job");
  await phone.work("Tap from a cold start");
  await phone.sees("Ask any dealer for a set.");
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain("Ask any dealer");
  await phone.goAway();

  await phone.set("Offline");
  await phone.restart();
  await phone.tab("News");
  await phone.tap(/Free rail clamps/);
  await phone.sees(/1 min read/);
  await phone.sees("Ask any dealer for a set.");
  expect((await phone.system()).shown).toEqual([]);
});

test("the push toggle reverts offline, and turning it off removes the server's token", async ({
  phone,
  backend,
}) => {
  await phone.signUp();
  await turnOnPush(phone, backend);
  await phone.work("Publish an article");
  await expect.poll(async () => (await phone.system()).shown).toHaveLength(1);

  const toggle = phone.role("switch", "Push notifications");
  await phone.set("Offline");
  await toggle.click();
  await phone.sees(/^Offline\. /);
  expect(await toggle.isChecked()).toBe(true);
  await phone.set("Offline", false);
  await toggle.click();
  await expect.poll(() => pushTokens(phone, backend)).toEqual([]);
});

test("an arrival waits behind the pill without moving the list, and stays unread over a restart", async ({
  phone,
}) => {
  await openNews(phone);
  await phone.role("tab", /^News$/).waitFor();
  await scrollUntil(phone, /through the car wash/);
  const card = phone.role("button", /through the car wash/);
  await card.hover();
  const place = await card.boundingBox();
  await card.click();
  await phone.tap("Back");
  await expect.poll(() => card.boundingBox()).toEqual(place);

  await phone.work("Publish an article");
  await expect
    .poll(() => phone.work("+1 min").then(() => phone.text("New articles").count()), { interval: 1000 })
    .toBe(1);
  expect(await card.boundingBox()).toEqual(place);
  await phone.tap("New articles");
  await expect.poll(() => cards(phone).first().innerText()).toMatch(/Unread.*Field note/s);

  await phone.restart();
  await phone.role("tab", "News, 1 unread").click();
  await phone.tap("Mark all read");
  await phone.restart();
  await phone.role("tab", /^News$/).waitFor();
});

test("the app lock doesn't lose the reader's place", async ({ phone }) => {
  await phone.signUp();
  await phone.tab("Account");
  await phone.tap("App PIN");
  await phone.submit({ "New app PIN": "2468", "Confirm PIN": "2468" }, "Set PIN");
  await phone.tab("News");
  await cards(phone).first().hover();
  await scrollUntil(phone, /through the car wash/);
  const card = phone.role("button", /through the car wash/);
  await card.hover();
  const { y, height } = await card.boundingBox();

  await phone.goAway(5);
  await phone.submit({ "App PIN": "2468" }, "Unlock");
  await expect.poll(async () => Math.abs((await card.boundingBox()).y - y)).toBeLessThan(1.5 * height);
});

test("search asks the server, and offline searches the phone and says so", async ({ phone }) => {
  await openNews(phone);
  await search(phone, "TRIMM lin");
  await expect.poll(() => cards(phone).allInnerTexts()).toEqual([expect.stringContaining("drain tubes")]);
  await search(phone, "zebra");
  await phone.sees("No matching articles");
  await phone.set("Offline");
  await search(phone, "kayak");
  await phone.sees("Searching only the articles saved on this phone.");
  await expect.poll(() => cards(phone).allInnerTexts()).toEqual([expect.stringContaining("Cross bars")]);
});

test("an article's HTML stays text, only its https links open, and its withdrawal is told", async ({
  phone,
  backend,
}) => {
  const body =
    "<script>alert(1)</script>\n\nFish &amp; <b>chips</b>\n\n[Safe](https://example.test/a?b=1&copy=2) [plain](http://example.test) [odd](javascript:alert(1))\n\n![A missing picture](/none.png)";
  await publish(
    backend.stores.news,
    [{ name: "odd", title: "Odd markup", body, imageUrl: `${backend.url}/broken` }],
    new Date(),
  );
  await phone.page.waitForTimeout(1000);
  await openNews(phone);
  await phone.tap(/Odd markup/);
  await phone.sees("<script>alert(1)</script>");
  await phone.sees("Fish & <b>chips</b>");
  await phone.role("img", "A missing picture").waitFor();
  await phone.role("link").click();
  expect((await phone.system()).activity[0]).toBe("Browser: https://example.test/a?b=1&copy=2");

  await withdraw(backend.stores.news, "odd");
  await phone.goAway();
  await phone.sees("This article was withdrawn");
});

test("paging goes on past the cached hundred, with a retry row when it fails", async ({ phone, backend }) => {
  const old = Array.from({ length: 90 }, (_, n) => ({
    name: `old-${n}`,
    title: `Old ${n}`,
    body: "Text",
    imageUrl: null,
    publishedAt: new Date(1e12 - n),
  }));
  await publish(backend.stores.news, old, new Date());
  await phone.page.waitForTimeout(1000);
  await openNews(phone);
  await phone.set("Offline");
  await scrollUntil(phone, "Couldn't load older articles");
  await phone.set("Offline", false);
  await phone.tap("Retry");
  await scrollUntil(phone, "Old 89");
});

test("with no articles there are skeletons, and then No news yet", async ({ phone, backend }) => {
  await backend.database.query("delete from articles");
  const asked = new Promise((resolve) => phone.page.route("**/news?*", resolve, { times: 1 }));
  await phone.signUp();
  await phone.tab("News");
  await phone.role("progressbar", "Loading news").waitFor();
  await (await asked).continue();
  await phone.sees("No news yet");
  expect(await cards(phone).count()).toBe(0);
});
