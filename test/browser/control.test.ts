import { expect } from "vitest";
import { test } from "./fixtures";

const eachButton = (phone, ask) =>
  Promise.all(["Open", "Pause", "Close"].map((name) => phone.role("button", name)[ask]()));

test("acceptance 4: Open then Pause leaves it paused, with the position frozen", async ({ phone }) => {
  await phone.reachControl();
  await phone.tap("Open");
  await phone.untilOpenBy(8);
  await phone.tap("Pause");
  await phone.sees("Paused");
  const pos = await phone.position();
  await phone.page.waitForTimeout(500);
  expect(await phone.position()).toBe(pos);
  expect(await phone.cover()).toMatchObject({ motion: "paused", pos });
  await phone.tap("Close");
  await phone.sees("Closed");
});

test("acceptance 5: an obstacle while closing stops it and shows a banner, which moves no button", async ({
  openPhone,
}) => {
  const phone = await openPhone({ viewport: { width: 320, height: 568 } });
  await phone.reachControl();
  const boxes = await eachButton(phone, "boundingBox");
  expect(boxes.filter(({ y, height }) => height >= 72 && y > 568 / 2 && y + height <= 568)).toHaveLength(3);

  await phone.tap("Open");
  await phone.untilOpenBy(30);
  await phone.tap("Close");
  await phone.sees("Closing");
  await phone.work("Hit an obstacle");
  const { pos, received } = await phone.cover();
  expect(await phone.role("alert").innerText()).toContain(`stopped at ${pos}% open`);
  expect(await phone.position()).toBe(pos);
  expect(await eachButton(phone, "boundingBox")).toEqual(boxes);
  expect(received.map(({ cmd }) => cmd).filter((cmd) => /open|pause|close/.test(cmd))).toEqual([
    "open",
    "pause",
    "close",
  ]);
  expect((await phone.system()).activity.slice(0, 2)).toEqual([
    expect.stringMatching(/^Spoken: Obstacle/),
    "Strong vibration",
  ]);
});

test("other screens carry Pause while the fob moves it, even over a sheet, and show each obstacle", async ({
  phone,
}) => {
  await phone.reachControl();
  await phone.tap("Back");
  await phone.tap("Options for Ranch truck");
  await phone.work("Fob: open");
  await phone.tap("Pause");
  await expect.poll(() => phone.cover()).toMatchObject({ motion: "paused" });
  await phone.tap("Cancel");

  await phone.tab("News");
  for (let obstacle = 0; obstacle < 2; obstacle++) {
    await phone.work("Fob: open");
    await phone.work("Hit an obstacle");
    await phone.sees("Obstacle at Ranch truck");
    await phone.tap("Dismiss");
    await phone.seesNo("Obstacle at Ranch truck");
  }
});

test("the three switches reach the cover, and a refusal says why", async ({ phone }) => {
  await phone.reachControl();
  for (const name of ["Red bar", "White bar", "Alarm"]) await phone.role("switch", name).click();
  await expect.poll(() => phone.cover()).toMatchObject({ red: true, white: true, alarm: true });
  await phone.set("Refuse commands");
  await phone.set("Slow replies");
  await phone.tap("Open");
  expect(await phone.role("button", "Open").getAttribute("aria-busy")).toBe("true");
  await phone.sees("The cover refused: its motor has a fault");
});

test("each way of being disconnected has its own words and one action", async ({ phone }) => {
  await phone.reachControl();
  await phone.tap("Open");
  await phone.sees("Opening");
  await phone.set("Out of range");
  await phone.sees("Cover may still be moving");

  for (const [fault, words, action] of [
    ["Out of range", "Out of range", "Reconnect"],
    ["Bluetooth off", "This phone's Bluetooth is off", "Turn on Bluetooth"],
    ["Location off", "Location is off", "Turn on location"],
    ["No Bluetooth hardware", "No Bluetooth on this device", "Get help"],
    ["Permission denied", "Bluetooth permission needed", "Open settings"],
  ]) {
    await phone.set(fault);
    await phone.sees(words);
    expect(await phone.role("alert").getByRole("button").allInnerTexts()).toEqual([action]);
    expect(await eachButton(phone, "isDisabled")).toEqual([true, true, true]);
  }
  await phone.tap("Open settings");
  expect((await phone.system()).activity[0]).toBe("System settings: app");
});

test("a motor failure leaves only Pause until a reconnect finds it gone", async ({ phone }) => {
  await phone.reachControl();
  await phone.set("Alert: motor failure");
  await phone.tap("OK");
  await phone.set("Alert: motor failure", false);
  expect(await eachButton(phone, "isDisabled")).toEqual([true, false, true]);
  await phone.tap("Reconnect");
  await expect.poll(() => eachButton(phone, "isDisabled")).toEqual([false, false, false]);
});

test("a cold start reaches live controls while the server has answered nothing", async ({
  phone,
  backend,
}) => {
  await phone.reachControl();
  const unanswered = [];
  await phone.page.route(`${backend.url}/**`, (route) => unanswered.push(route.request().url()));
  await phone.restart();
  await phone.tap(/^Ranch truck/);
  await phone.tap("Open");
  await phone.sees("Opening");
  expect(unanswered).toContain(`${backend.url}/vehicles`);
  await phone.tap("Back");
  await phone.work("+1 min");
  await phone.sees("Offline");
});
