import type { Ports } from "@bedroll/app/Ports";
import axios, { AxiosError } from "axios";
import { TextInput } from "react-native";
import { appClock } from "./clock";
import { radio } from "./covers";
import { notifier } from "./notifier";
import { choosePush } from "./push";
import { keyValue, secrets } from "./storage";
import { apiUrl, record, system } from "./system";
import { Video } from "./Video";

// Airplane mode for the app alone, so that the page can still reload and the workbench can still publish.
axios.interceptors.request.use((request) =>
  system.getState().offline ? Promise.reject(new AxiosError("Network Error")) : request,
);
for (const event of ["online", "offline"])
  addEventListener(event, () => system.setState({ offline: event === "offline" }));

const phone: Omit<Ports, "push"> = {
  build: { apiUrl, supportEmail: "support@bedroll.example", version: "preview" },
  clock: appClock,
  coverLink: radio,
  keyValue,
  secrets,
  notifier,
  views: { Video, SheetInput: TextInput, hideSplash() {} },
  presence: {
    onScreen: () => !system.getState().inBackground,
    onChange: (listener) =>
      system.subscribe(
        (now, before) => now.inBackground !== before.inBackground && listener(!now.inBackground),
      ),
  },
  network: {
    watch(listener) {
      listener(!system.getState().offline);
      return system.subscribe(() => listener(!system.getState().offline));
    },
  },
  biometrics: {
    available: async () => system.getState().biometricEnrolled,
    confirm: async () => system.getState().biometricEnrolled && !system.getState().biometricFails,
  },
  crypto: {
    randomId: () => crypto.randomUUID(),
    async sha256(text) {
      const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
  },
  crashReports: {
    report: (error) => record(`Crash report: ${String(error)}`),
    setFirmware: (version) => version && record(`Crash reports are tagged with firmware ${version}`),
  },
  feedback: {
    tap: () => record("Haptic tap"),
    warn: () => record("Strong vibration"),
    announce: (text) => record(`Spoken: ${text}`),
  },
  handoff: {
    browse: async (url) => record(`Browser: ${url}`),
    call: async (phone) => record(`Call: ${phone}`),
    directions: async (lat, lng) => record(`Directions: ${lat}, ${lng}`),
    email: async (to, subject, body) => record(`Email to ${to}: ${subject}: ${body}`),
    settings: async (page) => record(`System settings: ${page}`),
    shareFile: async (name, text) => system.setState({ sharedFile: { name, text } }),
    eraseSharedFiles: async () => system.setState({ sharedFile: null }),
  },
};

export const ports: Ports = { ...phone, push: choosePush(phone) };
