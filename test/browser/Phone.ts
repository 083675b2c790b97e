import { randomUUID } from "node:crypto";
import escapeRegExp from "lodash/escapeRegExp.js";
import { PASSWORD } from "../server/Caller";

export const SERIALS = ["BR-24A0172", "BR-24A0388", "BR-25C1049"];
const exactly = (name) => ({ name, exact: true });

/** The preview in a browser, worked as a person would: by the names that a screen reader would say. */
export class Phone {
  /** Everything that the page logged as a warning or an error. */
  complaints = [];
  email = `${randomUUID().slice(0, 8)}@example.test`;

  static async open(browser, address, options = {}) {
    const context = await browser.newContext({
      viewport: { width: 1280, height: 900 },
      colorScheme: "dark",
      ...options,
    });
    context.setDefaultTimeout(15_000);
    const phone = new Phone(await context.newPage());
    await phone.page.goto(address, { timeout: 120_000 });
    return phone;
  }

  constructor(page) {
    this.page = page;
    this.app = page.getByRole("region", exactly("Phone"));
    this.bench = page.getByRole("complementary", exactly("Workbench"));
    page.on("pageerror", (error) => this.complaints.push(error.stack));
    page.on("console", (message) => {
      // The browser itself logs every refusal by the server.
      const isOurs = !message.text().startsWith("Failed to load resource");
      if (isOurs && ["warning", "error"].includes(message.type())) this.complaints.push(message.text());
    });
  }

  role(role, name) {
    // A row's note follows its name, after a comma.
    const pattern = typeof name === "string" ? new RegExp(`^${escapeRegExp(name)}(,|$)`) : name;
    return this.app.getByRole(role, { name: pattern });
  }

  text(text) {
    return this.app
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.app.locator(":not([aria-hidden=true] *)"));
  }

  sees(text) {
    return this.text(text).first().waitFor();
  }

  seesNo(text) {
    return this.text(text).first().waitFor({ state: "detached" });
  }

  tap(name) {
    return this.role("button", name).click();
  }

  tab(name) {
    return this.role("tab", new RegExp(`^${name}`)).click();
  }

  async fill(fields) {
    for (const [label, text] of Object.entries(fields)) await this.role("textbox", label).fill(text);
  }

  async submit(fields, button) {
    await this.fill(fields);
    await this.tap(button);
  }

  async drag(from, to) {
    const { mouse } = this.page;
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(to.x, to.y, { steps: 12 });
    await mouse.up();
  }

  async position() {
    return Number(await this.role("progressbar", "Cover position").getAttribute("aria-valuenow"));
  }

  /** Presses a workbench button, without scrolling the phone out of a small window. */
  work(name) {
    return this.bench.getByRole("button", exactly(name)).dispatchEvent("click");
  }

  async set(name, on = true) {
    const box = this.bench.getByRole("checkbox", exactly(name));
    if ((await box.isChecked()) !== on) await box.dispatchEvent("click");
  }

  async goAway(minutes) {
    await this.set("App in background");
    if (minutes) await this.work(`+${minutes} min`);
    await this.set("App in background", false);
  }

  cover(index = 0) {
    return this.page.evaluate((index) => {
      const { memory, received, connected } = bedroll.covers[index];
      return { ...memory, received, connected };
    }, index);
  }

  system() {
    return this.page.evaluate(() => bedroll.system.getState());
  }

  /** All that the app has in phone storage and the keychain. */
  stored() {
    return this.page.evaluate(() =>
      Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.includes("/"))),
    );
  }

  untilOpenBy(percent) {
    return this.page.waitForFunction(
      (percent) => bedroll.covers.some(({ connected, memory }) => connected && memory.pos >= percent),
      percent,
    );
  }

  untilLive() {
    return this.role("img", "Connected").waitFor();
  }

  restart() {
    return this.page.reload();
  }

  async signUp() {
    await this.tap("Create account");
    await this.submit({ Email: this.email, Password: PASSWORD }, "Create account");
    await this.tap("Skip");
  }

  signIn(password = PASSWORD) {
    return this.submit({ Email: this.email, Password: password }, "Sign in");
  }

  async addCover(name = "Ranch truck", index = 0) {
    await this.tap("Add cover");
    await this.tap(`Bedroll ${SERIALS[index]}`);
    await this.submit({ "Bluetooth PIN": "123456" }, "Connect");
    await this.submit({ "Vehicle name": name }, "Save");
    await this.untilLive();
  }

  /** From a fresh install to live controls. */
  async reachControl() {
    await this.signUp();
    await this.addCover();
  }

  close() {
    return this.page.context().close();
  }
}
