import { PASSWORD } from "../server/Caller";
import { SERIALS } from "./Phone";

/** Each tour walks through screens and states, and calls `stop(name)` at every one. */
export const TOURS = {
  async "first run"(phone, stop) {
    await phone.sees("Bedroll");
    await stop("sign-in");
    await phone.tap("Forgot password");
    await stop("forgot-password");
    await phone.submit({ Email: phone.email }, "Send code");
    await phone.sees("Check your email");
    await stop("reset-password");
    await phone.tap("Back");
    await phone.tap("Back");
    await phone.tap("Create account");
    await phone.submit({ Email: "not an email", Password: "short" }, "Create account");
    await stop("sign-up");
    await phone.submit({ Email: phone.email, Password: PASSWORD }, "Create account");
    await phone.sees("App lock");
    await stop("lock-setup");
    await phone.tap("Skip");
    await phone.sees("No covers yet");
    await stop("garage-empty");
    await phone.set("Permission denied");
    await phone.tap("Add cover");
    await stop("add-denied");
    await phone.set("Permission denied", false);
    await phone.sees("Covers nearby");
    await stop("add-scan");
    await phone.tap(`Bedroll ${SERIALS[0]}`);
    await phone.submit({ "Bluetooth PIN": "000000" }, "Connect");
    await phone.sees("That PIN is not right");
    await stop("add-pin");
    await phone.submit({ "Bluetooth PIN": "123456" }, "Connect");
    await phone.fill({ "Vehicle name": "The long-bed diesel, number 12" });
    await stop("add-name");
    await phone.tap("Save");
    await phone.untilLive();
    await stop("control-closed");
    await phone.tap("Back");
    await phone.addCover("Ranch truck", 1);
    await phone.tap("Back");
    await stop("garage");
    await phone.tap("Options for Ranch truck");
    await stop("garage-menu");
    await phone.tap("Rename");
    await stop("garage-rename");
  },

  async control(phone, stop) {
    await phone.reachControl();
    await phone.role("switch", "Red bar").click();
    await phone.role("switch", "White bar").click();
    await phone.tap("Open");
    await phone.untilOpenBy(48);
    await phone.tap("Pause");
    await stop("control");
    await phone.tap("Close");
    await phone.sees("Closing");
    await phone.work("Hit an obstacle");
    await stop("control-obstacle");
    await phone.tap("Device info");
    await stop("device-info");
    await phone.work("Fob: open");
    await stop("moving-bar");
    await phone.tap("Back");
    await phone.work("Fob: close");
    await phone.set("Out of range");
    await phone.sees("Out of range");
    await stop("control-out-of-range");
    await phone.work("Fob: stop");
    await phone.set("Alert: motor failure");
    await phone.set("Out of range", false);
    await phone.role("alertdialog").waitFor();
    await stop("alert");
    await phone.tap("OK");
    await stop("control-motor-failure");
    for (const page of ["Light settings", "Maintenance", "Accessibility", "Troubleshooting"]) {
      await phone.tap(page);
      await stop(page.toLowerCase().replace(" ", "-"));
      await phone.tap("Back");
    }
    await phone.tap("Security");
    await phone.role("radio", "30 min").click();
    await stop("security");
    await phone.tap("Clear remotes");
    await stop("confirm");
    await phone.tap("Cancel");
    await phone.tap("Change Bluetooth PIN");
    await stop("change-pin");
  },

  async tabs(phone, stop) {
    await phone.signUp();
    await phone.tab("News");
    await phone.sees(/first hard freeze/);
    await stop("news");
    await phone.tap(/first hard freeze/);
    await stop("article");
    await phone.role("table").scrollIntoViewIfNeeded();
    await stop("article-table");
    await phone.tap("Back");
    await phone.work("Publish an article");
    await phone.page.waitForTimeout(1200);
    await phone.goAway();
    await phone.sees("New articles");
    await phone.set("Offline");
    await stop("news-offline");
    await phone.tab("Extras");
    await stop("extras-offline");
    await phone.set("Offline", false);
    await phone.sees("Online shop");
    await stop("extras");
    await phone.tap("Wiring the light bars");
    await stop("video");
    await phone.tap("Back");
    await phone.tab("Services");
    await stop("services");
    await phone.tap("Find dealers");
    await phone.sees("Capotas Paulista");
    await stop("dealers");
    await phone.tap("Back");
    await phone.tap("Contact us");
    await stop("contact");
    await phone.tap("Back");
    await phone.tab("Account");
    await stop("account");
    for (const page of ["Change password", "Delete account"]) {
      await phone.tap(page);
      await stop(page.toLowerCase().replace(" ", "-"));
      await phone.tap("Back");
    }
    await phone.tap("App PIN");
    await stop("app-pin");
    await phone.submit({ "New app PIN": "2468", "Confirm PIN": "2468" }, "Set PIN");
    await phone.sees("App PIN saved");
    await stop("toast");
    await phone.restart();
    await phone.sees("Locked");
    await stop("locked");
  },
};
