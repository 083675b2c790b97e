import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { TEST_LOGIN } from "../../dev/server/seed";
import { runExpo } from "../runExpo";

const PRODUCTION = {
  APP_VARIANT: "production",
  EXPO_PUBLIC_API_URL: "https://api.bedroll.example",
  EXPO_PUBLIC_SUPPORT_EMAIL: "support@bedroll.example",
};
const scratch = mkdtempSync(join(tmpdir(), "bedroll-release-"));
const read = (...path) => readFileSync(join(scratch, ...path), "utf8");
afterAll(() => rmSync(scratch, { recursive: true }));

test.each([
  ["EXPO_PUBLIC_API_URL", ""],
  ["EXPO_PUBLIC_API_URL", "http://api.bedroll.example"],
  ["EXPO_PUBLIC_SUPPORT_EMAIL", ""],
])("a production build refuses %s=%j", async (name, value) => {
  const args = ["export", "--output-dir", join(scratch, "refused")];
  const building = runExpo("bedroll-app", args, { ...PRODUCTION, [name]: value });
  await expect(building).rejects.toThrow(`A production build needs ${name}`);
});

test("the development variant has its own name and id, and may use http", async () => {
  const settings = { APP_VARIANT: "development", EXPO_PUBLIC_API_URL: "http://localhost:4000" };
  const config = JSON.parse(await runExpo("bedroll-app", ["config", "--json"], settings));
  expect(config).toMatchObject({ name: "Bedroll Dev", android: { package: "com.bedroll.app.dev" } });
});

describe("the exported bundles", () => {
  beforeAll(() =>
    runExpo(
      "bedroll-app",
      ["export", "--clear", "--source-maps", "--output-dir", join(scratch, "dist")],
      PRODUCTION,
    ),
  );

  test.each(["ios", "android"])(
    "for %s hold the real adapters, five fonts, and nothing from dev/ or test/",
    (platform) => {
      const { bundle, assets } = JSON.parse(read("dist/metadata.json")).fileMetadata[platform];
      const { sources } = JSON.parse(read("dist", `${bundle}.map`));
      const ownFolders = sources
        .filter((path) => path.startsWith("/") && !path.includes("node_modules"))
        .map((path) => path.split("/")[1]);
      expect(new Set(ownFolders)).toEqual(new Set(["bedroll-app", "contract"]));
      expect(sources).toContain("/bedroll-app/Native/ble/coverLink.ts");
      expect(sources.filter((path) => path.endsWith("node_modules/react/index.js"))).toHaveLength(1);

      const held = [PRODUCTION.EXPO_PUBLIC_API_URL, TEST_LOGIN.password, "dev-push-token"].filter((text) =>
        read("dist", bundle).includes(text),
      );
      expect(held).toEqual([PRODUCTION.EXPO_PUBLIC_API_URL]);
      expect(assets.filter(({ ext }) => ext === "ttf")).toHaveLength(5);
      console.log(
        `${platform}: ${(statSync(join(scratch, "dist", bundle)).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
      );
    },
  );
});

describe("the generated native projects", () => {
  beforeAll(() => {
    for (const part of ["app.config.ts", "package.json", "assets"])
      cpSync(join("bedroll-app", part), join(scratch, "app", part), { recursive: true });
    symlinkSync(resolve("node_modules"), join(scratch, "node_modules"));
    return runExpo(
      join(scratch, "app"),
      ["prebuild", "--no-install", "--template", resolve("node_modules/expo/template.tgz")],
      PRODUCTION,
    );
  });

  test("Info.plist explains Bluetooth and Face ID, asks for nothing else in a release, and allows no plain http", () => {
    const plist = read("app/ios/Bedroll/Info.plist").replace(/>\s+</g, "><");
    expect(
      [...plist.matchAll(/<key>(\w+)UsageDescription<\/key><string>(.*?)</g)].map((match) => match.slice(1)),
    ).toEqual([
      ["NSBluetoothAlways", "Bedroll uses Bluetooth to open and close your truck's bed cover."],
      ["NSFaceID", "Bedroll uses Face ID to unlock the app."],
      ["NSLocalNetwork", expect.stringContaining("Dev Launcher")],
    ]);
    expect(read("app/ios/Bedroll.xcodeproj/project.pbxproj")).toContain(
      "Strip Local Network Keys for Release",
    );
    expect(
      plist
        .match(/UIBackgroundModes<\/key><array>(.*?)<\/array>/)[1]
        .match(/[\w-]+(?=<\/)/g)
        .sort(),
    ).toEqual(["bluetooth-central", "processing"]);
    expect(plist).toContain("<key>NSAllowsArbitraryLoads</key><false/>");
  });

  test("AndroidManifest.xml has only the permissions in use, no backup and no plain http", () => {
    const manifest = read("app/android/app/src/main/AndroidManifest.xml");
    const kept = manifest.match(/<uses-permission[^>]*>/g).filter((tag) => !tag.includes('"remove"'));
    const permissions = Object.fromEntries(kept.map((tag) => [tag.match(/permission\.(\w+)/)[1], tag]));
    expect(permissions).toEqual({
      ACCESS_COARSE_LOCATION: expect.stringContaining('maxSdkVersion="30"'),
      ACCESS_FINE_LOCATION: expect.stringContaining('maxSdkVersion="30"'),
      BLUETOOTH_SCAN: expect.stringContaining("neverForLocation"),
      ...Object.fromEntries(
        [
          "BLUETOOTH",
          "BLUETOOTH_ADMIN",
          "BLUETOOTH_CONNECT",
          "INTERNET",
          "SCHEDULE_EXACT_ALARM",
          "USE_BIOMETRIC",
          "USE_FINGERPRINT",
          "VIBRATE",
        ].map((name) => [name, expect.any(String)]),
      ),
    });
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).not.toContain("usesCleartextTraffic");
  });

  test("Android gets the adaptive icon, the notification icon and the splash", () => {
    const drawn = readdirSync(join(scratch, "app/android/app/src/main/res"), { recursive: true }).join();
    expect(
      ["ic_launcher_foreground", "ic_launcher_monochrome", "notification_icon", "splashscreen_logo"].filter(
        (name) => !drawn.includes(name),
      ),
    ).toEqual([]);
  });
});
