import * as Sentry from "@sentry/react-native";
import type { CrashReports } from "../Ports/CrashReports";

// Our own errors hold only codes, but an unhandled one may quote anything. So this takes out JSON,
// lists of bytes, runs of digits as long as a PIN, and words that look like base64, hex or a token.
const SECRET_LIKE =
  /[{[].*|(\b[\da-f]{1,3}[ ,:]+){5,}\w*|\S*\d{4}\S*|(?=[\w+/%-]*[\d=])[\w+/=%-]{8,}|[\w+/=-]{32,}/gis;

const scrub = (text: string | undefined): string | undefined => text?.replace(SECRET_LIKE, "…");

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
if (dsn) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs also go into native crash reports, which beforeSend never sees.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend(event) {
      for (const exception of event.exception?.values ?? []) exception.value = scrub(exception.value);
      return {
        ...event,
        message: scrub(event.message),
        extra: undefined,
        request: undefined,
        breadcrumbs: undefined,
      };
    },
  });
}

export const crashReports: CrashReports = {
  report: (error) => void Sentry.captureException(error),
  setFirmware: (version) => Sentry.setTag("firmware", version ?? "none"),
};
