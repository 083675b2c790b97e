import { decode } from "html-entities";
import { lexer, type MarkedToken, type Token } from "marked";

const EXCERPT_SOURCE_CHARS = 800;
const EXCERPT_CHARS = 180;
const WORDS_A_MINUTE = 220;

function plainText(tokens: Token[]): string {
  return (tokens as MarkedToken[])
    .map((token) => {
      if (["image", "heading", "table", "code", "space", "br", "hr"].includes(token.type)) return " ";
      if (token.type === "list") return token.items.map((item) => `${plainText(item.tokens)} `).join("");
      if ("tokens" in token && token.tokens) return plainText(token.tokens);
      return "text" in token ? decode(token.text) : "";
    })
    .join("");
}

export function excerptOf(markdown: string): string {
  const text = plainText(lexer(markdown.slice(0, EXCERPT_SOURCE_CHARS)))
    .replace(/\s+/g, " ")
    .trim();
  return text.length > EXCERPT_CHARS ? `${text.slice(0, EXCERPT_CHARS).replace(/ \S*$/, "")}…` : text;
}

export function readingMinutes(markdown: string): number {
  return Math.max(1, Math.round(markdown.split(/\s+/).length / WORDS_A_MINUTE));
}
