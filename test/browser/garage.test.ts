import { expect } from "vitest";
import { test } from "./fixtures";
import { SERIALS } from "./Phone";

async function reachPinStep(phone) {
  await phone.signUp();
  await phone.tap("Add cover");
  await phone.tap(`Bedroll ${SERIALS[0]}`);
}

test("acceptance 1: a new account's garage is empty, with an Add button", async ({ phone }) => {
  await phone.signUp();
  await phone.sees("No covers yet");
  expect(await phone.role("button", "Add cover").isEnabled()).toBe(true);
});

test("acceptance 2: an added cover is listed with its serial, and shows its firmware", async ({
  phone,
  backend,
}) => {
  await phone.reachControl();
  expect((await phone.system()).noticePermission).toBe("granted");
  await phone.restart();
  await phone.sees(SERIALS[0]);
  await phone.sees("Connected · Closed");
  await phone.tap(/^Ranch truck/);
  await phone.tap("Device info");
  await phone.sees("2.17");
  const { rows } = await backend.database.query("select name, serial from vehicles");
  expect(rows).toEqual([{ name: "Ranch truck", serial: SERIALS[0] }]);
});

test("acceptance 3: three wrong PINs bring a 60 s lockout", async ({ phone }) => {
  await reachPinStep(phone);
  for (const pin of ["000001", "000002"]) {
    await phone.submit({ "Bluetooth PIN": pin }, "Connect");
    await phone.sees("That PIN is not right");
  }
  await phone.submit({ "Bluetooth PIN": "000003" }, "Connect");
  await phone.sees(/Too many wrong PINs.*60 s/);
  expect(await phone.role("button", "Connect").isDisabled()).toBe(true);
  await phone.work("+1 min");
  await phone.submit({ "Bluetooth PIN": "123 456" }, "Connect");
  await phone.sees("Flash the lights");
});

test("a save that fails keeps what was typed", async ({ phone }) => {
  await reachPinStep(phone);
  await phone.submit({ "Bluetooth PIN": "123456" }, "Connect");
  await phone.submit({ "Vehicle name": "x".repeat(31) }, "Save");
  await phone.sees("Vehicle name can have at most 30 characters");
  await phone.set("Offline");
  await phone.submit({ "Vehicle name": "<b>Dad’s</b> 🛻" }, "Save");
  await phone.sees(/^Offline/);
  await phone.set("Offline", false);
  await phone.tap("Save");
  await phone.untilLive();
  expect(await phone.role("heading").innerText()).toBe("<b>Dad’s</b> 🛻");
});

test("a cover that is already added is marked, and opens its vehicle", async ({ phone }) => {
  await phone.reachControl();
  await phone.tap("Back");
  await phone.tap("Add cover");
  await phone.sees("Already added as Ranch truck");
  await phone.tap(`Bedroll ${SERIALS[0]}`);
  await phone.untilLive();
  expect(await phone.role("heading").innerText()).toBe("Ranch truck");
});

test("a swipe renames a vehicle, and its menu removes it", async ({ phone }) => {
  await phone.reachControl();
  await phone.tap("Back");
  const { x, y } = await phone.role("button", /^Ranch truck/).boundingBox();
  await phone.drag({ x: x + 260, y: y + 40 }, { x: x + 60, y: y + 40 });
  await phone.tap("Rename");
  await phone.submit({ "Vehicle name": "Hay hauler" }, "Save");
  await phone.tap("Options for Hay hauler");
  await phone.tap("Remove");
  await phone.sees("Remove Hay hauler?");
  await phone.tap("Remove");
  await phone.sees("No covers yet");
  expect(JSON.stringify(await phone.stored())).not.toMatch(/cover-pin|BR-24/);
});

test("a second phone gets the garage, asks for the PIN once, and leaves a vehicle removed elsewhere", async ({
  phone,
  openPhone,
}) => {
  await phone.reachControl();
  await phone.set("Bluetooth off");
  const second = Object.assign(await openPhone(), { email: phone.email });
  await second.signIn();
  await second.tap("Skip");
  await second.tap(/^Ranch truck/);
  await second.tap("Enter PIN");
  await second.submit({ "Bluetooth PIN": "123456" }, "Connect");
  await second.untilLive();

  await phone.tap("Back");
  for (const button of ["Options for Ranch truck", "Remove", "Remove"]) await phone.tap(button);
  await phone.sees("No covers yet");
  await second.goAway();
  await second.sees("No covers yet");
  expect((await second.cover()).connected).toBe(false);
});

test("a screen that crashes shows a way back", async ({ phone }) => {
  await phone.signUp();
  await phone.page.route("**/dealers", (route) =>
    route.fulfill({ json: [{ id: "1", name: {} }], headers: { "access-control-allow-origin": "*" } }),
  );
  await phone.tab("Services");
  await phone.tap("Find dealers");
  await phone.tap("Start again");
  await phone.sees("No covers yet");
  expect((await phone.system()).activity).toContainEqual(expect.stringContaining("Crash report"));
  phone.complaints.length = 0;
});
