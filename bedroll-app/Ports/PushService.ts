import type { PushMessage } from "@bedroll/contract";
import type { Cancel } from "./Clock";

/** Delivers news. The service raises the notification itself; the app gives the token to the server. */
export interface PushService {
  /** Starts deliveries and returns this phone's token. */
  register(): Promise<string>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Cancel;
}
