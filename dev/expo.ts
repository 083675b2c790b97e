import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { createRequire } from "node:module";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const CALL_NOBODY = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

/** Runs Expo's command line so that it calls and announces nothing. */
export function spawnExpo(args: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    ...options,
    env: { ...process.env, ...CALL_NOBODY, ...options.env },
  });
}
