import { hash, randomUUID } from "node:crypto";
import { secretsOver } from "./secretsOver";

function keyValueOver(map) {
  return {
    get: (key) => map.get(key) ?? null,
    set: (key, value) => void map.set(key, value),
    remove: (key) => void map.delete(key),
    keys: () => [...map.keys()],
  };
}

/** A phone on virtual time, with a record of all that the app asked of it. */
export class FakePhone {
  storage = new Map();
  keychain = new Map();
  onScreen = true;
  screenListeners = new Set();
  scheduled = new Map();
  delivered = [];
  reports = [];
  spoken = [];
  vibrations = 0;

  constructor(time, coverLink) {
    this.time = time;
    const schedule = async (notice, at) => {
      this.deliverDue();
      this.scheduled.set(notice.id, { ...notice, at });
    };
    this.ports = {
      clock: time.phone,
      coverLink,
      keyValue: keyValueOver(this.storage),
      secrets: secretsOver(keyValueOver(this.keychain)),
      crypto: { randomId: randomUUID, sha256: async (text) => hash("sha256", text) },
      crashReports: {
        report: (error) => void this.reports.push(error),
        setFirmware: (tag) => (this.firmwareTag = tag),
      },
      feedback: { tap() {}, warn: () => this.vibrations++, announce: (text) => this.spoken.push(text) },
      handoff: { eraseSharedFiles: async () => {} },
      push: { register: async () => "token", unregister: async () => {}, onMessage: () => () => {} },
      presence: {
        onScreen: () => this.onScreen,
        onChange: (listener) => {
          this.screenListeners.add(listener);
          return () => this.screenListeners.delete(listener);
        },
      },
      notifier: {
        askPermission: async () => "granted",
        schedule,
        show: (notice) => schedule(notice, time.now),
        cancel: async (id) => void (this.deliverDue(), this.scheduled.delete(id)),
        cancelAll: async () => this.scheduled.clear(),
      },
    };
  }

  /** Timers freeze off screen, as they do on Android. */
  setOnScreen(onScreen, freezes = true) {
    if (onScreen === this.onScreen) return;
    this.onScreen = onScreen;
    this.time.frozen = !onScreen && freezes;
    [...this.screenListeners].forEach((listener) => listener(onScreen));
  }

  /** Every notification that the system has shown so far. */
  deliverDue() {
    for (const [id, notice] of this.scheduled) {
      if (notice.at <= this.time.now && this.scheduled.delete(id)) this.delivered.push(notice);
    }
    return this.delivered;
  }
}
