const FRAME = Buffer.from('{"cmd":"auth","pin":"493817","id":1}');
const SECRETS = [
  "493817",
  "Zk3vQ9xT-1bYpLw_8RnA5sUe2HdJ7mCo0gViXq4WtKz",
  "AA:BB:CC:DD:EE:01",
  FRAME.toString(),
  FRAME.toString("base64"),
  FRAME.subarray(20).toString("base64"),
  FRAME.toString("hex"),
  [...FRAME].join(","),
  encodeURIComponent(FRAME.toString()),
];

// Time still passes, but the SDK's timers end with the file.
jest.useFakeTimers({ advanceTimers: true });

/** Starts the real SDK afresh, and collects all that it hands to its native side. */
function start(dsn) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  const sent = [];
  const native = {
    initNativeSdk: async () => true,
    captureEnvelope: async (bytes) => sent.push(Buffer.from(bytes, "base64").toString()),
    addBreadcrumb: (crumb) => sent.push(JSON.stringify(crumb)),
  };
  const value = new Proxy(native, { get: (known, name) => known[name] ?? (async () => null) });
  Object.defineProperty(jest.requireActual("react-native").NativeModules, "RNSentry", {
    value,
    configurable: true,
  });
  const { crashReports } = jest.requireActual("@bedroll/app/Native/crashReports");
  return {
    crashReports,
    flush: () =>
      jest
        .requireActual("@sentry/react-native")
        .close()
        .then(() => sent.join("\n")),
  };
}

beforeEach(() => {
  globalThis.__DEV__ = false;
});

test("a report carries the firmware and the codes, and no PIN, token, address or frame in any encoding", async () => {
  jest.spyOn(console, "log").mockImplementation(() => {});
  const { crashReports, flush } = start("https://key@127.0.0.1/1");
  crashReports.setFirmware("2.17");
  crashReports.report(new Error("Bluetooth: pairingFailed 401 5 137"));
  for (const secret of SECRETS) {
    console.log(secret);
    crashReports.report(new Error(`Cannot write ${secret} now`, { cause: new Error(secret) }));
    crashReports.report({ config: { secret } });
  }

  const sent = await flush();
  expect(sent).toContain('"firmware":"2.17"');
  expect(sent).toContain("Bluetooth: pairingFailed 401 5 137");
  expect(sent.match(/"value":"Cannot write …( now)?"/g)).toHaveLength(SECRETS.length);
  expect(SECRETS.filter((secret) => sent.includes(secret))).toEqual([]);
});

test("without a DSN nothing is sent, and nothing throws", async () => {
  const { crashReports, flush } = start("");
  crashReports.setFirmware("2.17");
  crashReports.report(new Error("Anything"));
  expect(await flush()).toBe("");
});
