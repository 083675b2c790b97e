import { expect } from "vitest";
import { test } from "./fixtures";

async function openPage(phone, page) {
  await phone.reachControl();
  await phone.tap(page);
}

test("acceptance 6: red brightness 70 reaches the cover, and a failure reverts the slider", async ({
  phone,
}) => {
  await openPage(phone, "Light settings");
  const slider = phone.role("slider", "Red brightness");
  await expect.poll(() => slider.getAttribute("aria-valuenow")).toBe("80");
  await slider.press("PageDown");
  await expect
    .poll(async () => (await phone.cover()).received)
    .toContainEqual({ cmd: "set", key: "redBrightness", value: 70, id: expect.any(Number) });

  await phone.set("Refuse commands");
  const { x, y, width, height } = await slider.boundingBox();
  await phone.drag({ x: x + width * 0.7, y: y + height / 2 }, { x: x + width * 0.2, y: y + height / 2 });
  await phone.sees("The cover refused that value");
  await expect.poll(() => slider.getAttribute("aria-valuenow")).toBe("70");
});

test("every other light setting reaches the cover, and shows disabled without a link", async ({ phone }) => {
  await openPage(phone, "Light settings");
  for (const name of ["Red as brake light", "Red as beam light", "One-touch slat", "Emergency alarm"]) {
    await phone.role("switch", name).click();
  }
  await phone.role("slider", "White brightness").press("Home");
  await phone.role("radio", "Always on").click();
  const config = {
    redAsBrake: true,
    redAsBeam: true,
    oneTouch: true,
    alarmEnabled: false,
    whiteBrightness: 0,
    whiteDurationSec: 0,
  };
  await expect.poll(() => phone.cover()).toMatchObject({ config });

  await phone.tap("Back");
  await phone.sees(/To use the alarm/);
  expect(await phone.role("switch", "Alarm").isDisabled()).toBe(true);
  await phone.set("Out of range");
  await phone.tap("Light settings");
  const brake = phone.role("switch", "Red as brake light");
  expect([await brake.isChecked(), await brake.isDisabled()]).toEqual([true, true]);
});

test("both voice assistants are disabled and coming soon", async ({ phone }) => {
  await openPage(phone, "Accessibility");
  await expect
    .poll(() => phone.app.getByRole("switch", { disabled: true }).filter({ hasText: "Coming soon" }).count())
    .toBe(2);
});

test("acceptance 7: double-click is disabled with a note on 2.16, and enabled on 2.17", async ({
  phone,
  backend,
}) => {
  await phone.set("Firmware 2.16");
  await openPage(phone, "Security");
  await phone.sees("Needs firmware 2.17 or later. This cover has 2.16.");
  expect(await phone.role("switch", "Double-click").isDisabled()).toBe(true);

  await phone.set("Firmware 2.16", false);
  await phone.tap("Check firmware");
  await phone.sees("Firmware 2.17, dated Sep 14, 2026");
  await phone.role("switch", "Double-click").click();
  await expect.poll(() => phone.cover()).toMatchObject({ config: { doubleClick: true } });
  await expect
    .poll(() => backend.database.query("select from vehicles where firmware = '2.16'"))
    .toMatchObject({ rowCount: 0 });
});

test("acceptance 8: a cover left open brings a reminder after 15 min, and one closed first doesn't", async ({
  phone,
}) => {
  const leaveOpen = async (percent) => {
    await phone.tap("Open");
    await phone.untilOpenBy(percent);
    await phone.tap("Pause");
    await phone.sees("Paused");
  };
  await openPage(phone, "Security");
  await phone.set("Offline");
  await phone.role("radio", "15 min").click();
  await phone.tap("Back");
  await leaveOpen(3);
  await phone.tap("Close");
  await phone.sees("Closed");
  await phone.work("+15 min");

  await leaveOpen(40);
  await phone.tap("Back");
  for (const step of ["+5 min", "+5 min"]) await phone.work(step);
  expect((await phone.system()).shown).toEqual([]);
  await phone.work("+5 min");
  await phone.work(/^Ranch truck: cover/);
  await phone.sees("Paused");
});

test("a reminder says when notifications are denied", async ({ phone }) => {
  await phone.set("Notifications denied");
  await openPage(phone, "Security");
  await phone.role("radio", "30 min").click();
  expect(await phone.role("alert").innerText()).toContain("Notifications are off");
});

test("a new Bluetooth PIN has 6 digits, is confirmed, differs, and keeps its zeros", async ({ phone }) => {
  await openPage(phone, "Security");
  await phone.tap("Change Bluetooth PIN");
  for (const [old, pin, repeated, outcome] of [
    ["123456", "12345", "12345", "The PIN has 6 digits"],
    ["123456", "123456", "123456", "Choose a PIN that differs from the old one"],
    ["123456", "000042", "000043", "The PINs don't match"],
    ["999999", "000042", "000042", "That PIN is not right"],
    ["123456", "000042", "000042", "Bluetooth PIN changed"],
  ]) {
    await phone.submit({ "Old PIN": old, "New PIN": pin, "Confirm PIN": repeated }, "Change PIN");
    await phone.sees(outcome);
  }
  await phone.restart();
  await phone.sees("Connected · Closed");
  expect((await phone.cover()).pin).toBe("000042");
});

test("remotes are paired and cleared, and Bluetooth is disabled, each as asked", async ({ phone }) => {
  await openPage(phone, "Security");
  await phone.tap("Pair remote");
  await phone.sees(/(30|2\d) s left/);
  await phone.work("+1 min");
  await phone.seesNo(/\d s left/);

  for (const button of ["Clear remotes", "Cancel"]) await phone.tap(button);
  expect((await phone.cover()).remotes).toBe(3);
  for (const button of ["Clear remotes", "Clear remotes", "Disable Bluetooth", "Disable Bluetooth"])
    await phone.tap(button);
  await phone.role("button", /^Ranch truck.*Bluetooth off/).waitFor();
  expect(await phone.cover()).toMatchObject({ remotes: 0, config: { bluetoothEnabled: false } });
});

test("acceptance 9: a water alert pops up once the cover stops, once, and is listed until dismissed", async ({
  phone,
}) => {
  await phone.reachControl();
  await phone.tap("Open");
  await phone.set("Alert: water blocked");
  expect(await phone.role("alertdialog").count()).toBe(0);
  await phone.tap("Pause");
  await phone.tap("OK");
  await phone.sees("1 active alert");

  await phone.restart();
  await phone.tap(/^Ranch truck.*Connected/);
  await phone.tap("Maintenance");
  await phone.sees("Water blocked in the canister area");
  await phone.tap("Dismiss");
  await phone.sees("No active alerts");
});

test("acceptance 10: Share log opens the share sheet on a .txt with the entries", async ({ phone }) => {
  await openPage(phone, "Maintenance");
  for (const counter of ["Open/close cycles: 1,284", "White bar hours: 42.5", "Red bar hours: 118.4"]) {
    await phone.role("img", counter).waitFor();
  }
  await phone.tap("Share log");
  const sharedFile = {
    name: expect.stringMatching(/\.txt$/),
    text: expect.stringContaining("boot  first power-up"),
  };
  await expect.poll(() => phone.system()).toMatchObject({ sharedFile });
});
