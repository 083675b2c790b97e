import { setTimeout } from "node:timers/promises";
import { createPollingPush } from "@bedroll/app/Api/pollingPush";
import { publish, withdraw } from "@bedroll/server/content/newsDesk";
import axios from "axios";
import { expect, onTestFinished, test } from "vitest";
import { Owner } from "./Owner";

const range = (from, to) => Array.from({ length: from - to + 1 }, (_, index) => from - index);
const draft = (n, body = "Text") => ({
  name: `${n}`,
  title: `${n}`,
  body,
  imageUrl: null,
  publishedAt: new Date(1e12 + n),
});

async function reader(articles) {
  const owner = await Owner.withApp();
  const put = (numbers, body) =>
    publish(
      owner.stores.news,
      numbers.map((n) => draft(n, body)),
      new Date(),
    );
  await put(range(articles, 1));
  await owner.signUp();
  const news = () => owner.account.news;
  return {
    owner,
    news,
    put,
    shown: () =>
      news()
        .view.getState()
        .shown.items.map(({ title }) => Number(title)),
    // The server keeps its first page for a second.
    refresh: () => setTimeout(1050).then(() => news().refresh()),
    async readToEnd() {
      while (news().view.getState().shown.nextCursor) await news().loadOlder();
    },
  };
}

test("a refresh confirms the newest 100 by ETag, and fetches nothing deeper", async () => {
  const { shown, refresh, readToEnd } = await reader(150);
  await readToEnd();
  const statuses = [];
  const spy = axios.interceptors.response.use((response) => (statuses.push(response.status), response));
  onTestFinished(() => axios.interceptors.response.eject(spy));
  await refresh();
  expect(statuses).toEqual([304, 304]);
  expect(shown()).toEqual(range(150, 1));
});

test("edits and withdrawals reach the 100 that a cold start opens", async () => {
  const { owner, news, put, shown, refresh } = await reader(150);
  await put([60], "Edited");
  await withdraw(owner.stores.news, "150");
  await refresh();
  await owner.launch();
  expect(shown()).toEqual(range(149, 50));
  expect(
    news()
      .cached()
      .find(({ title }) => title === "60").body,
  ).toBe("Edited");
  expect(news().unread.getState().ids).toEqual([]);
});

test.each([3, 99, 130])(
  "%i arrivals wait behind the pill, and then leave no gap or repeat",
  async (count) => {
    const { news, put, shown, refresh, readToEnd } = await reader(200);
    news().holdStill();
    await news().loadOlder();
    await put(range(200 + count, 201));
    await refresh();
    expect(shown()).toEqual(range(200, 81));
    expect(news().unread.getState().ids).toHaveLength(Math.min(count, 100));

    news().showHeldBack();
    await readToEnd();
    expect(shown()).toEqual(range(200 + count, 1));
  },
);

test("the release push service announces each article once, and none after unregistering", async () => {
  const { owner, put } = await reader(1);
  const job = { define: (run) => (job.run = run), start: async () => {}, stop: async () => {} };
  const restart = () => (
    (owner.phone.ports.push = createPollingPush(owner.phone.ports, job)),
    owner.launch()
  );
  const announced = () => job.run().then(() => owner.phone.deliverDue().map(({ body }) => body));

  await restart();
  await owner.account.setPush(true);
  await put([2, 3]);
  void job.run();
  expect(await announced()).toEqual(["2", "3"]);
  await put([1, 2], "Edited");
  await restart();
  expect(await announced()).toEqual(["2", "3"]);
  await owner.account.setPush(false);
  await put([4]);
  expect(await announced()).toEqual(["2", "3"]);
});
