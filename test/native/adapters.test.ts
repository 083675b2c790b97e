import { backgroundJob } from "@bedroll/app/Native/backgroundJob";
import { biometrics } from "@bedroll/app/Native/biometrics";
import { crypto } from "@bedroll/app/Native/crypto";
import { handoff } from "@bedroll/app/Native/handoff";
import { keyValue } from "@bedroll/app/Native/keyValue";
import { network } from "@bedroll/app/Native/network";
import { notifier } from "@bedroll/app/Native/notifier";
import { presence } from "@bedroll/app/Native/presence";
import { createSecrets } from "@bedroll/app/Native/secrets";
import { views } from "@bedroll/app/Native/views";
import { render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { createElement } from "react";
import { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from "react-native";
import { WebView } from "react-native-webview";
import { expoModules } from "./fakeExpoModules";

const android = Platform.OS === "android";
const NOTICE = {
  id: "reminder:1",
  title: "Left open",
  body: "Close it",
  target: { kind: "reminder", vehicleId: "1" },
};
const { scheduleNotificationAsync, cancelScheduledNotificationAsync } = expoModules.ExpoNotificationScheduler;

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => jest.clearAllMocks());

test("a reminder is scheduled with a typed date trigger, and an overdue one is shown at once", async () => {
  const timestamp = Date.now() + 60_000;
  await notifier.schedule(NOTICE, timestamp);
  await notifier.schedule(NOTICE, Date.now() - 1);
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      NOTICE.id,
      { title: "Left open", data: NOTICE.target },
      { type: "date", timestamp, channelId: "reminder" },
    ],
    [NOTICE.id, {}, android ? { type: "channel", channelId: "reminder" } : null],
  ]);
});

test("a cancel waits for the schedule before it, and also takes a shown notification away", async () => {
  void notifier.schedule(NOTICE, Date.now() + 60_000);
  await notifier.cancel(NOTICE.id);
  const [cancelled, scheduled] = [cancelScheduledNotificationAsync, scheduleNotificationAsync].map(
    ({ mock }) => mock.invocationCallOrder.at(-1),
  );
  expect(cancelled).toBeGreaterThan(scheduled);
  expect(expoModules.ExpoNotificationPresenter.dismissNotificationAsync).toHaveBeenCalledWith(NOTICE.id);
});

test("Android gets a channel before the permission prompt", async () => {
  expoModules.ExpoNotificationPermissionsModule.requestPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  expect(await notifier.askPermission()).toBe("denied");
  expect(expoModules.ExpoNotificationChannelManager.setNotificationChannelAsync).toHaveBeenCalledTimes(
    android ? 1 : 0,
  );
});

test("the tap that launched the app is delivered, and cleared", () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = expoModules.ExpoNotificationsEmitter;
  const content = android ? { dataString: JSON.stringify(NOTICE.target) } : { data: NOTICE.target };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
  const listener = jest.fn();
  notifier.onTap(listener);
  expect(listener.mock.calls).toEqual([[NOTICE.target]]);
  expect(clearLastNotificationResponse).toHaveBeenCalled();
});

test("each secret has its own service, and a new install wipes those of the last", async () => {
  const { entries } = NativeModules.RNKeychainManager;
  entries.set("another-library", {});
  const secrets = createSecrets(keyValue);
  await Promise.all([secrets.set("a", "1"), secrets.set("b", "2")]);
  expect([await createSecrets(keyValue).get("a"), await secrets.get("c"), await secrets.names()]).toEqual([
    "1",
    null,
    ["a", "b"],
  ]);

  keyValue.keys().forEach(keyValue.remove);
  expect(await createSecrets(keyValue).get("a")).toBeNull();
  expect([...entries.keys()]).toEqual(["another-library"]);
});

test("only the background counts as leaving the screen", () => {
  setAppState("active");
  const listener = jest.fn();
  presence.onChange(listener);
  ["inactive", "active", "inactive", "background", "inactive", "active"].forEach(setAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("the biometric prompt waits for the app to be active, refuses the passcode, and never throws", async () => {
  const { authenticateAsync } = expoModules.ExpoLocalAuthentication;
  setAppState("inactive");
  const confirming = biometrics.confirm("Unlock");
  expect(await biometrics.available()).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
  setAppState("active");
  expect(await confirming).toBe(true);
  expect(authenticateAsync.mock.calls).toMatchObject([[{ disableDeviceFallback: true }]]);
  authenticateAsync.mockRejectedValueOnce(new Error("No sensor"));
  expect(await biometrics.confirm("Unlock")).toBe(false);
});

test("the network is watched without calling anyone", async () => {
  const fetch = (globalThis.fetch = jest.fn());
  const listener = jest.fn();
  network.watch(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  for (const isConnected of [false, null, true])
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "wifi", isConnected });
  expect(listener.mock.calls.slice(-3)).toEqual([[false], [true], [true]]);
  expect(fetch).not.toHaveBeenCalled();
});

test("a log can be shared twice under one name, and erased", async () => {
  await handoff.shareFile("log.txt", "The first, which is longer");
  await handoff.shareFile("log.txt", "The second");
  const [uri, options] = expoModules.ExpoSharing.shareAsync.mock.lastCall;
  expect([uri, options.mimeType]).toEqual([expect.stringMatching(/^file:.*log\.txt$/), "text/plain"]);
  expect(await new File(uri).text()).toBe("The second");
  await handoff.eraseSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

test("calls, emails and directions keep people's text out of the address's own syntax", async () => {
  Linking.openURL.mockImplementation(
    async (url) => url.startsWith("geo:") && Promise.reject(new Error("No maps app")),
  );
  await handoff.call("+44 (0)20 7946-0018 ext. 12");
  await handoff.email("help@example.test", "Hi&bcc=x", "One\nTwo");
  await handoff.directions(1e-7, -46.6);
  expect([0, 1, -1].map((at) => Linking.openURL.mock.calls.at(at)[0])).toEqual([
    "tel:+442079460018,12",
    "mailto:help@example.test?subject=Hi%26bcc%3Dx&body=One%0ATwo",
    expect.stringMatching(android ? /google.*=0.000000,-46.600000$/ : /apple.*=0.000000,-46.600000$/),
  ]);
});

test("the background job is registered at the shortest interval", async () => {
  backgroundJob.define(async () => {});
  await backgroundJob.start();
  expect(expoModules.ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith("check-news", {
    minimumInterval: 15,
  });
});

test("hashes are SHA-256, in hexadecimal", async () => {
  expect(await crypto.sha256("abc")).toMatch(/^ba7816bf\w{56}$/);
});

test("the video player's page is our own, with an https origin", () => {
  render(createElement(views.Video, { youtubeId: "abc_DEF-123", width: 320, height: 180 }));
  expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({
    baseUrl: "https://com.bedroll.app",
    html: expect.stringContaining("abc_DEF-123"),
  });
});
