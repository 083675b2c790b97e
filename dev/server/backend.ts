import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "@bedroll/server/app";
import { smtpMailer } from "@bedroll/server/mail/mailer";
import type { Services } from "@bedroll/server/services";
import cors from "cors";
import express from "express";
import { pino } from "pino";
import { startInbox, type Inbox } from "./inbox";
import { drawPicture } from "./pictures";
import { publishFieldNote } from "./seed";

const LOOPBACK_PAGE = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface Backend {
  url: string;
  inbox: Inbox;
  close(): Promise<void>;
}

/** The real API on loopback, with a local inbox and the few extra routes that the preview needs. */
export async function startBackend(
  given: Pick<Services, "stores"> & Partial<Services>,
  port = 0,
): Promise<Backend> {
  const server = createServer();
  await once(server.listen(port, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const inbox = await startInbox();
  const mailer = smtpMailer(inbox.url, "Bedroll <hello@bedroll.example>", "support@bedroll.example");
  const services = {
    mailer,
    log: pino({ level: "warn" }),
    now: () => new Date(),
    finishLater() {},
    ...given,
  };

  const app = express()
    .disable("x-powered-by")
    .use(cors({ origin: LOOPBACK_PAGE, exposedHeaders: ["ETag"] }))
    .get("/dev/inbox", (_request, response) => void response.json(inbox.mails))
    .post(
      "/dev/publish",
      async (_request, response) => void response.json(await publishFieldNote(given.stores, url)),
    )
    .get("/dev/pictures/:name.svg", (request, response) => {
      response.type("svg").set("Cache-Control", "max-age=86400").send(drawPicture(request.params.name));
    })
    .use(createApp(services, "loopback"));
  server.on("request", app);

  async function close(): Promise<void> {
    server.close().closeAllConnections();
    await inbox.close();
  }
  return { url, inbox, close };
}
