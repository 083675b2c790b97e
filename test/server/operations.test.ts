import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { startInbox } from "../../dev/server/inbox";
import { Caller, resetCodesIn, times, VEHICLE } from "./Caller";
import { scratchDatabase } from "./database";
import { expectNoSecrets } from "./onBothStores";
import { runServer, startServer } from "./programs";

let database, inbox;
beforeEach(async () => {
  [database, inbox] = await Promise.all([scratchDatabase(), startInbox()]);
  return () => Promise.all([database.drop(), inbox.close()]);
});

async function serve(url = database.url) {
  const server = await startServer(url, inbox.url);
  onTestFinished(async () => {
    await server.stop();
    expectNoSecrets(server.output);
  });
  return server;
}

/** A relay in front of PostgreSQL that a test can pull out and plug back in. */
async function cable() {
  const { host, port } = new pg.Client(database.url);
  const sockets = [];
  const relay = createServer((near) => {
    const far = host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const socket of [near, far]) sockets.push(socket.on("error", () => {}));
    near.pipe(far).pipe(near);
  });
  const plugIn = (port) => once(relay.listen(port, "127.0.0.1"), "listening");
  const pullOut = () => (relay.close(), sockets.forEach((socket) => socket.destroy()));
  await plugIn(0);
  onTestFinished(pullOut);
  const url = Object.assign(new URL(database.url), { host: `127.0.0.1:${relay.address().port}`, search: "" });
  return { url: url.href, pullOut, plugIn: () => plugIn(Number(url.port)) };
}

test("missing settings are all named", async () => {
  const server = runServer({ MAIL_FROM: "hello@example.test" });
  expect(await server.exitCode).toBe(1);
  expect(server.output).toMatch(/DATABASE_URL is required.*SMTP_URL is required.*SUPPORT_EMAIL is required/);
});

test("PostgreSQL going away gives 503s, and the server recovers unaided", async () => {
  const { url, pullOut, plugIn } = await cable();
  const owner = await Caller.signedUp((await serve(url)).url);
  const statuses = async () => [
    await owner.status("GET /health"),
    await owner.status("GET /news"),
    (await owner.logIn()).status,
  ];

  const midway = times(30, (n) =>
    owner.status("POST /vehicles", { ...VEHICLE, serial: `BR-${n}` }).finally(pullOut),
  );
  expect((await midway).filter((status) => status !== 201 && status !== 503)).toEqual([]);
  expect(await statuses()).toEqual([503, 503, 503]);
  await plugIn();
  expect(await statuses()).toEqual([200, 200, 200]);
});

test("two servers started together on an empty database share tokens and rate limits", async () => {
  const [one, other] = await times(2, () => serve());
  const owner = await Caller.signedUp(one.url);
  expect(await owner.get("/news")).toEqual({ items: [], nextCursor: null });
  await times(10, () => owner.logIn("not it"));
  owner.url = other.url;
  expect(await owner.status("GET /vehicles")).toBe(200);
  expect((await new Caller(other.url).logIn("not it", owner.email)).status).toBe(401);
  owner.address = `192.0.2.1, ${owner.address}`; // Only the proxy's own entry counts.
  expect((await owner.logIn("not it")).status).toBe(429);
});

test("SIGTERM finishes open requests, and the mail that one left behind", async () => {
  const server = await serve();
  const owner = await Caller.signedUp(server.url);
  const blocker = new pg.Client(database.url);
  await blocker.connect();
  await blocker.query("begin; lock table vehicles, reset_codes");
  await owner.call("POST /auth/forgot", { email: owner.email });
  const adding = owner.status("POST /vehicles", VEHICLE);
  const waiting =
    "select from pg_locks where not granted and relation in ('vehicles'::regclass, 'reset_codes'::regclass)";
  await expect.poll(async () => (await database.query(waiting)).rowCount).toBe(2);

  const exitCode = server.stop();
  await expect.poll(() => owner.status("GET /health").catch(() => "refused")).toBe("refused");
  server.child.kill("SIGTERM");
  await blocker.end();
  expect([await adding, await exitCode]).toEqual([201, 0]);
  expect(resetCodesIn(inbox, owner.email)).toHaveLength(1);
});

test("the database holds no secret as typed, and nothing of a deleted user", async () => {
  const owner = await Caller.signedUp((await serve()).url);
  await owner.call("POST /vehicles", VEHICLE);
  await owner.call("PUT /push-token", { token: "push-me" });
  await owner.call("POST /contact", { subject: "A", message: "B" });
  await owner.call("POST /auth/forgot", { email: owner.email });
  await expect.poll(() => resetCodesIn(inbox, owner.email)).toHaveLength(1);
  const dump = async () =>
    (await database.query("select schema_to_xml('public', false, false, '') as xml")).rows[0].xml;

  expect(await dump()).toContain("$argon2id$");
  for (const secret of [owner.token, ...resetCodesIn(inbox, owner.email)])
    expect(await dump()).not.toContain(secret);
  await owner.call("DELETE /account");
  for (const trace of [owner.email, owner.user.id, VEHICLE.name, "push-me", "argon2"])
    expect(await dump()).not.toContain(trace);
});

test("a contact message that the mail server doesn't take is a 502", async () => {
  const owner = await Caller.signedUp((await serve()).url);
  await inbox.close();
  inbox.close = () => {};
  expect(await owner.status("POST /contact", { subject: "A", message: "B" })).toBe(502);
  expect(await owner.status("POST /auth/forgot", { email: owner.email })).toBe(202);
});
