import type { Biometrics } from "./Biometrics";
import type { Clock } from "./Clock";
import type { CoverLink } from "./CoverLink";
import type { CrashReports } from "./CrashReports";
import type { Crypto } from "./Crypto";
import type { Feedback } from "./Feedback";
import type { Handoff } from "./Handoff";
import type { KeyValue } from "./KeyValue";
import type { Network } from "./Network";
import type { Notifier } from "./Notifier";
import type { Presence } from "./Presence";
import type { PushService } from "./PushService";
import type { Secrets } from "./Secrets";
import type { Views } from "./Views";

export interface BuildInfo {
  apiUrl: string;
  /** Where the contact form's email handoff writes to. */
  supportEmail: string;
  version: string;
}

/** Everything that the app needs from the phone. An entry file builds it and hands it to Root. */
export interface Ports {
  build: BuildInfo;
  biometrics: Biometrics;
  clock: Clock;
  coverLink: CoverLink;
  crashReports: CrashReports;
  crypto: Crypto;
  feedback: Feedback;
  handoff: Handoff;
  keyValue: KeyValue;
  network: Network;
  notifier: Notifier;
  presence: Presence;
  push: PushService;
  secrets: Secrets;
  views: Views;
}
