import type { Logger } from "pino";
import type { Mailer } from "./mail/mailer";
import type { Stores } from "./stores";

/** What an entry file hands to the routes. */
export interface Services {
  stores: Stores;
  mailer: Mailer;
  log: Logger;
  now(): Date;
  /** Takes work that goes on after its request is answered, so that shutting down can wait for it. */
  finishLater(work: Promise<void>): void;
}
