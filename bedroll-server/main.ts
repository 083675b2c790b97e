import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { pino } from "pino";
import { createApp } from "./app";
import { openDatabase } from "./db/open";
import { smtpMailer } from "./mail/mailer";
import { readSettings } from "./settings";

async function serve(): Promise<void> {
  const settings = readSettings();
  const log = pino();
  const { stores, close } = await openDatabase(settings.DATABASE_URL);
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, settings.SUPPORT_EMAIL);

  const unfinished = new Set<Promise<void>>();
  function finishLater(work: Promise<void>): void {
    unfinished.add(work);
    void work.then(() => unfinished.delete(work));
  }

  const services = { stores, mailer, log, now: () => new Date(), finishLater };
  const server = createServer(createApp(services, settings.TRUST_PROXY));
  // The listeners stay, since npm passes on a signal that the server may have had already.
  const stopping = new Promise((stop) => process.on("SIGTERM", stop).on("SIGINT", stop));
  await once(server.listen(settings.PORT), "listening");
  log.info({ port: (server.address() as AddressInfo).port }, "listening");

  await stopping;
  // A connection that was busy would otherwise be kept alive after its answer.
  const sweep = setInterval(() => server.closeIdleConnections(), 100);
  await once(server.close(), "close");
  clearInterval(sweep);
  await Promise.all(unfinished);
  await close();
}

serve().catch((error: Error) => {
  console.error(`The server can't run: ${error.message}`);
  process.exit(1);
});
