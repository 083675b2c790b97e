import { expect } from "vitest";
import { PASSWORD, resetCodesIn } from "../server/Caller";
import { test } from "./fixtures";

async function lockedTruckOwner(phone) {
  await phone.reachControl();
  await phone.tap("Back");
  await phone.tab("Account");
  await phone.tap("App PIN");
  await phone.submit({ "New app PIN": "2468", "Confirm PIN": "2468" }, "Set PIN");
  await phone.sees("App PIN saved");
}

test("acceptance 12: a deleted account is signed out, leaves nothing on the phone, and can't sign in", async ({
  phone,
}) => {
  await lockedTruckOwner(phone);
  await phone.tap("Delete account");
  await phone.submit({ "Type DELETE to confirm": "yes" }, "Delete account");
  await phone.sees("Type DELETE, in capitals");
  await phone.submit({ "Type DELETE to confirm": "DELETE" }, "Delete account");
  await phone.signIn();
  await phone.sees("Wrong email or password");
  expect(await phone.stored()).toEqual({ "storage/signed-in": '{"state":{"user":null},"version":1}' });
  expect((await phone.cover()).connected).toBe(false);
});

test("a forgotten password is reset with the mailed code, by the keyboard alone", async ({
  phone,
  backend,
}) => {
  await phone.signUp();
  await phone.tab("Account");
  for (const button of ["Sign out", "Sign out", "Forgot password"]) await phone.tap(button);
  await phone.submit({ Email: phone.email }, "Send code");
  await expect.poll(() => resetCodesIn(backend.inbox, phone.email)).toHaveLength(1);
  const [code] = resetCodesIn(backend.inbox, phone.email);
  await phone.bench.getByText(code).waitFor();

  await phone.fill({ Code: code });
  await phone.page.keyboard.press("Enter");
  await phone
    .role("textbox", "New password")
    .and(phone.app.locator(":focus"))
    .pressSequentially("a-brand-new-one\n");
  await phone.tap("Skip");
  await phone.tab("Account");
  await phone.tap("Change password");
  await phone.submit({ "Current password": PASSWORD, "New password": PASSWORD }, "Change password");
  await phone.sees("The current password is not right");
  await phone.submit({ "Current password": "a-brand-new-one" }, "Change password");
  await phone.sees("Password changed");
});

test("the lock comes after 5 minutes away, hides everything, and makes a tapped notification wait", async ({
  phone,
}) => {
  await lockedTruckOwner(phone);
  await phone.goAway(1);
  await phone.sees("Account");
  await phone.work("Fob: open");
  await phone.role("button", "Pause").waitFor();
  await phone.set("App in background");
  await phone.work("Hit an obstacle");
  await phone.work("+5 min");
  await phone.work(/^Ranch truck: obstacle/);

  await phone.sees("Locked");
  expect(await phone.app.innerText()).not.toMatch(/Ranch|@|Account/);
  expect((await phone.cover()).connected).toBe(false);
  await phone.submit({ "App PIN": "2468" }, "Unlock");
  await phone.sees("Obstacle detected");
});

test("five wrong PINs sign out, though the app restarts between them", async ({ phone }) => {
  await lockedTruckOwner(phone);
  for (const outcome of [
    /4 tries left/,
    /3 tries left/,
    /2 tries left/,
    /1 try left/,
    /signed out after 5 wrong PINs/,
  ]) {
    await phone.restart();
    await phone.submit({ "App PIN": "1111" }, "Unlock");
    await phone.sees(outcome);
  }
  expect(Object.keys(await phone.stored()).sort()).toEqual([
    expect.stringMatching(/^keychain\/cover-pin/),
    "storage/signed-in",
  ]);
});

test("a biometric unlocks, a failed one leaves the PIN, and changing the lock asks for it", async ({
  phone,
}) => {
  await lockedTruckOwner(phone);
  await phone.role("switch", "Biometric unlock").click();
  await phone.submit({ "App PIN": "2468" }, "Continue");
  await expect.poll(() => phone.role("switch", "Biometric unlock").isChecked()).toBe(true);
  await phone.restart();
  await phone.sees("Ranch truck");

  await phone.set("Biometric fails");
  await phone.restart();
  await phone.submit({ "App PIN": "2468" }, "Unlock");
  await phone.tab("Account");
  await phone.tap("App PIN");
  expect(await phone.role("button", "Remove PIN").count()).toBe(0);
  await phone.submit({ "App PIN": "2468" }, "Continue");
  await phone.tap("Remove PIN");
  await phone.sees("App PIN removed");
  await phone.restart();
  await phone.tap("Sign out");
  await phone.sees("Bedroll");
});

test("Extras open in the browser or the player, and offline they are listed but need a connection", async ({
  phone,
}) => {
  await phone.signUp();
  await phone.tab("Extras");
  await phone.tap("Covers and accessories");
  expect(await phone.app.getByRole("heading", { level: 2 }).count()).toBe(7);
  await phone.set("Videos fail");
  await phone.tap("Wiring the light bars");
  await phone.sees(/won't play here/);
  await phone.tap("Open in browser");
  expect((await phone.system()).activity).toEqual([
    "Browser: https://youtu.be/bedroll0002",
    "Browser: https://bedroll.example/shop",
  ]);

  await phone.set("Offline");
  await phone.restart();
  await phone.tab("Extras");
  await phone.tap("Covers and accessories");
  await phone.sees(/needs connection/);
});

test("a dealer is found, called and driven to", async ({ phone }) => {
  await phone.signUp();
  await phone.tab("Services");
  await phone.tap("Find dealers");
  await phone.role("searchbox").fill("sao paulo");
  await expect.poll(() => phone.role("button", /^Call/).count()).toBe(1);
  await phone.tap("Call Capotas Paulista");
  await phone.tap("Directions to Capotas Paulista");
  expect((await phone.system()).activity).toEqual([
    "Directions: -23.5505, -46.6333",
    "Call: +55 11 5555 0163",
  ]);
});

test("a contact message that fails is kept, can go by email, and is cleared once sent", async ({
  phone,
  backend,
}) => {
  await phone.signUp();
  await phone.tab("Services");
  await phone.tap("Contact us");
  await phone.set("Offline");
  await phone.submit({ Subject: "Squeak", Message: "Left rail" }, "Send");
  await phone.sees(/^Offline\. /);
  await phone.tap("Use my email app");
  expect((await phone.system()).activity).toEqual(["Email to support@bedroll.example: Squeak: Left rail"]);

  await phone.set("Offline", false);
  for (const button of ["Back", "Contact us", "Send", "Contact us"]) await phone.tap(button);
  expect(backend.inbox.mails[0]).toMatchObject({ subject: "Squeak", text: "Left rail\n" });
  expect(await phone.role("textbox", "Message").inputValue()).toBe("");
});
