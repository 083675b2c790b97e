import { fork } from "node:child_process";
import { once } from "node:events";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { FakeCover } from "../fakes/FakeCover";
import { factoryMemory } from "../fakes/Firmware";
import { systemClock } from "@bedroll/app/helper/systemClock";

const PATIENT = { timeout: 20_000 };
const sees = (text) => screen.findByText(text, {}, PATIENT);
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
const goBack = () =>
  Platform.OS === "android" ? act(() => DeviceEventEmitter.emit("hardwareBackPress")) : tap("Back");

/** Text outside <Text>, which a browser shows and a phone refuses. */
function strayText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(strayText);
}

async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name }, PATIENT);
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
  fireEvent.press(control);
}

// The fake radio's timers must not outlive the test's modules.
const stops = [];
const world = { ...systemClock, after: (ms, run) => (stops.push(systemClock.after(ms, run)), stops.at(-1)) };
const cover = new FakeCover(factoryMemory("BR-1"), world);
let backend;

beforeAll(async () => {
  backend = fork("test/native/serveBackend.ts", { execArgv: ["--import", "tsx"] });
  [process.env.EXPO_PUBLIC_API_URL] = await once(backend, "message");
  setUpTests();
  NativeModules.BlePlx.reset([cover], world);
});
afterAll(() => {
  stops.forEach((stop) => stop());
  backend.disconnect();
});

test("the release entry does the main job, and draws every page, with only native modules faked", async () => {
  const complaints = [];
  for (const level of ["warn", "error"])
    jest.spyOn(console, level).mockImplementation((text) => complaints.push(text));
  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@bedroll/app");
  const App = register.mock.lastCall[1]();
  render(<App />);

  await tap("Create account");
  await type("Email", "owner@example.test");
  await type("Password", "tailgate-down-42");
  for (const button of ["Create account", "Skip", "Add cover", /^Bedroll BR-1/]) await tap(button);
  await type("Bluetooth PIN", "123456");
  await tap("Connect");
  await type("Vehicle name", "Ranch truck");
  await tap("Save");

  await sees("Closed");
  await tap("Open");
  await waitFor(() => expect(cover.memory.pos).toBeGreaterThan(25), PATIENT);
  await tap("Pause");
  await sees("Paused");
  cover.onActivity = () => cover.memory.motion === "closing" && cover.firmware.hitObstacle();
  await tap("Close");
  await sees("Obstacle detected");
  const evenWhenSilenced = { ignoreAndroidSystemSettings: true, enableVibrateFallback: true };
  expect(NativeModules.RNHapticFeedback.triggerPattern.mock.calls).toEqual([
    [expect.any(Array), evenWhenSilenced],
  ]);

  for (const page of ["Light settings", "Maintenance", "Accessibility", "Device info", "Troubleshooting"]) {
    await tap(page);
    await screen.findByRole("heading", { name: page });
    await goBack();
  }
  await tap("Security");
  await tap("Clear remotes");
  await sees("Clear all remotes for Ranch truck?");
  await (Platform.OS === "android" ? goBack() : tap("Cancel"));
  await sees("Key fobs");
  await goBack();
  await goBack();

  // Android can destroy the activity and keep the JavaScript, so the app is mounted again.
  screen.unmount();
  await waitFor(() => expect(cover.connected).toBe(false), PATIENT);
  render(<App />);
  await sees("Connected · Stopped");

  for (const [tab, ...pages] of [
    ["Extras", "Wiring the light bars"],
    ["Services", /^Find dealers/, /^Contact us/],
    ["News", /first hard freeze/],
    ["Account", "Change password", /^App PIN/, "Delete account"],
  ]) {
    await tap(tab, "tab");
    for (const page of pages) await tap(page).then(goBack);
  }
  await tap("Sign out");
  await tap("Sign out");
  await sees("Forgot password");

  const { entries } = NativeModules.RNKeychainManager;
  expect([...entries.values()]).toMatchObject([
    { password: "123456", accessible: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  ]);
  expect(NativeModules.BlePlx.misuse).toEqual([]);
  // Both come of the test renderer: radio events fall outside act(), and no view has a native handle.
  expect(complaints.filter((text) => !/act\(|node handle/.test(text))).toEqual([]);
});
