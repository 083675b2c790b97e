import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import XMLHttpRequest from "xhr2";
import "./fakeExpoModules";
import { FakeBlePlx } from "./FakeBlePlx";

// Under Jest, MMKV keeps its data in memory, but it still imports Nitro.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const entries = new Map();
const granted = new Set();
const emitter = { addListener() {}, removeListeners() {} };

const FAKES = {
  BlePlx: new FakeBlePlx(Platform.OS, (event, body) => DeviceEventEmitter.emit(event, body)),
  RNHapticFeedback: { trigger: jest.fn(), triggerPattern: jest.fn() },
  RNCWebViewModule: {},
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  },
  RNKeychainManager: {
    entries,
    setGenericPasswordForOptions: async (options, _username, password) =>
      entries.set(options.service, { ...options, password }),
    getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
    getAllGenericPasswordServices: async () => [...entries.keys()],
  },
  PermissionsAndroid: {
    granted,
    checkPermission: async (permission) => granted.has(permission),
    requestMultiplePermissions: jest.fn(async (permissions) =>
      permissions.forEach((name) => granted.add(name)),
    ),
  },
};
Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(FAKES));

Object.assign(globalThis, { XMLHttpRequest });
Object.defineProperty(Platform, "Version", {
  value: Platform.OS === "android" ? 34 : "18.0",
  configurable: true,
});
