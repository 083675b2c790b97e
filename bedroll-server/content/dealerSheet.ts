import { randomUUID } from "node:crypto";
import { trimmedText, type Dealer } from "@bedroll/contract";
import Joi from "joi";
import { parseSheet, type Sheet } from "./sheet";

/** No coordinate reaches a thousand, so a comma in one is always a decimal comma. */
function degrees(label: string, limit: number): Joi.StringSchema {
  return trimmedText(label, 40).custom((written: string, helpers) => {
    const text = written
      .replace(",", ".")
      .replace(/^[−–]/, "-")
      .replace(/^\((.*)\)$/, "-$1")
      .replace(/\s*°$/, "");
    return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text) && Math.abs(Number(text)) <= limit
      ? Number(text)
      : helpers.message({ custom: `${label} "{#value}" must be a number from -${limit} to ${limit}` });
  });
}

const DEALERS: Sheet<Omit<Dealer, "id">> = {
  columns: {
    name: ["dealer", "dealername"],
    city: ["town"],
    lat: ["latitude"],
    lng: ["lon", "long", "longitude"],
    phone: ["tel", "telephone", "phonenumber"],
  },
  schema: Joi.object({
    name: trimmedText("name", 200).normalize().replace(/\s+/g, " "),
    city: trimmedText("city", 200).normalize().replace(/\s+/g, " "),
    lat: degrees("lat", 90),
    lng: degrees("lng", 180),
    phone: trimmedText("phone", 40)
      .replace(/^'/, "")
      .replace(/\s+/g, " ")
      .pattern(/^\(?\+?([\s().\-–/]*\d){3,}\)?(,?\s*(x|ext\.?)\s*\d+)?$/i)
      .messages({
        "string.pattern.base": 'phone "{#value}" is not a phone number. Format that column as text.',
      }),
  }),
};

export function parseDealers(text: string): Dealer[] {
  return parseSheet(text, DEALERS).map((dealer) => ({ id: randomUUID(), ...dealer }));
}
