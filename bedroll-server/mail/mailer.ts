import type { ContactMessage } from "@bedroll/contract";
import { createTransport } from "nodemailer";

// Under the app's 10 s, so that a silent mail server is reported as what it is.
const PATIENCE_MS = 8000;

/** Each call resolves once the mail server has taken the message. */
export interface Mailer {
  sendResetCode(to: string, code: string, minutes: number): Promise<unknown>;
  sendToSupport(replyTo: string, message: ContactMessage): Promise<unknown>;
}

export function smtpMailer(url: string, from: string, support: string): Mailer {
  const address = new URL(url);
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, String(PATIENCE_MS));
  }
  const transport = createTransport(address.href, { from });

  return {
    sendResetCode: (to, code, minutes) =>
      transport.sendMail({
        to: { name: "", address: to },
        subject: "Your Bedroll reset code",
        text:
          `Enter this code in the Bedroll app to choose a new password:\n\n${code}\n\n` +
          `It works once, for ${minutes} minutes. If you didn't ask for it, ignore this email.\n`,
      }),
    sendToSupport: (replyTo, { subject, message }) =>
      transport.sendMail({ to: support, replyTo: { name: "", address: replyTo }, subject, text: message }),
  };
}
