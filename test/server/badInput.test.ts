import fc from "fast-check";
import { expect, test } from "vitest";
import { Caller, PASSWORD, VEHICLE } from "./Caller";
import { onBothStores } from "./onBothStores";

const CREDENTIALS = { email: "someone@example.test", password: PASSWORD };
const OPEN_ROUTES = {
  "POST /auth/signup": CREDENTIALS,
  "POST /auth/login": CREDENTIALS,
  "POST /auth/forgot": { email: CREDENTIALS.email },
  "POST /auth/reset": { ...CREDENTIALS, code: "12345678" },
  "GET /health": {},
};
const GUARDED_ROUTES = {
  "POST /auth/password": { currentPassword: "not it", newPassword: PASSWORD },
  "GET /vehicles": {},
  "POST /vehicles": VEHICLE,
  "PATCH /vehicles/:id": { name: "A", firmwareDate: "2026-01-01", lastSeenAt: null, reminderMinutes: 15 },
  "DELETE /vehicles/:id": {},
  "GET /news": { cursor: "", limit: 5, q: "a" },
  "GET /news/:id": {},
  "GET /content-links": {},
  "GET /dealers": { q: "a" },
  "POST /contact": { subject: "A", message: "B" },
  "PUT /push-token": { token: "a" },
  "DELETE /push-token": {},
  "GET /push-messages": {},
  "POST /auth/logout": {},
  "DELETE /account": {},
};

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.constantFrom(
    "\0",
    "\ud800",
    "'",
    "\\",
    "%",
    "a:* & !(",
    "0000-00-00",
    "2027-02-30T25:00:00Z",
    "2027-01-01T24:00Z",
  ),
  fc.constantFrom("ﷺ".repeat(100), "x".repeat(6000), 1e300, `9999999999999_${"0".repeat(36)}`),
);

onBothStores((api) => {
  test.each(Object.keys(GUARDED_ROUTES))("%s needs a real token", async (route) => {
    expect([
      await new Caller(api.url).status(route),
      await new Caller(api.url, "made-up").status(route),
    ]).toEqual([401, 401]);
  });

  test.each(Object.entries({ ...OPEN_ROUTES, ...GUARDED_ROUTES }))(
    "random input to %s never gives a 500",
    async (route, good) => {
      const caller = await Caller.signedUp(api.url);
      const { id } = (await caller.call("POST /vehicles", VEHICLE)).body;
      const ids = fc.constantFrom(id, id, id, "1", "%E0%A4%A", "%00");
      const fields = fc.constantFrom("extra", ...Object.keys(good));

      const property = fc.asyncProperty(ids, fields, oddValue, async (id, field, value) => {
        const input = { ...good, [field]: value };
        const path = route.replace(":id", id);
        const query = new URLSearchParams(
          [...Object.entries(input), ...(Array.isArray(value) ? [[field, "twice"]] : [])].map(
            ([key, part]) => [key, typeof part === "string" ? part : JSON.stringify(part)],
          ),
        );
        const { status, body } = await (route.startsWith("GET")
          ? caller.call(`${path}?${query}`)
          : caller.call(path, input));
        expect(status).toBeLessThan(500);
        if (status >= 400)
          expect(body.error).toEqual({ code: expect.any(String), message: expect.any(String) });
      });
      await fc.assert(property, { seed: 11, numRuns: 60 });
    },
  );

  test.each([
    ["no body", undefined, {}, 400],
    ["broken JSON", `{"password":"${PASSWORD}`, {}, 400],
    ["a list", "[]", {}, 400],
    ["a form", "email=a", { "content-type": "application/x-www-form-urlencoded" }, 400],
    ["false gzip", "{}", { "content-encoding": "gzip" }, 400],
    ["more than 64 kB", { email: "x".repeat(66_000) }, {}, 413],
  ])("%s is refused", async (_, body, headers, status) => {
    expect(await new Caller(api.url).call("POST /auth/login", body, headers)).toMatchObject({
      status,
      body: { error: {} },
    });
  });
});
