const UNTRANSPILED =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|@gorhom|@shopify|marked|p-limit|yocto-queue|react-error-boundary";

/** Jest runs only what needs React Native: the adapters and the release entry, as each platform loads them. */
export default {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
      ],
    },
    setupFiles: ["react-native-gesture-handler/jestSetup.js", "<rootDir>/test/native/fakeNativeModules.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED})`,
      "/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
    ],
    moduleNameMapper: {
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  })),
};
