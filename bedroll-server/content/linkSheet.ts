import { randomUUID } from "node:crypto";
import { LINK_CATEGORIES, trimmedText, type ContentLink } from "@bedroll/contract";
import Joi from "joi";
import { httpsUrl, plainName } from "./fields";
import { parseSheet, type Sheet } from "./sheet";

const singular = (name: string): string => plainName(name).replace(/s$/, "");

const LINKS: Sheet<Omit<ContentLink, "id">> = {
  columns: { category: [], title: [], url: ["link"] },
  schema: Joi.object({
    category: trimmedText("category", 60).custom(
      (written: string, helpers) =>
        LINK_CATEGORIES.find((category) => singular(category) === singular(written)) ??
        helpers.message({ custom: `category "{#value}" must be one of ${LINK_CATEGORIES.join(", ")}` }),
    ),
    title: trimmedText("title", 200).normalize().replace(/\s+/g, " "),
    url: httpsUrl("url"),
  }),
};

export function parseLinks(text: string): ContentLink[] {
  return parseSheet(text, LINKS).map((link) => ({ id: randomUUID(), ...link }));
}
