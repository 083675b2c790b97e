/** Never throws and never waits, with or without a network. */
export interface CrashReports {
  report(error: unknown): void;
  /** Tags every later report, unhandled errors included. */
  setFirmware(version: string | null): void;
}
