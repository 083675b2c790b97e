import { Directory, File, Paths } from "expo-file-system";
import { openSettings, openURL, sendIntent } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import type { Handoff } from "../Ports/Handoff";

const ANDROID_SETTINGS = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

const sharedFiles = (): Directory => new Directory(Paths.cache, "shared");

export const handoff: Handoff = {
  async browse(url) {
    await openBrowserAsync(url);
  },

  async call(phone) {
    // An extension is dialled after a pause, and the "(0)" of "+44 (0)20" is not dialled at all.
    await openURL(
      `tel:${phone
        .replace(/(\+\d+ ?)\(0\)/, "$1")
        .replace(/,? ?(ext|x)/i, ",")
        .replace(/[^\d+,]/g, "")}`,
    );
  },

  async directions(lat, lng) {
    const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    if (Platform.OS === "ios") await openURL(`https://maps.apple.com/?daddr=${place}`);
    else
      await openURL(`geo:0,0?q=${place}`).catch(() =>
        openURL(`https://www.google.com/maps/dir/?api=1&destination=${place}`),
      );
  },

  async email(to, subject, body) {
    await openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`);
  },

  // iOS lets an app open only its own page of Settings.
  settings: (page) =>
    page === "app" || Platform.OS === "ios" ? openSettings() : sendIntent(ANDROID_SETTINGS[page]),

  async shareFile(name, text) {
    // Not deleted afterwards, since the receiving app may read it later.
    const file = new File(sharedFiles(), name);
    file.create({ overwrite: true, intermediates: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
  },

  async eraseSharedFiles() {
    if (sharedFiles().exists) sharedFiles().delete();
  },
};
