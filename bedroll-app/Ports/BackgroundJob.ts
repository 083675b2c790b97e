/** One job that the system runs now and then while the app is closed. */
export interface BackgroundJob {
  /** Must be called while the entry file loads: the system may start the app just for the job. */
  define(run: () => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}
