import { utc } from "@date-fns/utc";
import { parse } from "date-fns/parse";

const DAYS = ["yyyy-M-d", "d-M-yyyy", "M-d-yyyy", "d-MMMM-yyyy", "do MMMM yyyy", "MMMM do yyyy"];
const CLOCKS = [" H:mm", " H:mm:ss", " H:mm:ss.SSS", " h:mm a", " h:mma", " h:mm:ss a"];
const ZONES = ["", "XXX", " XXX", "X", " X"];
const TIMES = ["", ...CLOCKS.flatMap((clock) => ZONES.map((zone) => clock + zone))];

/** Reads a date as editors write it. Without a zone it is UTC, so the result is the same on any machine. */
export function readPublishTime(written: string): Date {
  const text = written
    .replace(/^(\d+)[./](\d+)[./](\d+)/, "$1-$2-$3")
    .replace(/(?<=\d)T(?=\d)|[,\s]+/gi, " ")
    .replace(/(?<=:\d\d\.)\d+/, (fraction) => fraction.padEnd(3, "0").slice(0, 3))
    .replace(/ ?(UTC|GMT|Z)$/i, "");

  const readAs = (day: string): number | undefined => {
    for (const time of TIMES) {
      const date = parse(text, day + time, 0, { in: utc });
      if (date.getFullYear() >= 1970 && date.getFullYear() < 2200) return date.getTime();
    }
  };
  const [time, otherTime] = new Set(DAYS.map(readAs).filter((reading) => reading !== undefined));
  if (time !== undefined && otherTime === undefined) return new Date(time);
  const cause = time === undefined ? "is not a date" : "could be day first or month first";
  throw new Error(`publishedAt "${written}" ${cause}. Write it like 2027-03-14 or 2027-03-14 09:30.`);
}
