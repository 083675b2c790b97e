import { expect, test } from "vitest";
import { Caller, PASSWORD, resetCodesIn, times, VEHICLE } from "./Caller";
import { onBothStores } from "./onBothStores";

const NEW_PASSWORD = `${PASSWORD} again`;
const DAY = 86_400_000;

onBothStores((api) => {
  async function resetCodeFor(owner) {
    const before = resetCodesIn(api.inbox, owner.email).length;
    expect(await owner.status("POST /auth/forgot", { email: owner.email })).toBe(202);
    await expect.poll(() => resetCodesIn(api.inbox, owner.email)).toHaveLength(before + 1);
    return resetCodesIn(api.inbox, owner.email)[0];
  }
  const reset = ({ email }, code, password = NEW_PASSWORD) =>
    new Caller(api.url).status("POST /auth/reset", { email, code, password });

  test("emails ignore case and spaces, and passwords are never altered", async () => {
    const caller = Object.assign(new Caller(api.url), { email: "  Owner@Example.TEST " });
    const { status, body } = await caller.signUp(` ${PASSWORD} `);
    expect(status).toBe(201);
    expect(body.user).toEqual({
      id: expect.any(String),
      email: "owner@example.test",
      createdAt: expect.stringMatching(/Z$/),
    });
    caller.email = "OWNER@example.test";
    expect((await caller.signUp()).status).toBe(409);
    expect((await caller.logIn(PASSWORD)).status).toBe(401);
    expect((await caller.logIn(` ${PASSWORD} `)).body.user).toEqual(body.user);
  });

  test.each([
    ["🛻🛻🛻🛻", "at least 8"],
    ["x".repeat(129), "at most 128"],
    ["Password1", "too common"],
    ["eight\0chars", "can't be saved"],
    [12345678, "must be text"],
  ])("the password %j is refused", async (password, cause) => {
    const { status, body } = await new Caller(api.url).signUp(password);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  });

  test("a wrong email and a wrong password get the same answer, as do a known and an unknown reset", async () => {
    const owner = await Caller.signedUp(api.url);
    const stranger = new Caller(api.url);
    expect((await stranger.logIn()).body).toEqual((await owner.logIn("not it")).body);
    const forgot = (caller) => caller.call("POST /auth/forgot", { email: caller.email });
    expect(await forgot(stranger)).toMatchObject({ status: 202, body: (await forgot(owner)).body });
  });

  test("twenty simultaneous sign-ups make one account", async () => {
    const caller = new Caller(api.url);
    const statuses = await times(20, async () => (await caller.signUp()).status);
    expect(statuses.sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  test("logging out ends that token alone, at once", async () => {
    const owner = await Caller.signedUp(api.url);
    const other = await owner.secondPhone();
    expect(await owner.status("POST /auth/logout")).toBe(204);
    expect([await owner.status("GET /news"), await other.status("GET /news")]).toEqual([401, 200]);
  });

  test("a token lasts while it is used, and ends after a year unused", async () => {
    const used = await Caller.signedUp(api.url);
    const unused = await used.secondPhone();
    api.aheadMs = 300 * DAY;
    await used.get("/vehicles");
    api.aheadMs = 400 * DAY;
    expect([await used.status("GET /vehicles"), await unused.status("GET /vehicles")]).toEqual([200, 401]);
  });

  test("changing the password needs the current one, and signs other phones out", async () => {
    const owner = await Caller.signedUp(api.url);
    const other = await owner.secondPhone();
    const change = (currentPassword) =>
      owner.status("POST /auth/password", { currentPassword, newPassword: NEW_PASSWORD });
    expect([await change("not it"), await change(PASSWORD)]).toEqual([403, 204]);
    expect([await owner.status("GET /vehicles"), await other.status("GET /vehicles")]).toEqual([200, 401]);
    expect([(await owner.logIn()).status, (await owner.logIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
  });

  test("a mailed code resets the password once, as people type it, and ends every token", async () => {
    const owner = await Caller.signedUp(api.url);
    const code = await resetCodeFor(owner);
    expect(await reset(owner, code, "password")).toBe(400);
    expect(await reset(owner, ` ${code.slice(0, 4)} ${code.slice(4)} `)).toBe(204);
    expect(await reset(owner, code)).toBe(400);
    expect(await owner.status("GET /vehicles")).toBe(401);
    expect((await owner.logIn(NEW_PASSWORD)).status).toBe(200);
  });

  test("a code ends after five tries, or ten minutes", async () => {
    const owner = await Caller.signedUp(api.url);
    const guessedAt = await resetCodeFor(owner);
    await times(5, (n) => reset(owner, String((Number(guessedAt) + n + 1) % 1e8).padStart(8, "0")));
    expect(await reset(owner, guessedAt)).toBe(400);

    const late = await resetCodeFor(owner);
    api.aheadMs = 10 * 60_000 + 1;
    expect(await reset(owner, late)).toBe(400);
    api.aheadMs = 9 * 60_000;
    expect(await reset(owner, late)).toBe(204);
  });

  test("twenty simultaneous uses of one code make one reset", async () => {
    const owner = await Caller.signedUp(api.url);
    const code = await resetCodeFor(owner);
    const statuses = await times(20, (n) => reset(owner, code, NEW_PASSWORD + n));
    expect(statuses.toSorted()).toEqual([204, ...Array(19).fill(400)]);
    expect((await owner.logIn(NEW_PASSWORD + statuses.indexOf(204))).status).toBe(200);
  });

  test("a stranger's guesses are limited, and don't lock the owner out", async () => {
    const owner = await Caller.signedUp(api.url);
    const stranger = new Caller(api.url);
    await times(10, () => stranger.logIn("a guess", owner.email));
    const { status, headers } = await stranger.logIn(PASSWORD, owner.email);
    expect(status).toBe(429);
    expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await owner.logIn()).status).toBe(200);
  });

  test("a dealership's 50 sign-ups from one address all fit", async () => {
    const { address } = new Caller(api.url);
    const answers = await times(50, () => Object.assign(new Caller(api.url), { address }).signUp());
    expect(answers.map(({ status }) => status)).toEqual(Array(50).fill(201));
  });

  test("a deleted account can't sign in, and its email starts afresh", async () => {
    const owner = await Caller.signedUp(api.url);
    await owner.call("POST /vehicles", VEHICLE);
    expect(await owner.status("DELETE /account")).toBe(204);
    expect([await owner.status("GET /vehicles"), (await owner.logIn()).status]).toEqual([401, 401]);
    owner.token = (await owner.signUp()).body.token;
    expect(await owner.get("/vehicles")).toEqual([]);
  });

  test("a contact message reaches support, and a line break in its subject adds no header", async () => {
    const owner = await Caller.signedUp(api.url);
    const message = { subject: "Hi\r\nBcc: other@example.test", message: "<b>It squeaks</b>" };
    expect(await owner.status("POST /contact", message)).toBe(204);
    const mail = api.inbox.mails.find(({ subject }) => subject.startsWith("Hi"));
    expect(mail).toMatchObject({ to: "support@bedroll.example", text: "<b>It squeaks</b>\n" });
    expect(mail.headers["reply-to"]).toContain(owner.email);
    expect(mail.headers).not.toHaveProperty("bcc");
    expect((await times(10, () => owner.status("POST /contact", message))).sort().slice(-2)).toEqual([
      204, 429,
    ]);
  });
});
