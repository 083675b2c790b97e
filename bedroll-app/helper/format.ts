import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

export function formatAge(at: number, now: number): string {
  return now - at < 60_000 ? "just now" : formatDistanceStrict(at, now, { addSuffix: true });
}

export function formatDay(iso: string): string {
  // An article dated without a time is stored as midnight UTC, which is the day before across America.
  const date = parseISO(iso.replace("T00:00:00.000Z", ""));
  return isValid(date) ? format(date, "MMM d, yyyy") : iso;
}

export const formatMoment = (at: number): string => format(at, "MMM d, h:mm a");

export const formatHours = (seconds: number): string => (Math.round(seconds / 360) / 10).toFixed(1);
