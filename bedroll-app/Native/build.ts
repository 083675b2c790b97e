import { nativeApplicationVersion } from "expo-application";
import type { BuildInfo } from "../Ports";

/** Expo writes these in when it bundles, and app.config.ts refuses a production build without them. */
export const build: BuildInfo = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? "",
  version: nativeApplicationVersion ?? "",
};
