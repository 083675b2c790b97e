import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface Mail {
  /** Everyone that the message was delivered to. */
  to: string;
  subject: string;
  text: string;
  headers: Record<string, string>;
}

export interface Inbox {
  url: string;
  /** Newest first. */
  mails: Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "", headerLines }) => {
        const headers = Object.fromEntries(headerLines.map(({ key, line }) => [key, line]));
        mails.unshift({
          to: envelope.rcptTo.map(({ address }) => address).join(", "),
          subject,
          text,
          headers,
        });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
