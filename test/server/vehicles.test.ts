import { expect, test } from "vitest";
import { Caller, times, VEHICLE } from "./Caller";
import { onBothStores } from "./onBothStores";

onBothStores((api) => {
  test("a vehicle is added, changed, listed and removed", async () => {
    const owner = await Caller.signedUp(api.url);
    const { status, body: added } = await owner.call("POST /vehicles", {
      ...VEHICLE,
      name: "  Ranch truck ",
    });
    expect(status).toBe(201);
    expect(added).toMatchObject({
      ...VEHICLE,
      userId: owner.user.id,
      lastSeenAt: null,
      reminderMinutes: null,
    });

    const change = { name: "🛻".repeat(30), reminderMinutes: 90 };
    await owner.call(`PATCH /vehicles/${added.id}`, { ...change, lastSeenAt: "2027-01-04T10:00:00+01:00" });
    expect(await owner.get("/vehicles")).toEqual([
      { ...added, ...change, lastSeenAt: "2027-01-04T09:00:00.000Z" },
    ]);

    expect(await owner.status(`DELETE /vehicles/${added.id}`)).toBe(204);
    expect(await owner.get("/vehicles")).toEqual([]);
  });

  test.each([
    [{ name: "   " }, "Vehicle name is required"],
    [{ name: "x".repeat(31) }, "at most 30"],
    [{ serial: "BR 1!" }, "letters, digits and dashes"],
    [{ firmwareDate: "2026-02-30" }, "real date"],
    [{ model: undefined }, "Model is required"],
    [{ userId: "someone" }, "not allowed"],
  ])("%j is refused with its cause", async (fields, cause) => {
    const owner = await Caller.signedUp(api.url);
    const error = { code: "bad_input", message: expect.stringContaining(cause) };
    expect(await owner.call("POST /vehicles", { ...VEHICLE, ...fields })).toMatchObject({
      status: 400,
      body: { error },
    });
  });

  test("twenty simultaneous adds of one serial make one vehicle", async () => {
    const owner = await Caller.signedUp(api.url);
    const statuses = await times(20, () => owner.status("POST /vehicles", VEHICLE));
    expect(statuses.sort()).toEqual([...Array(19).fill(200), 201]);
    expect(await owner.get("/vehicles")).toHaveLength(1);
  });

  test("a garage holds 200 vehicles, however many are added at once", async () => {
    const owner = await Caller.signedUp(api.url);
    for (let n = 0; n < 195; n++)
      await api.stores.vehicles.add(owner.user.id, { ...VEHICLE, serial: `OLD-${n}` }, 200);
    const statuses = await times(10, (n) =>
      owner.status("POST /vehicles", { ...VEHICLE, serial: `BR-${n}` }),
    );
    expect(statuses.sort()).toEqual([...Array(5).fill(201), ...Array(5).fill(400)]);
  });

  test("two accounts may hold one serial, and no route shows or changes the other's", async () => {
    const [owner, other] = await times(2, () => Caller.signedUp(api.url));
    const { body: vehicle } = await owner.call("POST /vehicles", VEHICLE);
    expect(await other.get("/vehicles", { userId: owner.user.id })).toEqual([]);
    expect(await other.status("POST /vehicles", VEHICLE)).toBe(201);
    expect(await other.status(`PATCH /vehicles/${vehicle.id}`, { name: "Mine" })).toBe(404);
    expect(await other.status(`DELETE /vehicles/${vehicle.id}`)).toBe(404);
    await other.call("DELETE /account");
    expect(await owner.get("/vehicles")).toEqual([vehicle]);
  });
});
