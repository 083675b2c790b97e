import type { ExpoConfig } from "expo/config";
import { withInfoPlist } from "expo/config-plugins";
import { version } from "./package.json";

const { APP_VARIANT = "production", EXPO_PUBLIC_API_URL = "", SENTRY_ORG, SENTRY_PROJECT } = process.env;

const VARIANTS: Record<string, { name: string; id: string; scheme: string }> = {
  development: { name: "Bedroll Dev", id: "com.bedroll.app.dev", scheme: "bedroll-dev" },
  production: { name: "Bedroll", id: "com.bedroll.app", scheme: "bedroll" },
};
const variant = VARIANTS[APP_VARIANT];
const isProduction = APP_VARIANT === "production";

if (!variant) throw new Error("APP_VARIANT must be development or production");
if (!(isProduction ? /^https:\/\/[^\s/]\S*$/ : /^https?:\/\/[^\s/]\S*$/).test(EXPO_PUBLIC_API_URL)) {
  throw new Error(
    `A ${APP_VARIANT} build needs EXPO_PUBLIC_API_URL, the API's ${isProduction ? "https " : ""}address`,
  );
}
if (isProduction && !process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.includes("@")) {
  throw new Error("A production build needs EXPO_PUBLIC_SUPPORT_EMAIL, the address that owners write to");
}

const NIGHT = "#121211";
const AMBER = "#FFB224";

const plugins: NonNullable<ExpoConfig["plugins"]> = [
  [
    "react-native-ble-plx",
    {
      neverForLocation: true,
      // To hear a move end, or meet an obstacle, from a pocket.
      modes: ["central"],
      bluetoothAlwaysPermission: "Bedroll uses Bluetooth to open and close your truck's bed cover.",
    },
  ],
  ["expo-local-authentication", { faceIDPermission: "Bedroll uses Face ID to unlock the app." }],
  ["expo-notifications", { icon: "./assets/notification-icon.png", color: AMBER, mode: APP_VARIANT }],
  ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 200, backgroundColor: NIGHT }],
  ["expo-dev-client", { addGeneratedScheme: !isProduction }],
  "expo-background-task",
];
// The plugin uploads source maps during the build, and fails the build when it can't.
if (SENTRY_ORG && SENTRY_PROJECT) {
  plugins.push(["@sentry/react-native/expo", { organization: SENTRY_ORG, project: SENTRY_PROJECT }]);
}

const config: ExpoConfig = {
  name: variant.name,
  slug: "bedroll",
  scheme: variant.scheme,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: variant.id,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NIGHT,
    },
    // A backup would restore the keychain's entries without their keys.
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins,
};

// expo-task-manager always declares background fetch, which the news check doesn't use.
export default withInfoPlist(config, (mod) => {
  mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
  return mod;
});
