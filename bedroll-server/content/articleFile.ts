import { trimmedText } from "@bedroll/contract";
import Joi from "joi";
import { isMap, isScalar, parseDocument } from "yaml";
import { httpsUrl, plainName } from "./fields";
import { readPublishTime } from "./publishTime";

export interface Draft {
  name: string;
  title: string;
  body: string;
  imageUrl: string | null;
  publishedAt?: Date;
}

const KEYS = ["title", "imageUrl", "publishedAt"];
const FRONT_MATTER = /^\s*---[ \t]*\n([\s\S]*?\n)??---[ \t]*(?:\n|$)/;

const articleSchema = Joi.object<Omit<Draft, "name" | "publishedAt"> & { publishedAt?: string }>({
  title: trimmedText("title", 200).required(),
  body: trimmedText("the text under the front matter", 50_000).required(),
  imageUrl: httpsUrl("imageUrl").empty(["", "null", "~"]).default(null),
  publishedAt: trimmedText("publishedAt", 60).empty(["", "null", "~"]),
});

export function parseArticle(name: string, text: string): Draft {
  const [block, yaml = ""] = text.match(FRONT_MATTER) ?? [];
  if (!block)
    throw new Error('it must start with front matter: a line of "---", "title: …", and "---" again');
  const result = articleSchema.validate({ ...readFrontMatter(yaml), body: text.slice(block.length) });
  if (result.error) throw new Error(result.error.message);
  const { publishedAt, ...fields } = result.value;
  return { name, ...fields, publishedAt: publishedAt ? readPublishTime(publishedAt) : undefined };
}

function readFrontMatter(yaml: string): Record<string, unknown> {
  // The failsafe schema keeps every value as text, so a title of 2.10 is not the number 2.1.
  const { errors, contents } = parseDocument(yaml, { schema: "failsafe", prettyErrors: false });
  if (errors[0]) {
    throw new Error(
      `the front matter is not valid YAML (${errors[0].message}). Quote any value with a colon.`,
    );
  }

  const fields: Record<string, unknown> = {};
  for (const { key, value } of isMap(contents) ? contents.items : []) {
    // Ignoring a misspelt publishedAt would put a scheduled article out at once.
    const known = KEYS.find((candidate) => plainName(candidate) === plainName(String(key)));
    if (!known) throw new Error(`the front matter has "${String(key)}", but takes only ${KEYS.join(", ")}`);
    if (known in fields) throw new Error(`the front matter has ${known} twice`);
    if (!isScalar(value)) throw new Error(`${known} must be one line of text. Put it in quotes.`);
    if (known === "title" && value.type === "PLAIN" && value.comment) {
      throw new Error('the title would be cut off at its "#". Put it in quotes.');
    }
    fields[known] = value.value;
  }
  return fields;
}
