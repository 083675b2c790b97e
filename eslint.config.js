import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const DEVICE_LIBRARIES = {
  regex:
    "^(react-native-(ble-plx|base64|keychain|mmkv|haptic-feedback|youtube-iframe|webview)|@react-native-community/netinfo|@sentry/.*|expo-(?!blur|font|image|status-bar).*)$",
  message: "Only Native/ imports device libraries. Go through a port.",
};
const STAND_INS = {
  regex: "(^|/)(dev|test|bench)(/|$)",
  message: "Product code never imports dev/, test/ or bench/.",
};
const REACT = { regex: "^(react|react-native|zustand)$", message: "This layer runs without React." };

/** Which of the app's folders each one may import. */
const BASE = ["Ports", "helper"];
const LOGIC = ["Account", "Api", "Cover", "Storage"];
const LAYERS = {
  Pages: ["hooks", "Components", "Providers", ...BASE],
  hooks: [...LOGIC, "Providers", ...BASE],
  Components: ["Providers", ...BASE],
  Providers: BASE,
  Account: [...LOGIC, ...BASE],
  Api: ["Storage", ...BASE],
  Cover: ["Storage", ...BASE],
  Storage: BASE,
  Native: BASE,
  Ports: [],
  helper: [],
};

const restrict = (files, ...patterns) => ({
  files,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [STAND_INS, ...patterns] }] },
});

function layerRule([folder, allowed]) {
  const barred = Object.keys(LAYERS).filter((other) => other !== folder && !allowed.includes(other));
  const oneWay = (depth) => ({
    // The protocol's names and constants are everyone's vocabulary.
    regex: `^(\\.\\./){${depth}}(${barred.join("|")})(?!/protocol$)(/|$)`,
    allowTypeImports: true,
    message: `${folder}/ may import only: ${allowed.join(", ")}.`,
  });
  const libraries = [folder !== "Native" && DEVICE_LIBRARIES, LOGIC.includes(folder) && REACT];
  // Matched by depth, since Pages/ has folders named like the layers.
  return [1, 2, 3].map((depth) =>
    restrict(
      [`bedroll-app/${folder}/${"*/".repeat(depth - 1)}*.{ts,tsx}`],
      oneWay(depth),
      ...libraries.filter(Boolean),
    ),
  );
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "bedroll-app/{ios,android}"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }], eqeqeq: "error" } },
  { files: ["{bedroll-app,dev}/**/*.{ts,tsx}"], ...reactHooks.configs.flat.recommended },
  {
    files: ["{bedroll-app,bedroll-server,contract,dev}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    // The browser has many globals that Hermes lacks, so each one in use is listed.
    files: ["{bedroll-app,contract}/**/*.{ts,tsx}"],
    languageOptions: {
      globals: Object.fromEntries(
        [
          "AbortController",
          "AbortSignal",
          "TextEncoder",
          "TextDecoder",
          "setTimeout",
          "clearTimeout",
          "process",
        ].map((name) => [name, "readonly"]),
      ),
    },
    rules: { "no-undef": "error" },
  },
  // Vitest reads a fixture's needs from its first parameter's pattern.
  { files: ["test/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },

  restrict(["{bedroll-app,bedroll-server,contract}/**/*.{ts,tsx}"]),
  restrict(["bedroll-app/*.tsx"], DEVICE_LIBRARIES, {
    regex: "/Native/",
    message: "Only index.ts imports Native/.",
  }),
  Object.entries(LAYERS).flatMap(layerRule),
);
