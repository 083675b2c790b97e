import type { LinkState } from "../Cover/link/linkState";
import type { SettingsPage } from "../Ports/Handoff";

export interface LinkAdvice {
  title: string;
  text: string;
  action: string;
  remedy: SettingsPage | "reconnect" | "enterPin" | "help";
}

const RECONNECT = { action: "Reconnect", remedy: "reconnect" } as const;
const HELP = { action: "Get help", remedy: "help" } as const;

/** The words and the one action for each way of not being connected. */
export const LINK_ADVICE: Record<Exclude<LinkState, "live">, LinkAdvice> = {
  idle: { title: "Not connected", text: "Connect to work the cover.", ...RECONNECT },
  connecting: { title: "Connecting…", text: "Stay within a few steps of the truck.", ...HELP },
  outOfRange: {
    title: "Out of range",
    text: "Move closer, or check that no other phone is connected.",
    ...RECONNECT,
  },
  pairingFailed: {
    title: "Pairing didn't finish",
    text: "Try again, and accept the phone's request to pair.",
    ...RECONNECT,
  },
  coverOff: { title: "Bluetooth off", text: "Turn it back on at the cover, then reconnect.", ...RECONNECT },
  lockedOut: { title: "Too many wrong PINs", text: "The cover is making you wait.", ...HELP },
  unsupported: {
    title: "No Bluetooth on this device",
    text: "Use the key fob, or a phone with Bluetooth.",
    ...HELP,
  },
  pinNeeded: {
    title: "PIN needed",
    text: "This phone doesn't have the cover's current PIN.",
    action: "Enter PIN",
    remedy: "enterPin",
  },
  radioOff: {
    title: "This phone's Bluetooth is off",
    text: "Turn it on in Settings, under Bluetooth.",
    action: "Turn on Bluetooth",
    remedy: "bluetooth",
  },
  denied: {
    title: "Bluetooth permission needed",
    text: "Bedroll uses it only to reach your cover.",
    action: "Open settings",
    remedy: "app",
  },
  locationOff: {
    title: "Location is off",
    text: "This version of Android needs it on to find Bluetooth devices.",
    action: "Turn on location",
    remedy: "location",
  },
};

export const describeLockout = (seconds: number): string =>
  `The cover locks for 60 s. Try again in ${seconds} s.`;
